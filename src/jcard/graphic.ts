import type { Shape } from '@/src/artwork/drawing';
import { formatPoint, type Point } from '@/src/artwork/paths';

import type { Graphic } from './types';

export function mergeGraphics(graphics: readonly Graphic[]): Graphic {
  return {
    shapes: graphics.flatMap((graphic) => graphic.shapes),
    textRuns: graphics.flatMap((graphic) => graphic.textRuns),
  };
}

/** Applies the SVG `transform` after any that a shape already has. */
export function transformShapes(shapes: readonly Shape[], transform: string): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

export function translateGraphic({ shapes, textRuns }: Graphic, { x, y }: Point): Graphic {
  return {
    shapes: transformShapes(shapes, `translate(${formatPoint(x, y)})`),
    textRuns: textRuns.map((run) => ({ ...run, x: run.x + x, y: run.y + y })),
  };
}

/** Rotates an upright graphic 90° clockwise about the origin. */
export function rotateGraphic({ shapes, textRuns }: Graphic): Graphic {
  return {
    shapes: transformShapes(shapes, 'rotate(90)'),
    textRuns: textRuns.map((run) => ({ ...run, x: -run.y, y: run.x, isRotated: true })),
  };
}
