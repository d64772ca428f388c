import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { startApp } from '@/startApp';

import { createDevCloudStorage } from '../createDevCloudStorage';
import { createFakePushService } from '../createFakePushService';
import { getDevApiUrl } from '../getDevApiUrl';

// The API runs on the computer that serves the bundle.
const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const apiUrl = getDevApiUrl(hostname);
const services = createDeviceServices(apiUrl);

startApp({
  ...services,
  cloudStorage: createDevCloudStorage(apiUrl, services.network),
  push: createFakePushService(),
});
