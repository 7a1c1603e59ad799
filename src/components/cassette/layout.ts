import type { ViewStyle } from 'react-native';

import type { Rect } from '@/src/artwork/paths';

/** Positions a view at `rect`, which is in millimeters. `scale` is in points per millimeter. */
export function getFrameStyle({ x, y, width, height }: Rect, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
