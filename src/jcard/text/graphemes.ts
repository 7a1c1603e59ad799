import { measureTextWidth } from '@/src/artwork/measureText';
import type { FontFamily } from '@/src/theme/fontAssets';

export type Grapheme = { text: string; widthEm: number };

/** A line feed, a flag, or a character with its marks, skin tone, tags and the emoji joined to it. */
const GRAPHEMES =
  /\n|\p{Regional_Indicator}{2}|[^](?:[\p{M}\u{E0020}-\u{E007F}]|(?<=\p{Emoji_Modifier_Base})\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic}?){0,7}/gu;

// The bundled fonts lack these scripts, so their widths depend on the device's fonts.
const NARROW_SCRIPT = /[\u05D0-\u05EA\u0621-\u06FF\u0E01-\u0E5B]/;
const WIDE_SCRIPT =
  /[\p{Script=Tamil}\p{Script=Malayalam}\p{Script=Myanmar}\p{Script=Javanese}\p{Script=Balinese}\u2E3A\u2E3B\uFC00-\uFDFF\u{10000}-\u{16FFF}]/u;
const EMOJI_COMPONENT = /[\p{Emoji_Modifier}\u20E3]|\uFE0F/u;

const NARROW_WIDTH_EM = 0.52;
const WIDE_WIDTH_EM = 1.3;

function measureGraphemeEm(text: string, fontFamily: FontFamily): number {
  if (NARROW_SCRIPT.test(text)) {
    return NARROW_WIDTH_EM;
  }
  const minWidthEm = WIDE_SCRIPT.test(text) || EMOJI_COMPONENT.test(text) ? WIDE_WIDTH_EM : 0;
  return Math.max(measureTextWidth(text, fontFamily), minWidthEm);
}

/** Splits `text` into the units that a line break or an ellipsis must not divide. */
export function splitGraphemes(text: string, fontFamily: FontFamily): Grapheme[] {
  return (text.match(GRAPHEMES) ?? []).map((grapheme) => ({
    text: grapheme,
    widthEm: measureGraphemeEm(grapheme, fontFamily),
  }));
}

export function joinGraphemes(graphemes: readonly Grapheme[]): string {
  return graphemes.map((grapheme) => grapheme.text).join('');
}

export function sumWidthsEm(graphemes: readonly Grapheme[]): number {
  return graphemes.reduce((totalEm, grapheme) => totalEm + grapheme.widthEm, 0);
}

export function measureLineEm(text: string, fontFamily: FontFamily): number {
  return sumWidthsEm(splitGraphemes(text, fontFamily));
}

/** Whether a line that is estimated to fill `fillRatio` of its box could print wider than it. */
export function canOverflow(text: string, fillRatio: number): boolean {
  return WIDE_SCRIPT.test(text) || (fillRatio > 0.45 && NARROW_SCRIPT.test(text));
}
