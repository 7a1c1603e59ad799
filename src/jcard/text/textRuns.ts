import { BOLD_PRINT_FONT_FAMILY, PRINT_FONT_FAMILY } from '@/constants/labelFonts';
import type { Point } from '@/src/artwork/paths';

import { canOverflow, measureLineEm } from './graphemes';
import type { TextAlign, TextRun, TextSpan } from '../types';

/** `maxWidth` is the width of the box that a line of the user's text must stay in. */
type RunPlacement = Point & { fontSize: number; align?: TextAlign; maxWidth?: number };

/** Where a run's `x` lies along its width. */
export const ALIGN_RATIOS: Record<TextAlign, number> = { left: 0, center: 0.5, right: 1 };

const BODY_CAP_HEIGHT_EM = 0.71;

export function createRegularSpan(text: string, color: string): TextSpan {
  return { text, fontFamily: PRINT_FONT_FAMILY, color };
}

export function createBoldSpan(text: string, color: string): TextSpan {
  return { text, fontFamily: BOLD_PRINT_FONT_FAMILY, color };
}

export function createTextRun(spans: TextSpan[], placement: RunPlacement): TextRun {
  const { x, y, fontSize, align = 'left', maxWidth = Infinity } = placement;
  const widthEm = spans.reduce((sum, span) => sum + measureLineEm(span.text, span.fontFamily), 0);
  const width = widthEm * fontSize;
  const isWidthFixed = spans.some((span) => canOverflow(span.text, width / maxWidth));
  return { spans, x, y, fontSize, align, isRotated: false, width, isWidthFixed };
}

/** Returns the baseline that centers the body font's capital letters on `centerY`. */
export function getCenteredBaseline(centerY: number, fontSize: number): number {
  return centerY + (BODY_CAP_HEIGHT_EM * fontSize) / 2;
}
