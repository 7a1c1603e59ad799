export type Point = { x: number; y: number };
export type Rect = Point & { width: number; height: number };
export type Placement = Point & { scale: number; rotationDegrees: number };

export const ORIGIN: Point = { x: 0, y: 0 };

const COORDINATE_PAIRS = /(-?[\d.]+),(-?[\d.]+)/g;

export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** `angleDegrees` runs clockwise from the positive x axis. */
export function getPolarPoint(center: Point, radius: number, angleDegrees: number): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)}Z`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
  const start = formatPoint(x - radius, y);
  return `M${start}${arc}${formatPoint(x + radius, y)}${arc}${start}Z`;
}

export function createRectPath({ x, y, width, height }: Rect): string {
  return `M${formatPoint(x, y)}h${width}v${height}h${-width}Z`;
}

export function createRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${formatPoint(right - radius, y)}${arc}${formatPoint(right, y + radius)}` +
    `L${formatPoint(right, bottom - radius)}${arc}${formatPoint(right - radius, bottom)}` +
    `L${formatPoint(x + radius, bottom)}${arc}${formatPoint(x, bottom - radius)}` +
    `L${formatPoint(x, y + radius)}${arc}${formatPoint(x + radius, y)}Z`
  );
}

/** A negative `inset` enlarges the rectangle. */
export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** Scales and rotates `path` about the origin, then moves it. Supports absolute M, L, C and Q. */
export function transformPath(path: string, placement: Partial<Placement>): string {
  const { x = 0, y = 0, scale = 1, rotationDegrees = 0 } = placement;
  const { x: cosine, y: sine } = getPolarPoint(ORIGIN, scale, rotationDegrees);
  return path.replace(COORDINATE_PAIRS, (_, pointX: string, pointY: string) =>
    formatPoint(
      x + Number(pointX) * cosine - Number(pointY) * sine,
      y + Number(pointX) * sine + Number(pointY) * cosine
    )
  );
}

/** Returns `copyCount` copies of `path` at equal angles about the origin. */
export function repeatRadially(path: string, copyCount: number): string {
  return createRange(copyCount)
    .map((index) => transformPath(path, { rotationDegrees: (index * 360) / copyCount }))
    .join('');
}
