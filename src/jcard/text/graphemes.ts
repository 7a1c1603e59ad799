import { measureTextWidth } from '@/src/artwork/measureText';
import type { FontFamily } from '@/src/theme/fontAssets';
import { splitGraphemes } from '@/src/utils/splitGraphemes';

export type Grapheme = { text: string; widthEm: number };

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

export function measureGraphemes(text: string, fontFamily: FontFamily): Grapheme[] {
  return splitGraphemes(text).map((grapheme) => ({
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
  return sumWidthsEm(measureGraphemes(text, fontFamily));
}

/** Whether a line that is estimated to fill `fillRatio` of its box could print wider than it. */
export function canOverflow(text: string, fillRatio: number): boolean {
  return WIDE_SCRIPT.test(text) || (fillRatio > 0.45 && NARROW_SCRIPT.test(text));
}
