import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createInstallationStore } from '@/data/createInstallationStore';
import { createPreferencesStore } from '@/data/createPreferencesStore';
import { createDatabase } from '@/data/Database';
import { createEventRepository } from '@/data/EventRepository';
import { createApiClient } from '@/services/api/ApiClient';
import type { Services } from '@/services/Services';
import type { AppContext } from '@/workflows/AppContext';
import { createCaptureContext } from '@/workflows/capture/CaptureContext';
import { getInstallId } from '@/workflows/installation';
import { createNotificationContext } from '@/workflows/notifications/NotificationContext';
import { createSyncContext } from '@/workflows/sync/SyncContext';
import { createTribesContext } from '@/workflows/tribes/TribesContext';

/** The defaults suit local data: it changes only through the app, and is available offline. */
function createQueryClient({ logError }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    mutationCache: new MutationCache({ onError: (error) => logError(error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Does no I/O; `loadStoredState` reads the stored data. */
export function createAppContext(services: Services): AppContext {
  const database = createDatabase(() => services.openDatabase());
  const preferencesStore = createPreferencesStore(services.keyValueStorage);
  const installationStore = createInstallationStore(services.keyValueStorage);

  return {
    services,
    api: createApiClient({
      transport: services.apiTransport,
      getInstallId: () => getInstallId({ installationStore, services }),
      getLocale: () => preferencesStore.getState().locale,
    }),
    queryClient: createQueryClient(services),
    database,
    eventRepository: createEventRepository(database),
    preferencesStore,
    installationStore,
    clockStore: createStore(() => ({ now: new Date() })),
    ...createNotificationContext(),
    ...createSyncContext(database),
    ...createTribesContext(database, services.keyValueStorage),
    ...createCaptureContext(database, services.keyValueStorage),
  };
}
