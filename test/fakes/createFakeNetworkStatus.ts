import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkStatus } from '@/services/NetworkStatus';

export interface FakeNetworkStatus extends NetworkStatus {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const store = createStore(() => ({ isOnline: true }));

  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    isOnline: async () => store.getState().isOnline,
    subscribeToChanges: (listener) => store.subscribe(({ isOnline }) => listener(isOnline)),
  };
}
