import type { PatternId } from '@/constants/designs';

import { WHITE } from './color';
import { getNoise } from './noise';
import {
  createCirclePath,
  createPolygonPath,
  createRange,
  getPolarPoint,
  repeatRadially,
  transformPath,
  type Placement,
} from './paths';

type PatternPath = { d: string; fill: string; opacity?: number };

type Grid = { spacing: number; jitter: number; maxRotationDegrees: number };
type Cell = Placement & { row: number; column: number };

// Each motif is centered on the origin and has a radius of about 1.
export const HEART_PATH =
  'M0,0.92C-0.3,0.62 -1,0.2 -1,-0.34C-1,-0.94 -0.24,-1.08 0,-0.5C0.24,-1.08 1,-0.94 1,-0.34C1,0.2 0.3,0.62 0,0.92Z';
export const SPARKLE_PATH = 'M0,-1Q0.14,-0.14 1,0Q0.14,0.14 0,1Q-0.14,0.14 -1,0Q-0.14,-0.14 0,-1Z';
const SPRINKLE_PATH =
  'M-0.7,-0.3L0.7,-0.3C1.1,-0.3 1.1,0.3 0.7,0.3L-0.7,0.3C-1.1,0.3 -1.1,-0.3 -0.7,-0.3Z';
const STREAMER_PATH = 'M-1.3,0C-0.5,-1.4 0.3,0.7 1,-0.3L1.3,0C0.5,1.4 -0.3,-0.7 -1,0.3Z';
const TRIANGLE_PATH = 'M0,-0.7L0.62,0.4L-0.62,0.4Z';
const EIGHTH_NOTE_PATH =
  'M-0.04,-1L0.1,-1C0.2,-0.6 0.86,-0.56 0.56,0.1C0.6,-0.3 0.34,-0.42 0.1,-0.5L0.1,0.56C0.1,1 -0.7,1.14 -0.7,0.74C-0.7,0.44 -0.3,0.28 -0.04,0.36Z';
const BEAMED_NOTES_PATH =
  'M-0.4,-0.72L0.8,-1L0.8,0.4C0.8,0.8 0.1,0.92 0.1,0.56C0.1,0.3 0.44,0.16 0.66,0.22L0.66,-0.6L-0.26,-0.38L-0.26,0.64C-0.26,1.04 -0.96,1.16 -0.96,0.8C-0.96,0.54 -0.62,0.4 -0.4,0.46Z';
const SNOWFLAKE_PATH =
  repeatRadially('M-0.06,-1L0.06,-1L0.06,1L-0.06,1Z', 3) +
  repeatRadially('M0,-0.42L-0.34,-0.8L0,-0.6L0.34,-0.8Z', 6);

/** Returns a staggered grid whose rows are half a `spacing` apart. */
function createCells(width: number, height: number, grid: Grid): Cell[] {
  const { spacing, jitter, maxRotationDegrees } = grid;
  return createRange(Math.ceil((2 * height) / spacing) + 1).flatMap((row) =>
    createRange(Math.ceil(width / spacing) + 1).map((column) => {
      const getOffset = (seed: number): number => getNoise(row, column, seed) * 2 - 1;
      return {
        row,
        column,
        x: (column + 0.25 - (row % 2) / 2) * spacing + getOffset(0) * jitter,
        y: ((row + 0.5) * spacing) / 2 + getOffset(1) * jitter,
        scale: 1 + getOffset(2) * 0.15,
        rotationDegrees: getOffset(3) * maxRotationDegrees,
      };
    })
  );
}

/** Returns one of `groupCount` interleaved subsets, so that neighbors fall in different groups. */
function selectGroup(cells: Cell[], groupIndex: number, groupCount: number): Cell[] {
  return cells.filter(
    ({ row, column }) => (column + Math.floor(row * 1.5)) % groupCount === groupIndex
  );
}

function drawMotifs(cells: Cell[], motifPath: string, radius: number): string {
  return cells
    .map((cell) => transformPath(motifPath, { ...cell, scale: cell.scale * radius }))
    .join('');
}

function drawDots(cells: Cell[], radius: number, offsetX = 0): string {
  return cells
    .map(({ x, y, scale }) => createCirclePath({ x: x + offsetX, y }, radius * scale))
    .join('');
}

