import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

interface Installation {
  /** Null until the first request to the server needs it. */
  installId: string | null;
  isOnboarded: boolean;
}

export type InstallationStore = PersistedStore<Installation>;

export function createInstallationStore(storage: KeyValueStorage): InstallationStore {
  return createPersistedStore<Installation>(storage, 'installation', { installId: null, isOnboarded: false });
}
