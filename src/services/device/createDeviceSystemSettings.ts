import { Linking } from 'react-native';

import type { SystemSettings } from '../SystemSettings';

export function createDeviceSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => Linking.openSettings(),
  };
}
