import { darkenColor, lightenColor } from '../color';
import {
  createColorStops,
  createDiagonalGradient,
  drawShadow,
  type Drawing,
  type Gradient,
  type Shape,
} from '../drawing';
import { createRectPath, insetRect, transformPath, type Point, type Rect } from '../paths';
import { PAPER } from './paper';

type RibbonPieces = Record<'horizontal' | 'vertical' | 'tails' | 'loops' | 'knot', Drawing>;

export const KNOT_CENTER: Point = { x: 27, y: 22 };

const RIBBON_WIDTH = 7.4;
const BOW_BOUNDS: Rect = { x: KNOT_CENTER.x - 26, y: KNOT_CENTER.y - 21, width: 52, height: 50 };
const BOW_ROTATION_DEGREES = -10;

// The right half of the bow, relative to the knot.
const LOOP_PATH = 'M1.5,-2.4C5,-9 13,-15.5 18,-13.2C21.6,-11.4 22.6,-1.6 20,2C17,5.8 7,4 1.5,2.2Z';
const LOOP_OPENING_PATH =
  'M3,1C8,-1.8 16.6,-3.6 19.4,-0.6C20.4,1 18.6,2.9 15.4,3.1C11,3.4 6,2.2 3,1Z';
const LOOP_CREASE_PATH = 'M2.6,-1.4C5.6,-4.6 8.6,-6.8 12.4,-8C9,-5.8 6.2,-3.4 3,-0.4Z';
const TAIL_PATH = 'M-1.4,1.6C3,8 3.4,15 9.6,22.6L11.2,17.6L16.4,18C10,11.6 9,5 2.6,-0.6Z';
const KNOT_PATH = 'M-2.6,-3.5Q0,-4.5 2.6,-3.5Q4.2,0 2.6,3.5Q0,4.4 -2.6,3.5Q-4.2,0 -2.6,-3.5Z';
const KNOT_CREASE_PATH = 'M1.2,-3.4Q2.6,0 1.2,3.4Q1.9,0 1.2,-3.4Z';

function moveToKnot(path: string): string {
  return transformPath(path, { ...KNOT_CENTER, rotationDegrees: BOW_ROTATION_DEGREES });
}

function createSymmetricPath(rightHalfPath: string): string {
  const leftHalfPath = rightHalfPath.replace(/-?[\d.]+(?=,)/g, (x) => String(-Number(x)));
  return moveToKnot(rightHalfPath + leftHalfPath);
}

/** A positive entry of `lightnesses` lightens `color`, and a negative one darkens it. */
function createSatinGradient(color: string, axis: Rect, lightnesses: number[]): Gradient {
  const colors = lightnesses.map((lightness) =>
    lightness > 0 ? lightenColor(color, lightness) : darkenColor(color, -lightness)
  );
  return createDiagonalGradient(axis, createColorStops(colors));
}

/** The light edge keeps the ribbon visible on paper of the same color. */
function drawSatin(d: string, color: string, fill: Gradient): Shape {
  return { d, fill, stroke: lightenColor(color, 0.5), strokeWidth: 0.28 };
}

function drawBand(color: string, rect: Rect, axis: Rect): Drawing {
  const fill = createSatinGradient(
    color,
    axis,
    [-0.2, 0.18, -0.22, -0.26, 0, 0.3, 0, -0.06, 0.12, -0.24]
  );
  const d = createRectPath(rect);
  return {
    bounds: insetRect(rect, -2),
    layers: [{ shapes: [...drawShadow(d, 0.6), drawSatin(d, color, fill)] }],
  };
}

function drawBowPart(d: string, color: string, fill: Gradient, details: Shape[] = []): Drawing {
  return {
    bounds: BOW_BOUNDS,
    layers: [{ shapes: [...drawShadow(d, 1.1), drawSatin(d, color, fill), ...details] }],
  };
}

export function drawRibbonPieces(color: string): RibbonPieces {
  const { x, y } = KNOT_CENTER;
  const tailFill = createSatinGradient(
    color,
    { x, y, width: 4, height: 23 },
    [-0.45, -0.2, 0.26, 0, -0.12]
  );
  const loopFill = createSatinGradient(
    color,
    { x: x - 21.5, y: y + 3.8, width: 43, height: -7.6 },
    [-0.16, 0.08, 0.42, 0.04, -0.12, -0.35, -0.12, 0.04, 0.42, 0.08, -0.16]
  );
  const knotFill = createSatinGradient(
    color,
    { x, y: y - 4, width: 1.4, height: 8 },
    [0.05, 0.38, 0, -0.26]
  );
  return {
    horizontal: drawBand(
      color,
      { ...PAPER, y: y - RIBBON_WIDTH / 2, height: RIBBON_WIDTH },
      { ...PAPER, height: 0 }
    ),
    vertical: drawBand(
      color,
      { ...PAPER, x: x - RIBBON_WIDTH / 2, width: RIBBON_WIDTH },
      { ...PAPER, width: 0 }
    ),
    tails: drawBowPart(createSymmetricPath(TAIL_PATH), color, tailFill),
    loops: drawBowPart(createSymmetricPath(LOOP_PATH), color, loopFill, [
      {
        d: createSymmetricPath(LOOP_OPENING_PATH),
        fill: darkenColor(color, 0.48),
        stroke: lightenColor(color, 0.4),
        strokeWidth: 0.22,
      },
      { d: createSymmetricPath(LOOP_CREASE_PATH), fill: darkenColor(color, 0.4), opacity: 0.6 },
    ]),
    knot: drawBowPart(moveToKnot(KNOT_PATH), color, knotFill, [
      { d: createSymmetricPath(KNOT_CREASE_PATH), fill: darkenColor(color, 0.4), opacity: 0.4 },
    ]),
  };
}
