import { Share } from 'react-native';

import type { SharingService } from '../SharingService';
import { subscribeToIncomingShares } from './subscribeToIncomingShares';

export function createDeviceSharingService(): SharingService {
  return {
    // expo-sharing shares only files.
    shareText: async (message) => void (await Share.share({ message })),
    subscribeToIncomingShares,
  };
}
