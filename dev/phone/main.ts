import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { startApp } from '@/startApp';

import { getDevApiUrl } from '../getDevApiUrl';

// The API runs on the computer that serves the bundle.
const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const apiUrl = getDevApiUrl(hostname);

startApp(createDeviceServices(apiUrl));
