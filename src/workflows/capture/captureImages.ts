import { resolveCaptureError } from '@/lib/capture/resolveCapturedText';

import type { AppContext } from '../AppContext';
import { updateCaptureJob } from './captureJobCache';

/** Copies each picked or shared image into app storage, before the system can delete its temporary file. */
export function copyPendingImages(context: AppContext): Promise<void> {
  const { imageStore, logError } = context.services;

  return context.imageCopyMutex.runExclusive(async () => {
    for (const job of await context.captureRepository.listVisibleJobs()) {
      if (job.state !== 'detected' || job.imageId !== null || job.assetId === null) continue;
      const imageId = await imageStore.saveImage(job.assetId, job.id).catch(logError);
      await updateCaptureJob(context, job.id, imageId ? { imageId } : resolveCaptureError(job, 'unreadable'));
      await imageStore.deleteTemporaryCopy(job.assetId).catch(logError);
    }
  });
}

/** Deletes the images that belong to no event or open job. A failure is logged, and the next call tries again. */
export async function deleteOrphanImages({ services, captureRepository }: AppContext): Promise<void> {
  try {
    // An owner is stored before its image, so listing the images first cannot miss the owner of a new one.
    const imageIds = await services.imageStore.listImageIds();
    const ownerIds = new Set(await captureRepository.listImageOwnerIds());
    const orphanIds = imageIds.filter((imageId) => !ownerIds.has(imageId.split('.')[0]));
    await Promise.all(orphanIds.map((imageId) => services.imageStore.deleteImage(imageId)));
  } catch (error) {
    services.logError(error);
  }
}
