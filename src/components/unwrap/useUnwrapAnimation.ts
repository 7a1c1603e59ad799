import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { triggerHaptic } from '@/src/theme/haptics';

const UNWRAP_DURATION_MS = 2200;

/** The value of `progress` at which the torn paper shows the reels. */
const TEAR_PROGRESS = 0.55;

export type UnwrapPhase = 'wrapped' | 'torn' | 'revealed';

type UnwrapAnimation = {
  /** Runs from 0 to 1 on the UI thread. */
  progress: SharedValue<number>;
  phase: UnwrapPhase;
  skipAnimation(): void;
};

export function useUnwrapAnimation(): UnwrapAnimation {
  const progress = useSharedValue(0);
  const [phase, setPhase] = useState<UnwrapPhase>('wrapped');
  const isWrapped = phase === 'wrapped';
  const isRevealed = phase === 'revealed';

  useEffect(() => {
    if (isRevealed) {
      progress.set(1);
      return;
    }
    // Under reduced motion, `progress` still runs and drives a fade.
    const reduceMotion = ReduceMotion.Never;
    progress.set(
      withTiming(1, { duration: UNWRAP_DURATION_MS, easing: Easing.linear, reduceMotion })
    );
    const timers = [
      setTimeout(() => setPhase('torn'), UNWRAP_DURATION_MS * TEAR_PROGRESS),
      setTimeout(() => setPhase('revealed'), UNWRAP_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isRevealed, progress]);

  useEffect(() => {
    if (!isWrapped) {
      triggerHaptic('success');
    }
  }, [isWrapped]);

  return { progress, phase, skipAnimation: () => setPhase('revealed') };
}
