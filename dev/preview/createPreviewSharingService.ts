import { createBufferedEmitter } from '@test/fakes/createBufferedEmitter';

import type { IncomingShare, PickedFile, SharingService } from '@/services/SharingService';

import { pickFiles } from './pickFiles';

async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const [file] = await pickFiles({ accept: '', multiple: false });
  if (!file) return 'cancelled';
  if (file.size > maxByteCount) return 'tooLarge';

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ content: String(reader.result).split(',')[1] ?? '' });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export interface PreviewSharingService extends SharingService {
  emitShare(share: IncomingShare): void;
}

export function createPreviewSharingService(): PreviewSharingService {
  const shares = createBufferedEmitter<IncomingShare>();

  return {
    shareText: async (text) => alert(`A phone opens the share sheet with:\n\n${text}`),
    shareZipFile: async ({ name, content }) =>
      Object.assign(document.createElement('a'), {
        download: name,
        href: `data:application/zip;base64,${content}`,
      }).click(),
    deleteSharedFiles: async () => {},
    pickFile,
    subscribeToIncomingShares: shares.addListener,
    emitShare: shares.emitValue,
  };
}
