import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { IncomingShare } from '@/services/SharingService';
import { capturePickedImages, startCapture } from '@/workflows/capture/startCapture';

import { useAppContext } from './useAppContext';

/** Opens Review for each incoming share, and returns the function that does so for picked photos. Mount it once. */
export function useCaptureLauncher(onError: () => void): () => void {
  const context = useAppContext();

  const openReview = (draftIdResult: Promise<string | null>): void => {
    draftIdResult
      .then((draftId) => draftId !== null && router.push(`/review/${draftId}`))
      .catch((error) => {
        context.services.logError(error);
        onError();
      });
  };

  const handleShare = useEffectEvent((share: IncomingShare) =>
    openReview(startCapture(context, { ...share, source: 'share' })),
  );
  useEffect(
    () => context.services.sharing.subscribeToIncomingShares((share) => handleShare(share)),
    [context],
  );

  return () => openReview(capturePickedImages(context));
}
