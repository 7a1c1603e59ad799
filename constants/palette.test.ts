import { getContrastRatio } from '@/src/artwork/color';

import { PALETTES, SHEET_PALETTES } from './palette';

const SURFACES = ['screen', 'grouped', 'cell', 'fill'];

/** Each text role, with the backgrounds that it is drawn on. */
const BACKGROUNDS_BY_TEXT_ROLE = {
  primary: [...SURFACES, 'raised'],
  secondary: SURFACES,
  accent: SURFACES,
  destructive: SURFACES,
  success: SURFACES,
  note: SURFACES,
  premium: ['premiumFill'],
  onFill: ['accentFill', 'destructiveFill', 'notice'],
  noticeAction: ['notice'],
};

describe.each([
  ['light', PALETTES.light],
  ['dark', PALETTES.dark],
  ['dark sheet', SHEET_PALETTES.dark],
])('the %s palette', (_name, palette) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_ROLE))(
    'gives %s text a contrast of 4.5:1',
    (role, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => getContrastRatio(palette[role], palette[background]) < 4.5
      );

      expect(failingBackgrounds).toEqual([]);
    }
  );
});
