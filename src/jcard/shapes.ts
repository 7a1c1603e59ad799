import { mixColors } from '@/src/artwork/color';
import { createPolylinePath, type Point } from '@/src/artwork/paths';

import type { CardStyle } from './cardStyle';
import { HAIRLINE_WIDTH } from './dimensions';
import { fillPath, strokePath } from './svg';

export function drawRule(
  start: Point,
  length: number,
  color: string,
  width = HAIRLINE_WIDTH
): string {
  return strokePath(createPolylinePath([start, { ...start, x: start.x + length }]), color, width);
}

/** Draws a paper label on the shell. Without a shell, the label is outlined in its color. */
export function drawLabel(path: string, style: CardStyle): string {
  return style.isInkSaving
    ? strokePath(path, mixColors(style.design.shellColor, style.ink, 0.15), 0.5)
    : fillPath(path, style.paper) + strokePath(path, style.ink, 0.22);
}
