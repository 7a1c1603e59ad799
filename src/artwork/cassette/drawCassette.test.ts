import { DEFAULT_DESIGN, DEFAULT_STRIPE_COLOR } from '@/constants/designs';

import { drawCassetteBody } from './drawCassette';
import { SCREW_SHAPES } from './screws';

describe('drawCassetteBody', () => {
  it.each([
    ['A', true],
    ['B', false],
  ])('on Side %s includes the screws: %s', (side, hasScrews) => {
    const { layers } = drawCassetteBody(DEFAULT_DESIGN, DEFAULT_STRIPE_COLOR, side);

    expect(layers.some(({ shapes }) => shapes.includes(SCREW_SHAPES[0]))).toBe(hasScrews);
  });
});
