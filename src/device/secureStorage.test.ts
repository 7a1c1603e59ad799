import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('writes Keychain items that cannot be restored to another device', async () => {
  await secureStorage.setItem('key', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
