import { createI18n } from '@/src/i18n/createI18n';
import type { Services } from '@/src/services/services';
import type { AppRuntime } from '@/src/stores/appRuntime';
import { createEntitlementStore } from '@/src/stores/entitlementStore';
import { createPreferencesStore } from '@/src/stores/preferencesStore';
import { createSessionStore } from '@/src/stores/sessionStore';
import { createTapeStore } from '@/src/stores/tapeStore';
import { createStreaming } from '@/src/streaming/createStreaming';

/** Creates the clients and stores and loads what the device has stored. Makes no request. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const tapeStore = createTapeStore(services.storage);
  const sessionStore = createSessionStore(services.network);
  const [i18n, streaming, entitlementStore, preferencesStore] = await Promise.all([
    createI18n(),
    createStreaming(services),
    createEntitlementStore(services.entitlement, services.storage),
    createPreferencesStore(services.storage),
    tapeStore.getState().loadTapes(),
  ]);
  return { services, i18n, streaming, tapeStore, entitlementStore, preferencesStore, sessionStore };
}
