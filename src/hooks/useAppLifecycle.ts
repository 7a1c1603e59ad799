import { useEffect } from 'react';
import { AppState } from 'react-native';

import { purgeExpiredTapes } from '@/src/actions/deleteTapes';
import type { AppRuntime } from '@/src/stores/appRuntime';

import { useAppRuntime } from './useAppRuntime';

function handleForeground(runtime: AppRuntime): void {
  purgeExpiredTapes(runtime);
  void runtime.entitlementStore.getState().refreshEntitlement();
}

/** Runs the work that belongs to launching, foregrounding and backgrounding the app. */
export function useAppLifecycle(): void {
  const runtime = useAppRuntime();

  useEffect(() => {
    handleForeground(runtime);
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground(runtime);
      } else {
        void runtime.tapeStore.getState().flushWrites();
      }
    });
    return () => listener.remove();
  }, [runtime]);
}
