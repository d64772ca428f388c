import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CaptureRepository, createCaptureRepository } from '@/data/CaptureRepository';
import { createPersistedStore, type PersistedStore } from '@/data/createPersistedStore';
import type { Database } from '@/data/Database';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PermissionStatus } from '@/services/PermissionStatus';

interface AutoCaptureSettings {
  isEnabled: boolean;
  /** Screenshots up to this time have a job, or were taken while auto-capture was off. */
  lastProcessedAssetAt: number;
}

interface CaptureStatus {
  /** Null until the first scan has read it. */
  photoPermission: PermissionStatus | null;
  /** The jobs whose parse request is in flight. */
  parsingIds: string[];
}

export interface CaptureContext {
  captureRepository: CaptureRepository;
  autoCaptureStore: PersistedStore<AutoCaptureSettings>;
  captureStatusStore: StoreApi<CaptureStatus>;
  recognitionMutex: Mutex;
  imageCopyMutex: Mutex;
}

export function createCaptureContext(database: Database, storage: KeyValueStorage): CaptureContext {
  return {
    captureRepository: createCaptureRepository(database),
    autoCaptureStore: createPersistedStore<AutoCaptureSettings>(storage, 'autoCapture', {
      isEnabled: false,
      lastProcessedAssetAt: 0,
    }),
    captureStatusStore: createStore<CaptureStatus>(() => ({ photoPermission: null, parsingIds: [] })),
    recognitionMutex: new Mutex(),
    imageCopyMutex: new Mutex(),
  };
}
