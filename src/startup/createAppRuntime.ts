import { createI18n } from '@/src/i18n/createI18n';
import type { Services } from '@/src/services/services';
import type { AppRuntime } from '@/src/stores/appRuntime';
import { createEntitlementStore } from '@/src/stores/entitlementStore';
import { createPreferencesStore } from '@/src/stores/preferencesStore';
import { createSessionStore } from '@/src/stores/sessionStore';
import { createTapeStore, listLibraryTapes, type TapeState } from '@/src/stores/tapeStore';
import { createStreaming } from '@/src/streaming/createStreaming';
import type { TapeOrigin } from '@/src/tape/types';

/** Someone who has only received tapes starts on the tab that holds them. */
function selectInitialTab(state: TapeState): TapeOrigin {
  const tapes = listLibraryTapes(state);
  return tapes.length > 0 && tapes.every((tape) => tape.origin === 'received') ? 'received' : 'own';
}

/** Creates the clients and stores and loads what the device has stored. Makes no request. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const tapeStore = createTapeStore(services.storage);
  const [i18n, streaming, entitlementStore, preferencesStore] = await Promise.all([
    createI18n(),
    createStreaming(services),
    createEntitlementStore(services.entitlement, services.storage),
    createPreferencesStore(services.storage),
    tapeStore.getState().loadTapes(),
  ]);
  const sessionStore = createSessionStore(services.network, selectInitialTab(tapeStore.getState()));
  return { services, i18n, streaming, tapeStore, entitlementStore, preferencesStore, sessionStore };
}
