import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from '@test/fakes/createFakeNotificationService';
import { randomUUID } from 'expo-crypto';

import { openDeviceDatabase } from '@/services/device/openDeviceDatabase';
import type { PermissionStatus } from '@/services/NotificationService';
import type { Services } from '@/services/Services';

import { PREVIEW_STORAGE_KEYS } from './previewStorageKeys';

export interface PreviewServices extends Services {
  notifications: FakeNotificationService;
}

/** A phone remembers a permission across launches, so the preview keeps it in localStorage. */
function createPreviewNotificationService(): FakeNotificationService {
  const storageKey = PREVIEW_STORAGE_KEYS.notificationPermission;
  const notifications = createFakeNotificationService(
    (localStorage.getItem(storageKey) ?? 'undetermined') as PermissionStatus,
  );
  notifications.store.subscribe(({ permission }) => localStorage.setItem(storageKey, permission));
  return notifications;
}

export function createPreviewServices(): PreviewServices {
  return {
    openDatabase: () =>
      localStorage.getItem(PREVIEW_STORAGE_KEYS.databaseError) === null
        ? openDeviceDatabase()
        : Promise.reject(new Error('Simulated database failure')),
    keyValueStorage: AsyncStorage,
    notifications: createPreviewNotificationService(),
    systemSettings: {
      openAppSettings: async () =>
        alert('A phone opens the system settings here. Use the dev controls instead.'),
    },
    createUuid: randomUUID,
    logError: console.error,
  };
}
