import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePreferences } from './useStores';

/** The app's reduced-motion override, or the system setting when there is none. */
export function useIsMotionReduced(): boolean {
  const { reducedMotion } = usePreferences();
  // Reanimated gives the value at launch synchronously, which the first frame needs.
  const [isSystemReduced, setIsSystemReduced] = useState(useReducedMotion());

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsSystemReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsSystemReduced);
    return () => listener.remove();
  }, []);

  return reducedMotion === 'system' ? isSystemReduced : reducedMotion === 'on';
}
