import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { InstallationStore } from '@/data/createInstallationStore';
import type { PreferencesStore } from '@/data/createPreferencesStore';
import type { Database } from '@/data/Database';
import type { EventRepository } from '@/data/EventRepository';
import type { ApiClient } from '@/services/api/ApiClient';
import type { Services } from '@/services/Services';

import type { CaptureContext } from './capture/CaptureContext';
import type { NotificationContext } from './notifications/NotificationContext';
import type { SyncContext } from './sync/SyncContext';
import type { TribesContext } from './tribes/TribesContext';

/** The state of one running app. The screens and the background task share it. */
export interface AppContext extends NotificationContext, CaptureContext, TribesContext, SyncContext {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  database: Database;
  eventRepository: EventRepository;
  preferencesStore: PreferencesStore;
  installationStore: InstallationStore;
  /** The time that the screens show. It advances every minute and on foreground. */
  clockStore: StoreApi<{ now: Date }>;
}
