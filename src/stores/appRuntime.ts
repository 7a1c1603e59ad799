import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/src/services/services';
import type { Streaming } from '@/src/streaming/types';

import type { EntitlementState } from './entitlementStore';
import type { PreferencesState } from './preferencesStore';
import type { SessionState } from './sessionStore';
import type { TapeState } from './tapeStore';

/** One running instance of the app: its services and everything created from them at start-up. */
export type AppRuntime = {
  services: Services;
  i18n: i18n;
  streaming: Streaming;
  tapeStore: StoreApi<TapeState>;
  entitlementStore: StoreApi<EntitlementState>;
  preferencesStore: StoreApi<PreferencesState>;
  sessionStore: StoreApi<SessionState>;
};
