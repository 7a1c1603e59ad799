/**
 * `id` travels in shared files and links, so it never changes. Multiplying a font size by
 * `sizeFactor` makes the fonts look equally large.
 */
export const LABEL_FONTS = [
  { id: 'marker', family: 'PermanentMarker_400Regular', sizeFactor: 1 },
  { id: 'handwriting', family: 'Caveat_700Bold', sizeFactor: 1.32 },
  { id: 'typewriter', family: 'SpecialElite_400Regular', sizeFactor: 1.02 },
  { id: 'script', family: 'Pacifico_400Regular', sizeFactor: 0.98 },
  { id: 'condensed', family: 'BebasNeue_400Regular', sizeFactor: 1.25 },
  { id: 'pixel', family: 'VT323_400Regular', sizeFactor: 1.32 },
] as const;

export type LabelFont = (typeof LABEL_FONTS)[number];

export const DEFAULT_LABEL_FONT: LabelFont = LABEL_FONTS[0];

/** Returns the default font for an unknown `fontId`, such as one from a newer release. */
export function getLabelFont(fontId: string): LabelFont {
  return LABEL_FONTS.find((font) => font.id === fontId) ?? DEFAULT_LABEL_FONT;
}

/** The font of dedications, liner notes and song notes. */
export const NOTE_FONT_FAMILY = getLabelFont('handwriting').family;

/** The fonts of printed matter, such as runtimes and J-Card tracklists. */
export const PRINT_FONT_FAMILY = 'RobotoCondensed_400Regular';
export const BOLD_PRINT_FONT_FAMILY = 'RobotoCondensed_700Bold';
