import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { Appearance, Linking, Platform } from 'react-native';

import type { SystemSettings } from '../SystemSettings';

/** Android 12 introduced the exact-alarm permission. */
const MIN_EXACT_ALARM_API_LEVEL = 31;

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createDeviceSystemSettings(): SystemSettings {
  const hasExactAlarmSettings = Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL;

  return {
    regionCode: getLocales()[0].regionCode,
    openAppSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSettings ? openExactAlarmSettings : null,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
