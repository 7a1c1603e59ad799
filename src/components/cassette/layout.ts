import type { Rect } from '@/src/artwork/paths';

type FrameStyle = {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
};

/** Artwork takes no touches, and a right-to-left locale must not mirror its coordinates. */
export const ARTWORK_ROOT_STYLE = { direction: 'ltr', pointerEvents: 'none' } as const;

/** Positions a view at `rect`, which is in millimeters. `scale` is in points per millimeter. */
export function getFrameStyle({ x, y, width, height }: Rect, scale: number): FrameStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
