import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Entitlement } from '@/src/entitlement/types';
import type { Preferences } from '@/src/storage/preferencesStorage';
import type { SessionState } from '@/src/stores/sessionStore';
import type { TapeState } from '@/src/stores/tapeStore';
import type { ConnectionStates } from '@/src/streaming/types';

import { useAppRuntime } from './useAppRuntime';

/** Compares the selection shallowly, so `selector` may build an array or an object. */
export function useTapeStore<Selection>(selector: (state: TapeState) => Selection): Selection {
  return useStore(useAppRuntime().tapeStore, useShallow(selector));
}

export function useSessionStore<Selection>(
  selector: (state: SessionState) => Selection
): Selection {
  return useStore(useAppRuntime().sessionStore, selector);
}

export function useShowNotice(): SessionState['showNotice'] {
  return useSessionStore((state) => state.showNotice);
}

export function useIsOnline(): boolean {
  return useSessionStore((state) => state.isOnline);
}

export function useEntitlement(): Entitlement {
  return useStore(useAppRuntime().entitlementStore, (state) => state.entitlement);
}

export function usePreferences(): Preferences {
  return useStore(useAppRuntime().preferencesStore, (state) => state.preferences);
}

export function useConnectionStates(): ConnectionStates {
  const { connections } = useAppRuntime().streaming;
  return useSyncExternalStore(connections.subscribe, connections.getStates);
}
