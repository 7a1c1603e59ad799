import type { Design } from '@/constants/designs';

import { CASSETTE_BOUNDS } from '../cassette/geometry';
import { BLACK, darkenColor, getForegroundColor, mixColors, WHITE } from '../color';
import {
  createColorStops,
  createDiagonalGradient,
  createVerticalGradient,
  drawShadow,
  type Drawing,
  type Shape,
} from '../drawing';
import { createLightStops, FINISH_STOPS } from '../finishes';
import { getNoise } from '../noise';
import {
  createPolygonPath,
  createPolylinePath,
  createRange,
  createRoundedRectPath,
  insetRect,
  ORIGIN,
  type Point,
  type Rect,
} from '../paths';
import { getMusicNotePaths, getPatternPaths } from '../patterns';

/** `strip` is torn out first. Until then it overlaps the torn edges of the other two pieces. */
type PaperPieces = { top: Drawing; bottom: Drawing; strip: Drawing };

/** -1 is the upper edge of the tear, and 1 the lower edge. */
type EdgeSign = -1 | 1;

/** How far the paper extends beyond the cassette on each side, in millimeters. */
export const PAPER_MARGIN = 0.8;
export const PAPER: Rect = { ...insetRect(CASSETTE_BOUNDS, -PAPER_MARGIN), ...ORIGIN };

/** The tear widens and rises from the paper's left edge to its right edge. */
export const TEAR = { startY: 36, endY: 26, startHeight: 13, endHeight: 34 };

const TEAR_SEGMENT_COUNT = 72;
const STRIP_OVERLAP = 2.6;
const CORNER_RADIUS = 1.4;
const PATTERN_SCALE = 1.35;
const REVERSE_COLOR = '#FFFBF2';

/** The folded flaps at both ends of the package. */
const FOLDS_PATH = `M0,0l7,15V${PAPER.height - 15}l-7,15ZM${PAPER.width},0l-7,15V${PAPER.height - 15}l7,15Z`;

/** `getOffset` returns each point's distance from the tear, away from its center line. */
function createTearEdge(sign: EdgeSign, getOffset: (index: number) => number): Point[] {
  return createRange(TEAR_SEGMENT_COUNT + 1).map((index) => {
    const ratio = index / TEAR_SEGMENT_COUNT;
    const centerY = TEAR.startY + (TEAR.endY - TEAR.startY) * ratio;
    const height = TEAR.startHeight + (TEAR.endHeight - TEAR.startHeight) * ratio;
    const roughness =
      Math.sin(index * 0.19 + sign) * 0.9 +
      Math.sin(index * 0.53 * sign) * 0.45 +
      getNoise(sign, index) * 0.7;
    return {
      x: PAPER.width * ratio,
      y: centerY + roughness + sign * (height / 2 + getOffset(index)),
    };
  });
}

function drawSheet({ shellColor, finish, patternId }: Design): Shape[] {
  const [width, height] = [PAPER.width / PATTERN_SCALE, PAPER.height / PATTERN_SCALE];
  const patternPaths = patternId
    ? getPatternPaths(patternId, width, height)
    : getMusicNotePaths(mixColors(shellColor, getForegroundColor(shellColor), 0.62), width, height);
  const edgeLighting = createLightStops([
    [0, 0.34],
    [0.04, 0.02],
    [0.94, -0.03],
    [1, -0.3],
  ]);
  const sheetPath = createRoundedRectPath(PAPER, CORNER_RADIUS);
  return [
    { d: sheetPath, fill: shellColor },
    ...patternPaths.map((path) => ({ ...path, transform: `scale(${PATTERN_SCALE})` })),
    { d: sheetPath, fill: createDiagonalGradient(PAPER, FINISH_STOPS[finish]) },
    { d: FOLDS_PATH, fill: BLACK, opacity: 0.09 },
    { d: FOLDS_PATH, stroke: WHITE, strokeWidth: 0.25, opacity: 0.2 },
    { d: sheetPath, fill: createVerticalGradient(PAPER, edgeLighting) },
    { d: sheetPath, stroke: WHITE, strokeWidth: 1.1, opacity: 0.18 },
    { d: sheetPath, stroke: darkenColor(shellColor, 0.25), strokeWidth: 0.4 },
  ];
}

/** Closes `edge` around the paper's top or bottom corners. */
function createPiecePath(sign: EdgeSign, edge: Point[]): string {
  const outerY = sign < 0 ? 0 : PAPER.height;
  const cornerY = outerY - sign * CORNER_RADIUS;
  return (
    `${createPolylinePath(edge)}V${cornerY}Q${PAPER.width},${outerY} ${PAPER.width - CORNER_RADIUS},${outerY}` +
    `H${CORNER_RADIUS}Q0,${outerY} 0,${cornerY}Z`
  );
}

/** The printed surface ends short of the tear, which exposes the paper's white core. */
function drawOuterPiece(sign: EdgeSign, sheet: Shape[]): Drawing {
  const printEdge = createTearEdge(
    sign,
    (index) => 1 + Math.sin(index * 0.31 + sign * 2) * 0.6 + getNoise(index, sign) * 0.5
  );
  const createBandPath = (offset: number): string =>
    createPolygonPath([
      ...createTearEdge(sign, () => offset),
      ...createTearEdge(sign, () => STRIP_OVERLAP).reverse(),
    ]);
  return {
    bounds: PAPER,
    layers: [
      {
        shapes: [
          { d: createBandPath(-1.1), fill: BLACK, opacity: 0.12 },
          { d: createBandPath(-0.5), fill: BLACK, opacity: 0.18 },
          { d: createBandPath(0), fill: REVERSE_COLOR },
        ],
      },
      { shapes: sheet, clipPath: createPiecePath(sign, printEdge) },
    ],
  };
}

export function drawPaperPieces(design: Design): PaperPieces {
  const sheet = drawSheet(design);
  const stripPath = createPolygonPath([
    ...createTearEdge(-1, () => STRIP_OVERLAP),
    ...createTearEdge(1, () => STRIP_OVERLAP).reverse(),
  ]);
  return {
    top: drawOuterPiece(-1, sheet),
    bottom: drawOuterPiece(1, sheet),
    strip: { bounds: PAPER, layers: [{ shapes: sheet, clipPath: stripPath }] },
  };
}

const CURL_PATH =
  'M0,27.6Q-1.4,36 0,44.6L1.4,44.9L2.4,44.4L3.6,44.6L4.6,43.9L5.8,43.9L6.8,43.1Q8,36 6.8,29L5.9,28.2L4.7,28.3L3.7,27.6L2.5,27.8L1.3,27.3Z';

/** The torn strip, rolled up with its reverse outward, at the start of the tear. */
export const CURL_DRAWING: Drawing = {
  bounds: { x: -4, y: 25, width: 16, height: 24 },
  layers: [
    {
      shapes: [
        ...drawShadow(CURL_PATH, 1),
        {
          d: CURL_PATH,
          fill: createDiagonalGradient(
            { x: -0.8, y: 0, width: 8.4, height: 0 },
            createColorStops(['#BFB49E', '#F3ECDD', WHITE, REVERSE_COLOR, '#E9E0CC', '#B8AC94'])
          ),
        },
      ],
    },
  ],
};
