import { startActivityAsync } from 'expo-intent-launcher';
import { Appearance, Platform } from 'react-native';

import { createDeviceSystemSettings } from './createDeviceSystemSettings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.mawajeeb' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

function createSettingsForVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createDeviceSystemSettings();
}

describe('createDeviceSystemSettings', () => {
  it('has no exact-alarm setting before Android 12', () => {
    expect(createSettingsForVersion(30).openExactAlarmSettings).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('opens the exact-alarm setting of this app', async () => {
      await createSettingsForVersion(34).openExactAlarmSettings?.();

      expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
        data: 'package:app.mawajeeb',
      });
    });
  }

  it('removes the override for the system appearance', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createDeviceSystemSettings().setAppearance('system');

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  });
});
