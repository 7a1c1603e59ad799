import { LIGHT_LABEL } from '@/constants/designs';

import { getContrastRatio, getForegroundColor, mixColors } from './color';

describe('mixColors', () => {
  it.each([
    [0, '#FF0004'],
    [0.5, '#808006'],
    [1, '#00FF08'],
  ])('at ratio %d returns %s', (ratio, expectedColor) => {
    expect(mixColors('#ff0004', '#00FF08', ratio)).toBe(expectedColor);
  });
});

describe('getContrastRatio', () => {
  it.each([
    ['#000000', '#FFFFFF', 21],
    ['#FFFFFF', '#767676', 4.54],
    ['#FF5A36', '#FF5A36', 1],
  ])('rates %s against %s as %d', (firstColor, secondColor, expectedRatio) => {
    expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio);
  });
});

describe('getForegroundColor', () => {
  it.each([
    ['#1F2937', LIGHT_LABEL.paper],
    ['#F7B32B', LIGHT_LABEL.ink],
  ])('on %s returns the label color %s', (backgroundColor, expectedColor) => {
    expect(getForegroundColor(backgroundColor)).toBe(expectedColor);
  });

  it.each(['#FF2D92', '#FF0000', '#737373', '#777777'])(
    'reaches 4.5:1 on the midtone %s',
    (color) => {
      expect(getContrastRatio(getForegroundColor(color), color)).toBeGreaterThanOrEqual(4.5);
    }
  );
});
