import { randomUUID } from 'node:crypto';

// Imported instead of Jest's global, so that the benchmarks can use these services too.
import { fn } from 'jest-mock';

import { createAppContext } from '@/createAppContext';
import type { SnapshotFile } from '@/services/CloudStorage';
import type { Services } from '@/services/Services';
import type { IncomingShare, PickedFile } from '@/services/SharingService';
import { loadStoredState } from '@/workflows/loadStoredState';

import { createFakePushService } from '../dev/createFakePushService';
import { createBufferedEmitter } from './fakes/createBufferedEmitter';
import { createFakeApi } from './fakes/createFakeApi';
import { createFakeCloudStorage } from './fakes/createFakeCloudStorage';
import { createFakeImageStore } from './fakes/createFakeImageStore';
import { createFakeKeyValueStorage } from './fakes/createFakeKeyValueStorage';
import { createFakeNetworkStatus } from './fakes/createFakeNetworkStatus';
import { createFakeNotificationService } from './fakes/createFakeNotificationService';
import { createFakePhotoLibrary } from './fakes/createFakePhotoLibrary';
import { createFakeTextRecognizer } from './fakes/createFakeTextRecognizer';
import { openTestDatabase } from './openTestDatabase';

/** Returns the services of one phone. A second context over the same services is that phone after a restart. */
export async function createTestServices() {
  const connection = await openTestDatabase();
  const network = createFakeNetworkStatus();
  const shares = createBufferedEmitter<IncomingShare>();
  const sharing = {
    shareText: fn(async () => {}),
    shareZipFile: fn(async (_file: SnapshotFile) => {}),
    deleteSharedFiles: async () => {},
    pickFile: fn(async (): Promise<PickedFile> => 'cancelled'),
    subscribeToIncomingShares: shares.addListener,
    emitShare: shares.emitValue,
  };

  return {
    config: {
      version: '1.0.0',
      storeUrl: 'https://store.example.com/mawajeeb',
      contactEmail: 'help@example.com',
    },
    openDatabase: fn(async () => connection),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeKeyValueStorage(),
    imageStore: createFakeImageStore(),
    notifications: createFakeNotificationService(),
    photoLibrary: createFakePhotoLibrary(),
    textRecognizer: createFakeTextRecognizer(),
    sharing,
    systemSettings: {
      regionCode: 'SA',
      openAppSettings: fn(async () => {}),
      openExactAlarmSettings: fn(async () => {}),
      setAppearance: fn(),
    },
    network,
    apiTransport: createFakeApi(network),
    cloudStorage: createFakeCloudStorage(),
    push: createFakePushService(),
    createUuid: (): string => randomUUID(),
    logError: fn(),
  } satisfies Services;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Returns a loaded context whose `services` have the types of the fakes. */
export async function createTestContext(existingServices?: TestServices) {
  const services = existingServices ?? (await createTestServices());
  const context = { ...createAppContext(services), services };
  await loadStoredState(context);
  return context;
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
