import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/src/services/services';
import type { WriteResult } from '@/src/storage/jsonStorage';
import {
  loadPreferences,
  savePreferences,
  type Preferences,
} from '@/src/storage/preferencesStorage';

export type PreferencesState = {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<WriteResult>;
};

export async function createPreferencesStore(
  storage: KeyValueStorage
): Promise<StoreApi<PreferencesState>> {
  const storedPreferences = await loadPreferences(storage);

  return createStore<PreferencesState>((set, get) => ({
    preferences: storedPreferences,
    updatePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences });
      return savePreferences(storage, preferences);
    },
  }));
}
