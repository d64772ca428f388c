import { randomUUID } from 'node:crypto';

import { createAppContext } from '@/createAppContext';
import type { Services } from '@/services/Services';
import { loadStoredState } from '@/workflows/loadStoredState';

import { createFakeKeyValueStorage } from './fakes/createFakeKeyValueStorage';
import { createFakeNotificationService } from './fakes/createFakeNotificationService';
import { openTestDatabase } from './openTestDatabase';

/** Returns the services of one phone. A second context over the same services is that phone after a restart. */
export async function createTestServices() {
  const connection = await openTestDatabase();

  return {
    openDatabase: jest.fn(async () => connection),
    keyValueStorage: createFakeKeyValueStorage(),
    notifications: createFakeNotificationService(),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    createUuid: (): string => randomUUID(),
    logError: jest.fn(),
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
