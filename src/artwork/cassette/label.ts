import type { Design } from '@/constants/designs';
import type { Side } from '@/src/tape/types';

import { BLACK, darkenColor, getForegroundColor, lightenColor, mixColors } from '../color';
import { createColorStops, createVerticalGradient, type Shape } from '../drawing';
import { createLightStops } from '../finishes';
import {
  createCirclePath,
  createRectPath,
  createRoundedRectPath,
  insetRect,
  type Rect,
} from '../paths';
import { LABEL, LABEL_CUTOUT, TITLE_BOX } from './geometry';

const CHAMFER = 3.4;
const STRIPES_TOP = 23.8;
const STRIPES = [
  { bottom: 39.1, lightness: 0.6 },
  { bottom: 37, lightness: 0.32 },
  { bottom: 34.2, lightness: 0 },
];

const SIDE_LETTER_PATHS: Record<Side, string> = {
  A: 'M9.7,32L11.9,26H13.5L15.7,32H14.2L13.8,30.8H11.6L11.2,32ZM12,29.6H13.4L12.7,27.5Z',
  B: 'M10.4,26H13C15.2,26 15.3,28.3 14.1,28.85C15.7,29.3 15.6,32 13.2,32H10.4ZM11.8,27.15V28.4H12.8C13.7,28.4 13.7,27.15 12.8,27.15ZM11.8,29.45V30.85H13C14,30.85 14,29.45 13,29.45Z',
};

const RULED_LINES_PATH = [18.6, 44.8]
  .map((y) => `M${TITLE_BOX.x},${y}h${TITLE_BOX.width}`)
  .join('');

const RECESS_STOPS = createLightStops([
  [0, -0.34],
  [0.9, -0.14],
  [1, 0.34],
]);

function createLabelPath({ x, y, width, height }: Rect): string {
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + CHAMFER},${y}H${right - CHAMFER}L${right},${y + CHAMFER}` +
    `V${bottom - 1}q0,1 -1,1H${x + 1}q-1,0 -1,-1V${y + CHAMFER}Z`
  );
}

/** Each stripe extends under the ones above it, so that antialiasing leaves no gap between them. */
function drawStripes(stripeColor: string): Shape[] {
  return STRIPES.map(({ bottom, lightness }) => ({
    d: createRectPath({ ...LABEL, y: STRIPES_TOP, height: bottom - STRIPES_TOP }),
    fill: lightenColor(stripeColor, lightness),
  }));
}

export function drawLabel(design: Design, stripeColor: string, side: Side): Shape[] {
  const { paper, ink } = design.label;
  const paperStops = createColorStops([
    lightenColor(paper, 0.04),
    paper,
    mixColors(paper, '#8A6A30', 0.07),
  ]);
  const rimStops = createColorStops([
    darkenColor(design.shellColor, 0.22),
    design.shellColor,
    lightenColor(design.shellColor, 0.2),
  ]);
  const cutoutPath = createRoundedRectPath(LABEL_CUTOUT, LABEL_CUTOUT.height / 2);
  return [
    {
      d: createLabelPath(insetRect(LABEL, -0.45)),
      fill: createVerticalGradient(LABEL, RECESS_STOPS),
    },
    { d: createLabelPath(LABEL), fill: createVerticalGradient(LABEL, paperStops) },
    { d: RULED_LINES_PATH, stroke: ink, strokeWidth: 0.16, opacity: 0.18 },
    ...drawStripes(stripeColor),
    { d: SIDE_LETTER_PATHS[side], fill: getForegroundColor(stripeColor) },
    { d: cutoutPath, fill: createVerticalGradient(LABEL_CUTOUT, rimStops) },
    { d: cutoutPath, stroke: BLACK, strokeWidth: 0.22, opacity: 0.3 },
  ];
}

/** Two overlapping rings, printed in the position of the runtime on a label that has none. */
export function drawStereoMark(stripeColor: string): Shape {
  return {
    d: [86.5, 89].map((x) => createCirclePath({ x, y: 29 }, 2.1)).join(''),
    stroke: getForegroundColor(stripeColor),
    strokeWidth: 0.65,
  };
}
