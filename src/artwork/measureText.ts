import type { FontFamily } from '@/src/theme/fontAssets';
import { memoize } from '@/src/utils/memoize';

import { decodeAdvanceWidths, type AdvanceWidths } from './advanceWidths';
import FONT_METRICS from './fontMetrics.json';

const MISSING_GLYPH_WIDTH = 1;
const EMOJI_WIDTH = 1.3;

/** Combining marks, variation selectors, joiners, direction marks and skin tone modifiers. */
const ZERO_WIDTH_CHARACTER = /[\p{M}\p{Cf}\p{Emoji_Modifier}]/u;
const EMOJI = /\p{Extended_Pictographic}/u;

const getAdvanceWidths = memoize((fontFamily: FontFamily) =>
  decodeAdvanceWidths(FONT_METRICS[fontFamily].advanceWidths)
);

function measureCharacterWidth(character: string, widths: AdvanceWidths): number {
  const width = widths.get(character.codePointAt(0) ?? 0);
  if (width !== undefined) {
    return width;
  }
  if (ZERO_WIDTH_CHARACTER.test(character)) {
    return 0;
  }
  return EMOJI.test(character) ? EMOJI_WIDTH : MISSING_GLYPH_WIDTH;
}

/** Returns the width of `text` on one line, in em, without kerning or ligatures. */
export function measureTextWidth(text: string, fontFamily: FontFamily): number {
  const widths = getAdvanceWidths(fontFamily);
  return [...text].reduce((sum, character) => sum + measureCharacterWidth(character, widths), 0);
}
