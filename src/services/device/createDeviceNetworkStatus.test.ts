import { getNetworkStateAsync } from 'expo-network';

import { createDeviceNetworkStatus } from './createDeviceNetworkStatus';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('reads the network state %j as online: %s', async (state, expectedValue) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await createDeviceNetworkStatus().isOnline()).toBe(expectedValue);
});
