import type { FontFamily } from '@/src/theme/fontAssets';
import { splitGraphemes } from '@/src/utils/splitGraphemes';

import FONT_METRICS from './fontMetrics.json';
import { measureTextWidth } from './measureText';
import type { Rect } from './paths';

export type TextFrame = { box: Rect; fontFamily: FontFamily; maxFontSize: number };

/** `centerY` is the middle of the line box: halfway between the font's ascent and descent. */
type FittedText = { fontSize: number; lines: { text: string; centerY: number }[] };

type InkExtent = { above: number; below: number };

/** The factor by which a line break must enlarge the text to be worth making. */
const WORD_BREAK_MIN_GAIN = 1.1;
const CHARACTER_BREAK_MIN_GAIN = 1.5;

/** Keeps two lines of a compact font from filling the box edge to edge. */
const TWO_LINE_SIZE_FACTOR = 0.7;

/** Allows for kerning and for glyphs that overhang their advance width. */
const HORIZONTAL_MARGIN_EM = 0.5;
const LINE_GAP_EM = 0.16;
const DIACRITIC_HEIGHT_EM = 0.25;
const FALLBACK_DESCENDER_EM = 0.3;

const NON_ASCII_GLYPH = /[^\x20-\x7E\p{P}]/u;

/** Returns how far the glyphs of `text` can extend from the baseline, in em. */
function getInkExtent(text: string, fontFamily: FontFamily): InkExtent {
  const { letterTop, letterBottom } = FONT_METRICS[fontFamily];
  return NON_ASCII_GLYPH.test(text)
    ? {
        above: letterTop + DIACRITIC_HEIGHT_EM,
        below: Math.max(letterBottom, FALLBACK_DESCENDER_EM),
      }
    : { above: letterTop, below: letterBottom };
}

/** Joins `segments` into the two lines that are closest in width, or one line if it cannot. */
function balanceLines(segments: string[], fontFamily: FontFamily): string[] {
  const halfWidth = measureTextWidth(segments.join(''), fontFamily) / 2;
  let offset = 0;
  const breakIndex = segments.findIndex((segment) => {
    const width = measureTextWidth(segment, fontFamily);
    offset += width;
    return offset - width / 2 > halfWidth;
  });
  return [segments.slice(0, breakIndex), segments.slice(breakIndex)]
    .map((lineSegments) => lineSegments.join('').trim())
    .filter((line) => line !== '');
}

function layoutLines(lines: string[], { box, fontFamily, maxFontSize }: TextFrame): FittedText {
  const { ascent, descent } = FONT_METRICS[fontFamily];
  const { above, below } = getInkExtent(lines.join(''), fontFamily);
  const linePitchEm = above + below + LINE_GAP_EM;
  const widthEm = Math.max(0, ...lines.map((line) => measureTextWidth(line, fontFamily)));
  const fontSize = Math.min(
    lines.length > 1 ? maxFontSize * TWO_LINE_SIZE_FACTOR : maxFontSize,
    box.width / (widthEm + HORIZONTAL_MARGIN_EM),
    box.height / (lines.length * linePitchEm - LINE_GAP_EM)
  );
  const inkOffsetEm = (above - below - (ascent - descent)) / 2;
  return {
    fontSize,
    lines: lines.map((text, index) => {
      const offsetEm = (index - (lines.length - 1) / 2) * linePitchEm + inkOffsetEm;
      return { text, centerY: box.y + box.height / 2 + offsetEm * fontSize };
    }),
  };
}

/** Centers `text` in `frame.box` on one or two lines, at the largest size that fits. */
export function fitText(text: string, frame: TextFrame): FittedText {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line === '') {
    return { fontSize: frame.maxFontSize, lines: [] };
  }
  const breakOptions = [
    { segments: line.split(/( )/), minGain: WORD_BREAK_MIN_GAIN },
    { segments: splitGraphemes(line), minGain: CHARACTER_BREAK_MIN_GAIN },
  ];
  return breakOptions.reduce(
    (best, { segments, minGain }) => {
      const candidate = layoutLines(balanceLines(segments, frame.fontFamily), frame);
      return candidate.fontSize > best.fontSize * minGain ? candidate : best;
    },
    layoutLines([line], frame)
  );
}
