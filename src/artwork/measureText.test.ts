import { measureTextWidth } from './measureText';

describe('measureTextWidth', () => {
  // The expected widths are fontkit's, with kerning and ligatures.
  it.each([
    ['PermanentMarker_400Regular', 20.96],
    ['Caveat_700Bold', 13.93],
    ['SpecialElite_400Regular', 20.96],
    ['Pacifico_400Regular', 16.98],
    ['BebasNeue_400Regular', 13.88],
    ['VT323_400Regular', 16],
    ['RobotoCondensed_400Regular', 16.32],
    ['RobotoCondensed_700Bold', 16.56],
  ])('is within 1%% of the shaped width in %s', (fontFamily, expectedWidth) => {
    const width = measureTextWidth('Songs for the long drive home to you now', fontFamily);

    expect(Math.abs(width / expectedWidth - 1)).toBeLessThan(0.01);
  });

  it.each([
    ['empty text', '', 0],
    ['a missing glyph', '夜', 1],
    ['an emoji', '🎉', 1.3],
    ['an emoji with a skin tone', '👍🏽', 1.3],
    ['a combining mark', '\u0301', 0],
    ['a joiner', '\u200D', 0],
  ])('measures %s', (_, text, expectedWidth) => {
    expect(measureTextWidth(text, 'Caveat_700Bold')).toBe(expectedWidth);
  });

  it.each(['é', 'λ', 'я', '’'])('uses the advance width of %s', (character) => {
    const width = measureTextWidth(character, 'RobotoCondensed_400Regular');

    expect(width).toBeGreaterThan(0.1);
    expect(width).toBeLessThan(0.6);
  });
});
