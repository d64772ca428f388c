import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.mawajeeb';

const config: ExpoConfig = {
  name: 'Mawajeeb',
  slug: 'mawajeeb',
  version: '1.0.0',
  scheme: 'mawajeeb',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // Without this permission Android can deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [['expo-router', { sitemap: false }], 'expo-notifications', 'expo-sqlite'],
  experiments: { reactCompiler: true },
};

export default config;
