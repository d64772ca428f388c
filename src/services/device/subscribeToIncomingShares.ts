import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { isShareExtensionUrl } from '@/lib/capture/isShareExtensionUrl';

import type { IncomingShare } from '../SharingService';

/** Asks the native module to emit the share that the iOS extension announced through `url`. */
function requestIosShare(url: string | null): void {
  if (url !== null && isShareExtensionUrl(url)) ShareIntentModule?.getShareIntent(url);
}

export function subscribeToIncomingShares(listener: (share: IncomingShare) => void): () => void {
  const shareSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
    const { text, files } = parseShareIntent(value, {});
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    if (files?.length) listener({ imageUris: files.map((file) => file.path) });
    else if (text) listener({ text });
  });
  const urlSubscription = addEventListener('url', ({ url }) => requestIosShare(url));

  // The share that launched the app is emitted only on request. Android emits later ones by itself.
  if (Platform.OS === 'android') ShareIntentModule?.getShareIntent('');
  else requestIosShare(getLinkingURL());

  return () => {
    shareSubscription?.remove();
    urlSubscription.remove();
  };
}
