import { insetRect, type Point, type Rect } from '../paths';

export const REELS = ['supply', 'takeUp'] as const;
export type Reel = (typeof REELS)[number];

// Lengths are in millimeters from the shell's top left corner. Shell and reels follow IEC 60094-7.
export const SHELL: Rect = { x: 0, y: 0, width: 100.4, height: 63.8 };
export const SHELL_CORNER_RADIUS = 3;
export const SHELL_THICKNESS = 8.6;
export const CENTER_X = SHELL.width / 2;

/** The shell with its side ribs. */
export const CASSETTE_BOUNDS: Rect = { ...SHELL, x: -1, width: SHELL.width + 2 };

export const LABEL: Rect = { x: 5.9, y: 5.6, width: 88.6, height: 41 };
export const LABEL_CUTOUT: Rect = { x: 19.4, y: 21, width: 61.6, height: 16 };
export const WINDOW = insetRect(LABEL_CUTOUT, 1.1);

export const TITLE_BOX: Rect = { x: 10, y: 7.2, width: 80.4, height: 12.9 };
export const DEDICATION_BOX: Rect = { x: 9, y: 39.6, width: 82.4, height: 6.4 };
export const RUNTIME_BOX: Rect = { x: 82.2, y: 25.8, width: 11.2, height: 7 };

export const HUB_CENTERS: Record<Reel, Point> = {
  supply: { x: 28.95, y: 29 },
  takeUp: { x: 71.45, y: 29 },
};

export const FULL_PACK_RADIUS = 24.7;
const EMPTY_PACK_RADIUS = 10.85;
const TAPE_SPEED_MM_PER_SECOND = 47.625;

/** Returns the points per millimeter of a cassette that is `width` points wide. */
export function getCassetteScale(width: number): number {
  return width / CASSETTE_BOUNDS.width;
}

export function getCassetteHeight(width: number): number {
  return CASSETTE_BOUNDS.height * getCassetteScale(width);
}

/** The total area of both packs is constant. `progress` is clamped to 0..1. */
export function getPackRadius(reel: Reel, progress: number): number {
  const takeUpFraction = Math.min(Math.max(progress, 0), 1);
  const fraction = reel === 'takeUp' ? takeUpFraction : 1 - takeUpFraction;
  return Math.sqrt(
    EMPTY_PACK_RADIUS ** 2 + fraction * (FULL_PACK_RADIUS ** 2 - EMPTY_PACK_RADIUS ** 2)
  );
}

export function getRotationPeriodMs(packRadius: number): number {
  return (2 * Math.PI * packRadius * 1000) / TAPE_SPEED_MM_PER_SECOND;
}
