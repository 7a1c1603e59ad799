import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { ORIGIN } from '@/src/artwork/paths';

import type { Motion } from './unwrapMotions';

type MotionLayerProps = {
  motion: Motion;
  progress: SharedValue<number>;
  scale: number;
  children: ReactNode;
};

function getIntervalRatio(value: number, [start, end]: [number, number]): number {
  'worklet';
  return clamp((value - start) / (end - start), 0, 1);
}

/** Fills its parent and applies `motion` to `children` on the UI thread. */
export function MotionLayer({ motion, progress, scale, children }: MotionLayerProps): ReactElement {
  const { interval, fadeInterval, origin = ORIGIN } = motion;
  const { x = 0, y = 0, rotationDegrees = 0, scaleX = 1, scaleY = 1 } = motion;
  const style = useAnimatedStyle(() => {
    const ratio = getIntervalRatio(progress.get(), interval) ** 2;
    return {
      opacity: fadeInterval ? 1 - getIntervalRatio(progress.get(), fadeInterval) : 1,
      transform: [
        { translateX: x * scale * ratio },
        { translateY: y * scale * ratio },
        { rotate: `${rotationDegrees * ratio}deg` },
        { scaleX: 1 + (scaleX - 1) * ratio },
        { scaleY: 1 + (scaleY - 1) * ratio },
      ],
    };
  });

  return (
    <Animated.View
      needsOffscreenAlphaCompositing
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin: [origin.x * scale, origin.y * scale, 0] },
        style,
      ]}>
      {children}
    </Animated.View>
  );
}
