import type { ExpoConfig } from 'expo/config';

import englishStrings from './assets/locales/en.json';

const APPLICATION_ID = 'app.mawajeeb';
const BRAND_COLOR = '#0F4552';
const DARK_BACKGROUND_COLOR = '#0C1C20';
const MAX_SHARED_IMAGE_COUNT = 20;

/** Declared by the project template or by a library, and not used by the app. */
const UNUSED_ANDROID_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'];

const config: ExpoConfig = {
  name: 'Mawajeeb',
  slug: 'mawajeeb',
  version: '1.0.0',
  scheme: 'mawajeeb',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without this permission Android can deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-sqlite',
    'expo-background-task',
    [
      'expo-media-library',
      {
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    [
      'expo-share-intent',
      {
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
        },
        androidIntentFilters: ['text/*', 'image/*'],
        androidMultiIntentFilters: ['image/*'],
      },
    ],
    // Its own backup rules would replace those of withSnapshotBackup.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
    './plugins/withSnapshotBackup',
    './plugins/withShareIntentRestoration',
  ],
  experiments: { reactCompiler: true },
};

export default config;
