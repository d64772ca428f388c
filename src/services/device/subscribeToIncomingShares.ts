import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { isShareExtensionUrl } from '@/lib/capture/isShareExtensionUrl';

import type { IncomingShare } from '../SharingService';

/** Asks the native module to emit the share that the iOS extension announced through `url`. */
function requestIosShare(url: string | null): void {
  if (url !== null && isShareExtensionUrl(url)) ShareIntentModule?.getShareIntent(url);
}

/** On Android the library prefixes the file's path with file:// without encoding it. */
function toEncodedUri(path: string): string {
  const isUnencoded = Platform.OS === 'android' && path.startsWith('file://');
  return isUnencoded ? encodeURI(path).replace(/[#?]/g, encodeURIComponent) : path;
}

export function subscribeToIncomingShares(listener: (share: IncomingShare) => void): () => void {
  const shareSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
    const { text, files } = parseShareIntent(value, {});
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    if (files?.length) listener({ imageUris: files.map((file) => toEncodedUri(file.path)) });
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
