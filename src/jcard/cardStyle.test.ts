import * as fc from 'fast-check';

import { DESIGNS } from '@/constants/designs';
import { getContrastRatio } from '@/src/artwork/color';
import { buildTape } from '@/tests/support/builders';

import { createCardStyle } from './cardStyle';

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe('createCardStyle', () => {
  it.each(DESIGNS)('gives text on $name a contrast of 4.5 with any stripe color', ({ id }) => {
    const property = fc.property(colorArbitrary, fc.boolean(), (stripeColor, isInkSaving) => {
      const style = createCardStyle(buildTape({ designId: id, stripeColor }), isInkSaving);

      const contrastRatios = [
        getContrastRatio(style.ink, style.paper),
        getContrastRatio(style.secondaryInk, style.paper),
        getContrastRatio(style.accentInk, style.paper),
        getContrastRatio(style.stripeInk, isInkSaving ? style.paper : stripeColor),
      ];
      expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(property, { seed: 1979 });
  });
});
