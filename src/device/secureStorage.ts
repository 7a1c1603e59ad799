import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/src/services/services';

// THIS_DEVICE_ONLY items cannot be restored to another device. AFTER_FIRST_UNLOCK lets a rotated
// refresh token be saved when the phone locks during the request.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
