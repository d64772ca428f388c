import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createHttpTransport } from '../api/ApiTransport';
import type { Services } from '../Services';
import { createAndroidBackupStorage } from './createAndroidBackupStorage';
import { createDeviceImageStore } from './createDeviceImageStore';
import { createDeviceNetworkStatus } from './createDeviceNetworkStatus';
import { createDeviceNotificationService } from './createDeviceNotificationService';
import { createDevicePhotoLibrary } from './createDevicePhotoLibrary';
import { createDeviceSharingService } from './createDeviceSharingService';
import { createDeviceSystemSettings } from './createDeviceSystemSettings';
import { createDeviceTextRecognizer } from './createDeviceTextRecognizer';
import { createDeviceTokenStorage } from './createDeviceTokenStorage';
import { createICloudStorage } from './createICloudStorage';
import { openDeviceDatabase } from './openDeviceDatabase';

export function createDeviceServices(apiUrl: string): Services {
  return {
    config: {
      version: Constants.expoConfig?.version ?? '',
      storeUrl: process.env.EXPO_PUBLIC_STORE_URL,
      contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    },
    openDatabase: openDeviceDatabase,
    keyValueStorage: AsyncStorage,
    tokenStorage: createDeviceTokenStorage(),
    imageStore: createDeviceImageStore(),
    notifications: createDeviceNotificationService(),
    photoLibrary: createDevicePhotoLibrary(),
    textRecognizer: createDeviceTextRecognizer(),
    sharing: createDeviceSharingService(),
    systemSettings: createDeviceSystemSettings(),
    network: createDeviceNetworkStatus(),
    apiTransport: createHttpTransport(apiUrl),
    cloudStorage: Platform.OS === 'ios' ? createICloudStorage() : createAndroidBackupStorage(),
    createUuid: randomUUID,
    logError: console.error,
  };
}
