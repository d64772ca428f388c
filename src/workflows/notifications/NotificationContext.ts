import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/services/PermissionStatus';

export interface NotificationStatus {
  /** Null until the first reconciliation has read it. */
  permission: PermissionStatus | null;
  hasSchedulingError: boolean;
  /** False until this process has scheduled every notification itself. */
  isScheduleVerified: boolean;
}

export interface NotificationContext {
  notificationStatusStore: StoreApi<NotificationStatus>;
  notificationMutex: Mutex;
}

export function createNotificationContext(): NotificationContext {
  return {
    notificationStatusStore: createStore<NotificationStatus>(() => ({
      permission: null,
      hasSchedulingError: false,
      isScheduleVerified: false,
    })),
    notificationMutex: new Mutex(),
  };
}
