import { mixColors } from '@/src/artwork/color';
import type { Shape } from '@/src/artwork/drawing';
import { createPolylinePath, type Point } from '@/src/artwork/paths';

import type { CardStyle } from './cardStyle';
import { HAIRLINE_WIDTH } from './dimensions';

export function drawRule(
  start: Point,
  length: number,
  color: string,
  width = HAIRLINE_WIDTH
): Shape {
  const d = createPolylinePath([start, { ...start, x: start.x + length }]);
  return { d, stroke: color, strokeWidth: width };
}

/** Draws a paper label on the shell. Without a shell, the label is outlined in its color. */
export function drawLabel(d: string, style: CardStyle): Shape {
  return style.isInkSaving
    ? { d, stroke: mixColors(style.design.shellColor, style.ink, 0.15), strokeWidth: 0.5 }
    : { d, fill: style.paper, stroke: style.ink, strokeWidth: 0.22 };
}
