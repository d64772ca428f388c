import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeNetworkStatus, type FakeNetworkStatus } from '@test/fakes/createFakeNetworkStatus';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from '@test/fakes/createFakeNotificationService';
import type { FakePermissionStore } from '@test/fakes/createFakePermission';
import { createFakePhotoLibrary, type FakePhotoLibrary } from '@test/fakes/createFakePhotoLibrary';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { type ApiTransport, createHttpTransport } from '@/services/api/ApiTransport';
import { openDeviceDatabase } from '@/services/device/openDeviceDatabase';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type { Services } from '@/services/Services';

import { createDevCloudStorage } from '../createDevCloudStorage';
import { createFakePushService, type FakePushService } from '../createFakePushService';
import { getDevApiUrl } from '../getDevApiUrl';
import { createPreviewImageStore } from './createPreviewImageStore';
import { createPreviewSharingService, type PreviewSharingService } from './createPreviewSharingService';
import { createPreviewTextRecognizer } from './ocr/createPreviewTextRecognizer';
import { pickImageUris } from './pickFiles';
import { PREVIEW_STORAGE_KEYS } from './previewStorageKeys';

export interface PreviewServices extends Services {
  notifications: FakeNotificationService;
  photoLibrary: FakePhotoLibrary;
  network: FakeNetworkStatus;
  sharing: PreviewSharingService;
  push: FakePushService;
}

export function getPreviewApiUrl(): string {
  return localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ?? getDevApiUrl(location.hostname);
}

/** A phone remembers a permission across launches, so the preview keeps it in localStorage. */
function persistPermission(store: FakePermissionStore, storageKey: string): void {
  store.setState({ permission: (localStorage.getItem(storageKey) ?? 'undetermined') as PermissionStatus });
  store.subscribe(({ permission }) => localStorage.setItem(storageKey, permission));
}

/** The real transport to the dev server, which fails while the dev controls simulate being offline. */
function createPreviewTransport(network: FakeNetworkStatus): ApiTransport {
  const transport = createHttpTransport(getPreviewApiUrl());
  return {
    async sendRequest(request) {
      if (!(await network.isOnline())) throw new TypeError('Simulated network failure');
      return transport.sendRequest(request);
    },
  };
}

export function createPreviewServices(): PreviewServices {
  const notifications = createFakeNotificationService();
  const photoLibrary = { ...createFakePhotoLibrary(), pickImages: pickImageUris };
  const network = createFakeNetworkStatus();
  const apiTransport = createPreviewTransport(network);
  persistPermission(notifications.store, PREVIEW_STORAGE_KEYS.notificationPermission);
  persistPermission(photoLibrary.store, PREVIEW_STORAGE_KEYS.photoPermission);

  return {
    config: {
      version: Constants.expoConfig?.version ?? '',
      storeUrl: 'https://example.com/mawajeeb',
      contactEmail: 'help@example.com',
    },
    openDatabase: () =>
      localStorage.getItem(PREVIEW_STORAGE_KEYS.databaseError) === null
        ? openDeviceDatabase()
        : Promise.reject(new Error('Simulated database failure')),
    keyValueStorage: AsyncStorage,
    tokenStorage: AsyncStorage,
    imageStore: createPreviewImageStore(),
    notifications,
    photoLibrary,
    textRecognizer: createPreviewTextRecognizer(),
    sharing: createPreviewSharingService(),
    systemSettings: {
      regionCode: navigator.language.split('-')[1] ?? null,
      openAppSettings: async () =>
        alert('A phone opens the system settings here. Use the dev controls instead.'),
      openExactAlarmSettings: null,
      setAppearance: () => {},
    },
    network,
    apiTransport,
    cloudStorage: createDevCloudStorage(
      getPreviewApiUrl(),
      network,
      localStorage.getItem(PREVIEW_STORAGE_KEYS.cloudAccount) ?? undefined,
    ),
    push: createFakePushService(),
    createUuid: randomUUID,
    logError: console.error,
  };
}