function drawHearts(width: number, height: number): PatternPath[] {
  const cells = createCells(width, height, { spacing: 10.4, jitter: 0.5, maxRotationDegrees: 28 });
  return [
    { d: drawMotifs(selectGroup(cells, 0, 3), HEART_PATH, 2.1), fill: '#D9214E' },
    { d: drawMotifs(selectGroup(cells, 1, 3), HEART_PATH, 1.7), fill: '#FFF5F2' },
    { d: drawMotifs(selectGroup(cells, 2, 3), HEART_PATH, 1.5), fill: '#EC6A8F' },
    { d: drawDots(cells, 0.36, 5.2), fill: WHITE, opacity: 0.85 },
  ];
}

function drawConfetti(width: number, height: number): PatternPath[] {
  const cells = createCells(width, height, { spacing: 8, jitter: 0.9, maxRotationDegrees: 90 });
  const motifPaths = [SPRINKLE_PATH, STREAMER_PATH, SPARKLE_PATH, TRIANGLE_PATH];
  return ['#FFD23F', '#FF7AB8', '#4FF0D0', WHITE, '#FF9F4A'].map((fill, fillIndex, fills) => {
    const fillCells = selectGroup(cells, fillIndex, fills.length);
    const motifs = motifPaths.map((motifPath, motifIndex) =>
      drawMotifs(selectGroup(fillCells, motifIndex, motifPaths.length), motifPath, 1.55)
    );
    return { d: motifs.join('') + drawDots(fillCells, 0.34, 4), fill };
  });
}

function drawSunRays(width: number, height: number): PatternPath[] {
  const center = { x: width / 2, y: height };
  const rayLength = Math.hypot(width, height);
  const sunRadius = Math.min(width, height) * 0.13;
  const rays = createRange(11).map((index) => {
    const angleDegrees = 190 + index * 16;
    return createPolygonPath([
      center,
      getPolarPoint(center, rayLength, angleDegrees - 4),
      getPolarPoint(center, rayLength, angleDegrees + 4),
    ]);
  });
  return [
    { d: rays.join(''), fill: '#FFC145' },
    { d: createCirclePath(center, sunRadius * 1.62), fill: '#F0483E' },
    { d: createCirclePath(center, sunRadius * 1.31), fill: '#FFA630' },
    { d: createCirclePath(center, sunRadius), fill: '#FFF0A8' },
  ];
}

function drawSnowflakes(width: number, height: number): PatternPath[] {
  const cells = createCells(width, height, { spacing: 11.6, jitter: 0.6, maxRotationDegrees: 30 });
  const lightCells = selectGroup(cells, 2, 3);
  return [
    { d: drawMotifs(selectGroup(cells, 0, 3), SNOWFLAKE_PATH, 2.5), fill: WHITE },
    { d: drawMotifs(selectGroup(cells, 1, 3), SNOWFLAKE_PATH, 1.7), fill: '#A8E2F7' },
    { d: drawDots(cells, 0.3, 5.8), fill: WHITE, opacity: 0.7 },
    { d: drawDots(lightCells, 1.5), fill: '#FFD873', opacity: 0.18 },
    { d: drawMotifs(lightCells, SPARKLE_PATH, 1.4), fill: '#FFD873' },
  ];
}

const PATTERN_DRAWERS: Record<PatternId, (width: number, height: number) => PatternPath[]> = {
  hearts: drawHearts,
  confetti: drawConfetti,
  sunRays: drawSunRays,
  snowflakes: drawSnowflakes,
};

/**
 * Returns deterministic paths, in millimeters, that cover a rectangle at the origin. Draw them over
 * the shell color and clip them: motifs cross the rectangle's edges.
 */
export function getPatternPaths(
  patternId: PatternId,
  width: number,
  height: number
): PatternPath[] {
  return PATTERN_DRAWERS[patternId](width, height);
}

/** Like `getPatternPaths`, for the wrapping paper of a design that has no pattern. */
export function getMusicNotePaths(fill: string, width: number, height: number): PatternPath[] {
  const cells = createCells(width, height, { spacing: 11, jitter: 0.3, maxRotationDegrees: 22 });
  const motifs = [
    drawMotifs(selectGroup(cells, 0, 3), EIGHTH_NOTE_PATH, 1.7),
    drawMotifs(selectGroup(cells, 1, 3), BEAMED_NOTES_PATH, 1.6),
    drawMotifs(selectGroup(cells, 2, 3), SPARKLE_PATH, 1.1),
    drawDots(cells, 0.24, 5.5),
  ];
  return [{ d: motifs.join(''), fill }];
}
