import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PickedFile, SharingService } from '../SharingService';
import { subscribeToIncomingShares } from './subscribeToIncomingShares';

/** Messaging apps relabel zip files, so the picker offers every type and the content decides. */
async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return 'cancelled';

  const cachedCopy = new File(assets[0].uri);
  try {
    return cachedCopy.size > maxByteCount ? 'tooLarge' : { content: await cachedCopy.base64() };
  } finally {
    cachedCopy.delete();
  }
}

export function createDeviceSharingService(): SharingService {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  return {
    // expo-sharing shares only files.
    shareText: async (message) => void (await Share.share({ message })),

    // The file stays in the cache, because on Android the receiving app reads it after the sheet has closed.
    async shareZipFile({ name, content }) {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, name);
      file.write(content, { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },

    async deleteSharedFiles() {
      if (exportDirectory.exists) exportDirectory.delete();
    },

    pickFile,
    subscribeToIncomingShares,
  };
}
