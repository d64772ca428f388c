import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../Services';
import { createDeviceNotificationService } from './createDeviceNotificationService';
import { createDeviceSystemSettings } from './createDeviceSystemSettings';
import { openDeviceDatabase } from './openDeviceDatabase';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    keyValueStorage: AsyncStorage,
    notifications: createDeviceNotificationService(),
    systemSettings: createDeviceSystemSettings(),
    createUuid: randomUUID,
    logError: console.error,
  };
}
