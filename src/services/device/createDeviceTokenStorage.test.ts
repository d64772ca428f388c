import { setItemAsync } from 'expo-secure-store';

import { createDeviceTokenStorage } from './createDeviceTokenStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('stores a token for this device only', async () => {
  await createDeviceTokenStorage().setItem('key', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'token', { keychainAccessible: 1 });
});
