import { useEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getPackRadius, getRotationPeriodMs, type Reel } from '@/src/artwork/cassette/geometry';

import type { ReelMotion } from './types';

/** The hub's angle is the sum of `spinDegrees` and `windDegrees`. Forward is counterclockwise. */
type ReelAnimation = {
  packRadius: SharedValue<number>;
  spinDegrees: SharedValue<number>;
  windDegrees: SharedValue<number>;
};

// `isMotionReduced` already combines the system setting with the app's own, which overrides it.
const reduceMotion = ReduceMotion.Never;
const WIND_TIMING = { duration: 900, easing: Easing.inOut(Easing.sin), reduceMotion };

/** Keeps a hub under 30° per frame, above which its six teeth appear to run backward. */
const WIND_LENGTH_MM = 160;

/** Reads `degrees` on the UI thread: from a stale angle, every repetition would end with a jump. */
function startSpin(degrees: SharedValue<number>, periodMs: number): void {
  'worklet';
  const timing = { duration: periodMs, easing: Easing.linear, reduceMotion };
  degrees.set(
    withRepeat(withTiming(degrees.get() - 360, timing), -1, false, undefined, reduceMotion)
  );
}

export function useReelAnimation(
  reel: Reel,
  { progress, isSpinning, isMotionReduced }: ReelMotion
): ReelAnimation {
  const targetRadius = getPackRadius(reel, progress);
  const packRadius = useSharedValue(targetRadius);
  const spinDegrees = useSharedValue(0);
  const windDegrees = useSharedValue(0);
  const previousProgress = useRef(progress);

  useEffect(() => {
    if (!isSpinning || isMotionReduced) {
      return;
    }
    scheduleOnUI(startSpin, spinDegrees, getRotationPeriodMs(targetRadius));
    return () => scheduleOnUI(cancelAnimation, spinDegrees);
  }, [isSpinning, isMotionReduced, targetRadius, spinDegrees]);

  useEffect(() => {
    const direction = Math.sign(progress - previousProgress.current);
    previousProgress.current = progress;
    if (direction === 0 || isMotionReduced) {
      packRadius.set(targetRadius);
      return;
    }
    const angleDegrees = ((WIND_LENGTH_MM / targetRadius) * 180) / Math.PI;
    packRadius.set(withTiming(targetRadius, WIND_TIMING));
    windDegrees.set(withTiming(windDegrees.get() - direction * angleDegrees, WIND_TIMING));
    return () => {
      cancelAnimation(packRadius);
      cancelAnimation(windDegrees);
    };
  }, [progress, isMotionReduced, targetRadius, packRadius, windDegrees]);

  return { packRadius, spinDegrees, windDegrees };
}
