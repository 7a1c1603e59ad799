import { LABEL_FONTS } from '@/constants/labelFonts';

import { TITLE_BOX } from './cassette/geometry';
import { fitText } from './fitText';
import { measureTextWidth } from './measureText';

const FRAME = { box: TITLE_BOX, fontFamily: 'PermanentMarker_400Regular', maxFontSize: 8 };

function getLineTexts(text) {
  return fitText(text, FRAME).lines.map((line) => line.text);
}

describe('fitText', () => {
  describe.each(LABEL_FONTS)('in the $id font', ({ family }) => {
    it.each([
      'W'.repeat(40),
      'Songs for the long, foggy drive home, Jo',
      '夜'.repeat(40),
      '🎉'.repeat(40),
      'أغاني لرحلة طويلة إلى البيت في آخر الليل',
    ])('fits %s in the title box at 3 mm or more', (title) => {
      const { fontSize, lines } = fitText(title, { ...FRAME, fontFamily: family });

      const lineWidths = lines.map(({ text }) => measureTextWidth(text, family) * fontSize);
      expect(Math.max(...lineWidths)).toBeLessThan(TITLE_BOX.width);
      expect(fontSize).toBeGreaterThanOrEqual(3);
    });
  });

  it('uses maxFontSize for short text', () => {
    expect(fitText('Us', FRAME).fontSize).toBe(8);
  });

  it.each([
    ['returns no line for blank text', ' \n', []],
    ['keeps short text on one line', 'Late\nNight', ['Late Night']],
    [
      'breaks long text at the most central space',
      'Songs for the long, foggy drive home, Jo',
      ['Songs for the long,', 'foggy drive home, Jo'],
    ],
    [
      'does not break a word that is legible on one line',
      'Supercalifragilistic',
      ['Supercalifragilistic'],
    ],
  ])('%s', (_, text, expectedLines) => {
    expect(getLineTexts(text)).toEqual(expectedLines);
  });

  it.each([
    ['👨‍👩‍👧', 7],
    ['🇯🇵', 19],
    ['👍🏽', 31],
  ])('does not break inside %s', (grapheme, count) => {
    const lines = getLineTexts(grapheme.repeat(count));

    expect(lines.map((line) => line.replaceAll(grapheme, ''))).toEqual(['', '']);
  });
});
