import { PAPER, TEAR } from '@/src/artwork/gift/paper';
import { KNOT_CENTER } from '@/src/artwork/gift/ribbon';
import type { Point } from '@/src/artwork/paths';

/** An accelerating move from rest to the given transform. Lengths are in millimeters. */
export type Motion = {
  /** The values of the unwrap progress at which the move starts and ends. */
  interval: [start: number, end: number];
  /** The values of the unwrap progress at which the layer is opaque and transparent. */
  fadeInterval?: [opaque: number, transparent: number];
  origin?: Point;
  x?: number;
  y?: number;
  rotationDegrees?: number;
  scaleX?: number;
  scaleY?: number;
};

const UNTIE_START = 0.33;
const TEAR_START = 0.48;
const TEAR_END = 0.68;
const END_PROGRESS = 0.85;

export const UNWRAP_MOTIONS = {
  loops: {
    interval: [UNTIE_START, 0.43],
    fadeInterval: [0.41, 0.44],
    origin: KNOT_CENTER,
    scaleX: 0.15,
    scaleY: 0.3,
  },
  tails: {
    interval: [UNTIE_START, 0.47],
    fadeInterval: [0.43, 0.48],
    origin: KNOT_CENTER,
    y: 6,
    scaleX: 1.9,
    scaleY: 1.5,
  },
  knot: {
    interval: [0.41, 0.46],
    fadeInterval: [0.43, 0.46],
    origin: KNOT_CENTER,
    rotationDegrees: 50,
    scaleX: 0.4,
    scaleY: 0.4,
  },
  tag: {
    interval: [0.38, 0.54],
    fadeInterval: [0.49, 0.54],
    origin: KNOT_CENTER,
    x: 8,
    y: 26,
    rotationDegrees: 24,
  },
  horizontal: { interval: [0.41, 0.52], x: PAPER.width + 2 },
  vertical: { interval: [0.41, 0.51], y: PAPER.height + 2 },
  // The mask and the strip move in opposite directions, which erases the strip from left to right.
  stripMask: {
    interval: [TEAR_START, TEAR_END],
    fadeInterval: [TEAR_END, TEAR_END + 0.01],
    x: PAPER.width,
  },
  strip: { interval: [TEAR_START, TEAR_END], x: -PAPER.width },
  curl: {
    interval: [TEAR_START, TEAR_END],
    fadeInterval: [TEAR_START + 0.02, TEAR_START],
    origin: { x: 0, y: TEAR.startY },
    x: PAPER.width,
    y: TEAR.endY - TEAR.startY,
    scaleX: 1.9,
    scaleY: 2.3,
  },
  detachedCurl: {
    interval: [TEAR_END - 0.01, 0.75],
    fadeInterval: [0.7, 0.75],
    origin: { x: PAPER.width, y: TEAR.endY },
    x: 14,
    y: 12,
    rotationDegrees: 40,
  },
  top: {
    interval: [0.65, 0.82],
    fadeInterval: [0.77, 0.82],
    x: -6,
    y: -22,
    rotationDegrees: -14,
    scaleY: 0.6,
  },
  bottom: {
    interval: [0.66, END_PROGRESS],
    fadeInterval: [0.8, END_PROGRESS],
    origin: { x: 0, y: PAPER.height },
    x: 4,
    y: 44,
    rotationDegrees: 15,
  },
} satisfies Record<string, Motion>;

export const REDUCED_UNWRAP_MOTION: Motion = {
  interval: [0, END_PROGRESS],
  fadeInterval: [0.5, END_PROGRESS],
};
