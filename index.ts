import { createDeviceServices } from '@/services/device/createDeviceServices';
import { startApp } from '@/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (apiUrl === '') console.error('EXPO_PUBLIC_API_URL is not set; every API request will fail');

startApp(createDeviceServices(apiUrl));
