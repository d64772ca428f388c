import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/data/Database';
import { createSyncRepository, type SyncRepository } from '@/data/SyncRepository';
import type { SnapshotError } from '@/lib/sync/snapshotFile';
import type { SnapshotFile } from '@/services/CloudStorage';

export type SyncStatus =
  'working' | 'upToDate' | 'unavailable' | 'quotaExceeded' | 'updateRequired' | 'corruptSnapshot' | 'failed';

/** A cloud file that this process has already merged, or has found unreadable. */
export type KnownSnapshot = SnapshotFile &
  ({ error: null; writtenAt: number; stateJson: string } | { error: SnapshotError });

interface SyncActivity {
  status: SyncStatus;
  finishedAt: number;
  /** True after the cloud has refused a write that it first accepted. The next sync then writes again. */
  isWriteRefused?: boolean;
  debounceTimer?: ReturnType<typeof setTimeout>;
}

export interface SyncContext {
  syncRepository: SyncRepository;
  syncStore: StoreApi<SyncActivity>;
  syncMutex: Mutex;
  /** By file name. A file is decoded again only when its content changes. */
  knownSnapshots: Map<string, KnownSnapshot>;
}

export function createSyncContext(database: Database): SyncContext {
  return {
    syncRepository: createSyncRepository(database),
    syncStore: createStore<SyncActivity>(() => ({ status: 'working', finishedAt: 0 })),
    syncMutex: new Mutex(),
    knownSnapshots: new Map(),
  };
}
