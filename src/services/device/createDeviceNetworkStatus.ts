import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from '../NetworkStatus';

/** An unknown state counts as online, so that a request is attempted. */
function hasInternetAccess({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createDeviceNetworkStatus(): NetworkStatus {
  return {
    isOnline: async () => hasInternetAccess(await getNetworkStateAsync()),
    subscribeToChanges(listener) {
      const subscription = addNetworkStateListener((state) => listener(hasInternetAccess(state)));
      return () => subscription.remove();
    },
  };
}
