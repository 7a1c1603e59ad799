import { router, useNavigation, type Href } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

/** iOS cannot present a share sheet or a screen while another sheet is still closing. */
const SHEET_DISMISS_DURATION_MS = 550;

type Gate = {
  isSatisfied(): boolean;
  /** The sheet on which the user can satisfy the condition. It closes itself on success. */
  href: Href;
  action(): void;
};

/**
 * Runs an action now if its condition holds. Otherwise opens a sheet, and runs the action when
 * this screen regains focus with the condition met. The Paywall and Connect Services both use it.
 */
export function useGate(): (gate: Gate) => void {
  const navigation = useNavigation();
  const pendingGateRef = useRef<Gate | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = navigation.addListener('focus', () => {
      const gate = pendingGateRef.current;
      pendingGateRef.current = null;
      if (gate?.isSatisfied()) {
        // The user may have moved on to another screen in the meantime.
        timer = setTimeout(
          () => navigation.isFocused() && gate.action(),
          SHEET_DISMISS_DURATION_MS
        );
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [navigation]);

  return useCallback(
    (gate) => {
      // The second tap of a double tap arrives after the first has navigated away.
      if (!navigation.isFocused()) {
        return;
      }
      if (gate.isSatisfied()) {
        gate.action();
      } else {
        pendingGateRef.current = gate;
        router.push(gate.href);
      }
    },
    [navigation]
  );
}
