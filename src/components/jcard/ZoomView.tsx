import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useZoom } from './useZoom';
import { getAdjacentScales, type ZoomLimits } from './zoom';
import { ZoomButtons } from './ZoomButtons';

/** Keeps the smallest type above 4 points, the minimum of `adjustsFontSizeToFit`. */
const MIN_RENDER_SCALE = 2;
/** Bounds the size of the bitmap that the artwork is drawn into. */
const MAX_RENDER_SCALE = 5;
const CENTER_STYLE = { alignItems: 'center', justifyContent: 'center' } as const;

type Props = {
  label: string;
  limits: ZoomLimits;
  /** Renders the page at `scale` points per millimeter. */
  children: (scale: number) => ReactNode;
};

/** Transforms the page during a gesture, then renders it at the new scale so that it is sharp. */
export function ZoomView({ label, limits, children }: Props): ReactNode {
  const { zoom, settledScale, gesture, animateScale } = useZoom(limits);
  const { viewport, page } = limits;
  const renderScale = clamp(settledScale, MIN_RENDER_SCALE, MAX_RENDER_SCALE);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[StyleSheet.absoluteFill, CENTER_STYLE]}>
          <Animated.View
            testID="zoomed-page"
            style={[{ width: page.width, height: page.height }, CENTER_STYLE, zoomStyle]}>
            <View style={{ transform: [{ scale: 1 / renderScale }] }}>{children(renderScale)}</View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons
        {...getAdjacentScales(settledScale, limits)}
        onZoom={(scale) => animateScale(scale, { x: viewport.width / 2, y: viewport.height / 2 })}
      />
    </>
  );
}
