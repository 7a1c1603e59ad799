import type { LabelFont } from '@/constants/labelFonts';
import type { Rect } from '@/src/artwork/paths';

import { MIN_FONT_SIZE } from '../dimensions';
import { embedDirection, isRtlParagraph } from './direction';
import { measureGraphemes, type Grapheme } from './graphemes';
import { wrapLines, type Line } from './lineBreaking';
import { ALIGN_RATIOS, createTextRun } from './textRuns';
import type { TextAlign, TextRun } from '../types';

type LabelTextStyle = { font: LabelFont; color: string; align: TextAlign; maxCapHeight: number };
type Proportions = { capHeightEm: number; lineHeightEm: number };
type FittedText = { fontSize: number; lines: Line[] };

/** At one font size the label fonts differ widely in how tall they look. */
const FONT_PROPORTIONS: Record<LabelFont['id'], Proportions> = {
  marker: { capHeightEm: 0.72, lineHeightEm: 1.04 },
  handwriting: { capHeightEm: 0.54, lineHeightEm: 0.92 },
  typewriter: { capHeightEm: 0.66, lineHeightEm: 1.08 },
  script: { capHeightEm: 0.72, lineHeightEm: 1.42 },
  condensed: { capHeightEm: 0.7, lineHeightEm: 0.92 },
  pixel: { capHeightEm: 0.54, lineHeightEm: 0.84 },
};

/** Other characters come from the device's fonts, which need taller lines. */
const LATIN_TEXT = /^[\x20-\u024F\u2010-\u2026]*$/;
const FALLBACK_PROPORTIONS: Proportions = { capHeightEm: 0.72, lineHeightEm: 1.3 };

const SHRINK_FACTOR = 0.96;
/** Below this fraction of the maximum size, dividing a word is better than shrinking further. */
const WORD_DIVISION_RATIO = 0.25;

function getProportions(text: string, font: LabelFont): Proportions {
  const proportions = FONT_PROPORTIONS[font.id];
  const isTallEnough = proportions.lineHeightEm >= FALLBACK_PROPORTIONS.lineHeightEm;
  return isTallEnough || LATIN_TEXT.test(text) ? proportions : FALLBACK_PROPORTIONS;
}

function fitText(
  graphemes: Grapheme[],
  box: Rect,
  maxFontSize: number,
  lineHeightEm: number
): FittedText {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize *= SHRINK_FACTOR) {
    const maxWidthEm = box.width / fontSize;
    const lines = wrapLines(graphemes, maxWidthEm);
    const canDivideWords = fontSize < maxFontSize * WORD_DIVISION_RATIO;
    if (
      lines.length * lineHeightEm * fontSize <= box.height &&
      graphemes.every((grapheme) => grapheme.widthEm <= maxWidthEm) &&
      (canDivideWords || lines.every((line) => !line.isWordDivided))
    ) {
      return { fontSize, lines };
    }
  }
  const lines = wrapLines(graphemes, box.width / MIN_FONT_SIZE, 'anywhere');
  return { fontSize: MIN_FONT_SIZE, lines };
}

/** Returns the height that `text` needs at the minimum font size. */
export function measureMinHeight(text: string, width: number, font: LabelFont): number {
  const lines = wrapLines(measureGraphemes(text, font.family), width / MIN_FONT_SIZE, 'anywhere');
  return lines.length * getProportions(text, font).lineHeightEm * MIN_FONT_SIZE;
}

/** Sets `text` in a label font at the largest size that fits `box`, centered vertically. */
export function layoutLabelText(text: string, box: Rect, style: LabelTextStyle): TextRun[] {
  const { font, color, align, maxCapHeight } = style;
  const { capHeightEm, lineHeightEm } = getProportions(text, font);
  const graphemes = measureGraphemes(text, font.family);
  const { fontSize, lines } = fitText(graphemes, box, maxCapHeight / capHeightEm, lineHeightEm);
  const isRtl = isRtlParagraph(text);
  const x = box.x + box.width * ALIGN_RATIOS[align];

  return lines.map((line, index) => {
    const offsetEm = (index - (lines.length - 1) / 2) * lineHeightEm + capHeightEm / 2;
    const y = box.y + box.height / 2 + offsetEm * fontSize;
    const span = { text: embedDirection(line.text, isRtl), fontFamily: font.family, color };
    return createTextRun([span], { x, y, fontSize, align, maxWidth: box.width });
  });
}
