const LIGHT_PALETTE = {
  screen: '#FFFFFF',
  grouped: '#F2F2F7',
  cell: '#FFFFFF',
  /** Input, chip and segmented control backgrounds. */
  fill: '#E9E9EE',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  hairline: '#C6C6C8',
  scrim: '#00000066',
  primary: '#000000',
  secondary: '#66666A',
  /** Accent for text and icons. */
  accent: '#0066CC',
  /** Accent behind `onFill` text. */
  accentFill: '#0066CC',
  destructive: '#CC0014',
  destructiveFill: '#D70015',
  success: '#1B7332',
  onFill: '#FFFFFF',
  /** The New Tape button. */
  fab: '#FF3B30',
  /** Handwritten song notes. */
  note: '#A8325E',
  premium: '#6B4700',
  premiumFill: '#FFE9B3',
  notice: '#2C2C2E',
  noticeAction: '#7DBBFF',
};

export type PaletteRole = keyof typeof LIGHT_PALETTE;
export type Palette = Record<PaletteRole, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  screen: '#000000',
  grouped: '#000000',
  cell: '#1C1C1E',
  fill: '#2C2C2E',
  raised: '#555559',
  hairline: '#38383A',
  scrim: '#00000099',
  primary: '#FFFFFF',
  secondary: '#9C9CA2',
  accent: '#409CFF',
  accentFill: '#0066CC',
  destructive: '#FF6961',
  destructiveFill: '#D70015',
  success: '#30D158',
  onFill: '#FFFFFF',
  fab: '#FF453A',
  note: '#F2B3C2',
  premium: '#FFD873',
  premiumFill: '#40320D',
  notice: '#3A3A3C',
  noticeAction: '#7DBBFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** In the dark appearance a sheet is one step lighter than the black screen behind it. */
export const SHEET_PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...DARK_PALETTE,
    grouped: '#1C1C1E',
    cell: '#2C2C2E',
    fill: '#3A3A3C',
    raised: '#636366',
    hairline: '#48484A',
    secondary: '#AEAEB2',
    accent: '#64B0FF',
    destructive: '#FF8A84',
    notice: '#48484A',
  },
};
