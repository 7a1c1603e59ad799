import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getDesign } from '@/constants/designs';
import {
  getCassetteHeight,
  getCassetteScale,
  SHELL,
  SHELL_CORNER_RADIUS,
  SHELL_THICKNESS,
} from '@/src/artwork/cassette/geometry';
import { darkenColor, lightenColor } from '@/src/artwork/color';
import { SIDES, type Side } from '@/src/tape/types';

import { CassetteFace } from './CassetteFace';
import type { CassetteFaceProps, CassetteProps } from './types';

/** `angle` is the cassette's rotation about its vertical axis, in radians. */
type RotatingProps = { angle: SharedValue<number> };
type RotatingFaceProps = RotatingProps & CassetteFaceProps & { isActive: boolean };
type ShellEdgeProps = RotatingProps & { designId: string; width: number };

const SIDE_ANGLES: Record<Side, number> = { A: 0, B: Math.PI };
const CAMERA_DISTANCE_MM = 420;
const FLIP_TIMING = {
  duration: 620,
  easing: Easing.inOut(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Returns `value` while `isActive`, and otherwise the last value that it had while active. */
function useLastActiveValue<Value>(value: Value, isActive: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (isActive && !Object.is(value, lastValue)) {
    setLastValue(value);
  }
  return lastValue;
}

function RotatingFace({ angle, isActive, ...faceProps }: RotatingFaceProps): ReactElement {
  const runtime = useLastActiveValue(faceProps.runtime, isActive);
  const progress = useLastActiveValue(faceProps.progress, isActive);
  const scale = getCassetteScale(faceProps.width);
  const restAngle = SIDE_ANGLES[faceProps.side];
  const style = useAnimatedStyle(() => {
    const faceAngle = angle.get() - restAngle;
    return {
      opacity: Math.cos(faceAngle) > 0 ? 1 : 0,
      transform: [
        { translateX: (Math.sin(faceAngle) * SHELL_THICKNESS * scale) / 2 },
        { perspective: CAMERA_DISTANCE_MM * scale },
        { rotateY: `${faceAngle}rad` },
      ],
    };
  });

  return (
    <Animated.View
      testID={`cassetteFace${faceProps.side}`}
      style={[StyleSheet.absoluteFill, style]}>
      <CassetteFace
        {...faceProps}
        runtime={runtime}
        progress={progress}
        isSpinning={faceProps.isSpinning && isActive}
      />
    </Animated.View>
  );
}

/** The shell's narrow side. React Native has no `translateZ`, so this computes its projection. */
function ShellEdge({ angle, designId, width }: ShellEdgeProps): ReactElement {
  const { shellColor } = getDesign(designId);
  const scale = getCassetteScale(width);
  const style = useAnimatedStyle(() => {
    const radius = (SHELL.width - SHELL_CORNER_RADIUS) / 2;
    const sine = Math.sin(angle.get());
    const magnification = CAMERA_DISTANCE_MM / (CAMERA_DISTANCE_MM - radius * sine);
    return {
      opacity: sine > 0.01 ? 1 : 0,
      transform: [
        { translateX: -radius * Math.cos(angle.get()) * magnification * scale },
        { scaleX: sine },
        { scaleY: magnification },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        {
          flex: 1,
          alignSelf: 'center',
          alignItems: 'center',
          width: SHELL_THICKNESS * scale,
          marginVertical: 0.6 * scale,
          borderRadius: scale,
          borderWidth: 0.4 * scale,
          borderColor: lightenColor(shellColor, 0.16),
          backgroundColor: darkenColor(shellColor, 0.16),
        },
        style,
      ]}>
      <View
        style={{ flex: 1, width: 0.3 * scale, backgroundColor: darkenColor(shellColor, 0.5) }}
      />
    </Animated.View>
  );
}

/** A `Cassette` that turns over when `side` changes. `runtime` and `progress` describe `side`. */
export const FlippingCassette = memo(function FlippingCassette({
  accessibilityLabel,
  ...faceProps
}: CassetteProps): ReactElement {
  const { side, width, designId, isMotionReduced } = faceProps;
  const angle = useSharedValue(SIDE_ANGLES[side]);

  useEffect(() => {
    angle.set(isMotionReduced ? SIDE_ANGLES[side] : withTiming(SIDE_ANGLES[side], FLIP_TIMING));
    return () => cancelAnimation(angle);
  }, [side, isMotionReduced, angle]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={{ width, height: getCassetteHeight(width) }}>
      <ShellEdge angle={angle} designId={designId} width={width} />
      {SIDES.map((faceSide) => (
        <RotatingFace
          key={faceSide}
          {...faceProps}
          side={faceSide}
          isActive={faceSide === side}
          angle={angle}
        />
      ))}
    </View>
  );
});
