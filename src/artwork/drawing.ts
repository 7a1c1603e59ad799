import { BLACK } from './color';
import type { GradientStop } from './finishes';
import type { Rect } from './paths';

/** A linear gradient in the coordinates of the shape that it paints. */
export type Gradient = { x1: number; y1: number; x2: number; y2: number; stops: GradientStop[] };
export type Paint = string | Gradient;

/** The attributes of one SVG path. An omitted `fill` or `stroke` is not painted. */
export type Shape = {
  d: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
};

export type Layer = { shapes: Shape[]; clipPath?: string };

/** Vector artwork in millimeters. `layers` are ordered from back to front. */
export type Drawing = { bounds: Rect; layers: Layer[] };

/** Returns evenly spaced, opaque stops. */
export function createColorStops(colors: readonly string[]): GradientStop[] {
  return colors.map((color, index) => ({ offset: index / (colors.length - 1), color, opacity: 1 }));
}

export function createVerticalGradient(
  { y, height }: Pick<Rect, 'y' | 'height'>,
  stops: GradientStop[]
): Gradient {
  return { x1: 0, y1: y, x2: 0, y2: y + height, stops };
}

export function createDiagonalGradient(rect: Rect, stops: GradientStop[]): Gradient {
  return { x1: rect.x, y1: rect.y, x2: rect.x + rect.width, y2: rect.y + rect.height, stops };
}

/** Approximates a blur with widening strokes, since SVG filters differ between the platforms. */
export function drawShadow(d: string, elevation: number): Shape[] {
  const transform = `translate(0 ${elevation})`;
  return [
    { d, fill: BLACK, opacity: 0.16, transform },
    { d, stroke: BLACK, strokeWidth: elevation * 0.8, opacity: 0.06, transform },
    { d, stroke: BLACK, strokeWidth: elevation * 1.8, opacity: 0.04, transform },
  ];
}

/** Returns each gradient in `layers` once. */
export function collectGradients(layers: readonly Layer[]): Gradient[] {
  const paints = layers.flatMap(({ shapes }) =>
    shapes.flatMap(({ fill, stroke }) => [fill, stroke])
  );
  return [...new Set(paints.filter((paint) => typeof paint === 'object'))];
}
