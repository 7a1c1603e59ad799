import type { Point } from '@/src/artwork/paths';

import { createElement } from './svg';
import type { Drawing } from './types';

export function mergeDrawings(drawings: readonly Drawing[]): Drawing {
  return {
    artwork: drawings.map((drawing) => drawing.artwork).join(''),
    textRuns: drawings.flatMap((drawing) => drawing.textRuns),
  };
}

function transformArtwork(artwork: string, transform: string): string {
  return artwork && createElement('g', { transform }, artwork);
}

export function translateDrawing({ artwork, textRuns }: Drawing, { x, y }: Point): Drawing {
  return {
    artwork: transformArtwork(artwork, `translate(${x.toFixed(3)} ${y.toFixed(3)})`),
    textRuns: textRuns.map((run) => ({ ...run, x: run.x + x, y: run.y + y })),
  };
}

/** Rotates an upright drawing 90° clockwise about the origin. */
export function rotateDrawing({ artwork, textRuns }: Drawing): Drawing {
  return {
    artwork: transformArtwork(artwork, 'rotate(90)'),
    textRuns: textRuns.map((run) => ({ ...run, x: -run.y, y: run.x, isRotated: true })),
  };
}
