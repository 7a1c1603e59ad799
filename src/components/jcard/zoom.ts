import type { Point, Rect } from '@/src/artwork/paths';

export type Size = Pick<Rect, 'width' | 'height'>;

/**
 * `scale` is in points per millimeter. `x` and `y` are the offset of the page's center from the
 * viewport's center, in points.
 */
export type Zoom = Point & { scale: number };

/** `minScale` shows the whole page, and `fitScale` the card with its marks. */
export type ZoomLimits = {
  viewport: Size;
  page: Size;
  minScale: number;
  fitScale: number;
  maxScale: number;
};

const PAGE_PADDING = 16;
/** Shows 6 pt type at about 15 points. */
const READING_SCALE = 7;

function getContainScale(viewport: Size, content: Size, padding: number): number {
  return Math.min(
    (viewport.width - 2 * padding) / content.width,
    (viewport.height - 2 * padding) / content.height
  );
}

export function getZoomLimits(viewport: Size, page: Rect, printedArea: Rect): ZoomLimits {
  // The printed area reaches further below the page's center than above it.
  const halfHeight = printedArea.y + printedArea.height - (page.y + page.height / 2);
  const fitScale = getContainScale(viewport, { ...printedArea, height: 2 * halfHeight }, 4);
  const minScale = getContainScale(viewport, page, PAGE_PADDING);
  return { viewport, page, minScale, fitScale, maxScale: Math.max(READING_SCALE, 2 * fitScale) };
}

export function createFitZoom(limits: ZoomLimits): Zoom {
  'worklet';
  return { x: 0, y: 0, scale: limits.fitScale };
}

function clampOffset(offset: number, pageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (pageLength - viewportLength) / 2 + PAGE_PADDING);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Moves the page by `delta`, but not out of the viewport. */
export function applyPan({ x, y, scale }: Zoom, delta: Point, limits: ZoomLimits): Zoom {
  'worklet';
  return {
    x: clampOffset(x + delta.x, limits.page.width * scale, limits.viewport.width),
    y: clampOffset(y + delta.y, limits.page.height * scale, limits.viewport.height),
    scale,
  };
}

/** Keeps the part of the page that is under `focus`, a point in the viewport, where it is. */
export function applyScale(
  zoom: Zoom,
  targetScale: number,
  focus: Point,
  limits: ZoomLimits
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(targetScale, limits.minScale), limits.maxScale);
  const shiftRatio = 1 - scale / zoom.scale;
  const delta = {
    x: (focus.x - limits.viewport.width / 2 - zoom.x) * shiftRatio,
    y: (focus.y - limits.viewport.height / 2 - zoom.y) * shiftRatio,
  };
  return applyPan({ ...zoom, scale }, delta, limits);
}

/** Returns the scales that the zoom buttons go to, or `undefined` at the end of the range. */
export function getAdjacentScales(
  scale: number,
  { minScale, fitScale, maxScale }: ZoomLimits
): { smallerScale?: number; largerScale?: number } {
  const steps = [minScale, fitScale, Math.sqrt(fitScale * maxScale), maxScale];
  return {
    smallerScale: steps.findLast((step) => step < scale * 0.98),
    largerScale: steps.find((step) => step > scale * 1.02),
  };
}
