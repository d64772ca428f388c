import { createBufferedEmitter } from '@test/fakes/createBufferedEmitter';

import type { IncomingShare, SharingService } from '@/services/SharingService';

export interface PreviewSharingService extends SharingService {
  emitShare(share: IncomingShare): void;
}

export function createPreviewSharingService(): PreviewSharingService {
  const shares = createBufferedEmitter<IncomingShare>();

  return {
    shareText: async (text) => alert(`A phone opens the share sheet with:\n\n${text}`),
    subscribeToIncomingShares: shares.addListener,
    emitShare: shares.emitValue,
  };
}
