import type { Design, Finish } from '@/constants/designs';
import { memoize } from '@/src/utils/memoize';

import { BLACK, darkenColor, lightenColor, WHITE } from '../color';
import { createDiagonalGradient, createVerticalGradient, type Layer, type Shape } from '../drawing';
import { createLightStops, FINISH_STOPS } from '../finishes';
import { getNoise } from '../noise';
import {
  createCirclePath,
  createRange,
  createRectPath,
  createRoundedRectPath,
  insetRect,
  transformPath,
} from '../paths';
import { getPatternPaths, SPARKLE_PATH } from '../patterns';
import { CASSETTE_BOUNDS, SHELL, SHELL_CORNER_RADIUS } from './geometry';

const SHELL_PATH = createRoundedRectPath(SHELL, SHELL_CORNER_RADIUS);
const RIBS_PATH = createRoundedRectPath(
  insetRect({ ...CASSETTE_BOUNDS, y: 41, height: 18 }, 0.1),
  0.8
);
const HEAD_PATH = 'M16.2,63.8L19.15,50Q19.4,48.8 20.6,48.8H79.8Q81,48.8 81.25,50L84.2,63.8';

const HOLES_PATH = [
  ...[26.2, 74.2].map((x) => createCirclePath({ x, y: 59.4 }, 2.25)),
  ...[34.2, 62.2].map((x) => createRoundedRectPath({ x, y: 56.4, width: 4, height: 3.6 }, 0.8)),
].join('');

const GRIP_PATH = createRange(5)
  .map((index) => {
    const y = 50.4 + index * 1.5;
    const length = 10.4 - index * 0.32;
    return `M6.2,${y}h${length}M94.2,${y}h${-length}`;
  })
  .join('');

const GLINTS_PATH = [
  { x: 29, y: 2.7, scale: 2.5 },
  { x: 33, y: 3.6, scale: 1 },
  { x: 97.5, y: 21, scale: 2 },
  { x: 2.9, y: 36, scale: 1.7 },
  { x: 11, y: 54, scale: 2.8 },
  { x: 14, y: 58, scale: 1.2 },
  { x: 89.5, y: 55.5, scale: 2.2 },
]
  .map((placement) => transformPath(SPARKLE_PATH, placement))
  .join('');

function createBrushedPath(seed: number): string {
  return createRange(80)
    .map((index) =>
      createRectPath({ ...SHELL, y: (index + getNoise(seed, index)) * 0.8, height: 0.1 })
    )
    .join('');
}

function drawTexture(finish: Finish): Shape[] {
  switch (finish) {
    case 'matte':
      return [
        {
          d: GRIP_PATH,
          stroke: WHITE,
          strokeWidth: 0.4,
          opacity: 0.2,
          transform: 'translate(0 0.35)',
        },
        { d: GRIP_PATH, stroke: BLACK, strokeWidth: 0.45, opacity: 0.26 },
      ];
    case 'metallic':
      return [
        { d: createBrushedPath(1), fill: WHITE, opacity: 0.12 },
        { d: createBrushedPath(2), fill: BLACK, opacity: 0.08 },
      ];
    case 'foil':
      return [{ d: GLINTS_PATH, fill: WHITE }];
  }
}

/** The raised trapezoid that the tape head enters, with its capstan and reference holes. */
function drawHead(shellColor: string): Shape[] {
  const lighting = createVerticalGradient(
    { y: 48.8, height: 15 },
    createLightStops([
      [0, 0.14],
      [1, -0.08],
    ])
  );
  return [
    { d: HEAD_PATH, stroke: BLACK, strokeWidth: 1.3, opacity: 0.08 },
    { d: HEAD_PATH, fill: lighting },
    { d: HEAD_PATH, stroke: darkenColor(shellColor, 0.6), strokeWidth: 0.3, opacity: 0.6 },
    {
      d: 'M16.6,63.8L19.5,50.1Q19.7,49.15 20.7,49.15H79.8',
      stroke: WHITE,
      strokeWidth: 0.3,
      opacity: 0.36,
    },
    { d: HOLES_PATH, fill: WHITE, opacity: 0.35, transform: 'translate(0 0.5)' },
    { d: HOLES_PATH, fill: '#0C0B0D', stroke: darkenColor(shellColor, 0.45), strokeWidth: 0.45 },
  ];
}

/** The inner stroke separates a dark shell from black, and the outline a pale one from white. */
function drawBevel(shellColor: string): Shape[] {
  const createOutline = (inset: number): string =>
    createRoundedRectPath(insetRect(SHELL, inset), SHELL_CORNER_RADIUS - inset);
  const lighting = createVerticalGradient(
    SHELL,
    createLightStops([
      [0, 0.34],
      [0.06, 0.08],
      [0.94, -0.08],
      [1, -0.3],
    ])
  );
  return [
    { d: createOutline(0.5), stroke: lighting, strokeWidth: 1 },
    { d: createOutline(0.4), stroke: WHITE, strokeWidth: 0.45, opacity: 0.26 },
    { d: createOutline(0.1), stroke: darkenColor(shellColor, 0.32), strokeWidth: 0.24 },
  ];
}

export const drawShell = memoize(({ shellColor, finish, patternId }: Design): Layer[] => [
  {
    shapes: [
      { d: RIBS_PATH, fill: lightenColor(darkenColor(shellColor, 0.3), 0.1) },
      { d: SHELL_PATH, fill: shellColor },
    ],
  },
  {
    clipPath: SHELL_PATH,
    shapes: [
      ...(patternId ? getPatternPaths(patternId, SHELL.width, SHELL.height) : []),
      { d: SHELL_PATH, fill: createDiagonalGradient(SHELL, FINISH_STOPS[finish]) },
      ...(patternId ? [] : drawTexture(finish)),
      ...drawHead(shellColor),
    ],
  },
  { shapes: drawBevel(shellColor) },
]);
