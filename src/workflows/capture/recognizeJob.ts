import { type CaptureJob, DISMISSAL } from '@/lib/capture/CaptureJob';
import { resolveCapturedText, resolveCaptureError } from '@/lib/capture/resolveCapturedText';

import type { AppContext } from '../AppContext';
import { updateCaptureJob } from './captureJobCache';

/** An image that crashes the recogniser would otherwise crash every launch. */
const MAX_RECOGNITION_ATTEMPT_COUNT = 3;

async function getImageUri(
  { services }: AppContext,
  { imageId, assetId }: CaptureJob,
): Promise<string | null> {
  if (imageId !== null) return services.imageStore.getImageUri(imageId);
  return assetId === null ? null : services.photoLibrary.getAssetUri(assetId);
}

async function readImage(context: AppContext, job: CaptureJob): Promise<Partial<CaptureJob>> {
  const { services, captureRepository } = context;
  const imageUri = await getImageUri(context, job);
  if (imageUri === null) return resolveCaptureError(job, 'unreadable');

  const result = await services.textRecognizer.recognizeText(imageUri);
  if (result.status !== 'recognized') return resolveCaptureError(job, result.status);

  const changes = resolveCapturedText(job, result.text, await captureRepository.listVisibleJobs());
  if (job.source !== 'screenshot' || changes.state === 'dismissed') return changes;
  // A screenshot is copied only once it is known to be an invitation.
  return { ...changes, imageId: await services.imageStore.saveImage(imageUri, job.id) };
}

async function attemptRecognition(context: AppContext, job: CaptureJob): Promise<Partial<CaptureJob> | void> {
  if (job.source === 'screenshot' && !context.autoCaptureStore.getState().isEnabled) return DISMISSAL;
  if (job.recognitionAttemptCount >= MAX_RECOGNITION_ATTEMPT_COUNT)
    return resolveCaptureError(job, 'unreadable');

  await context.captureRepository.updateJob(job.id, {
    recognitionAttemptCount: job.recognitionAttemptCount + 1,
  });
  return readImage(context, job).catch(context.services.logError);
}

/** Makes one attempt to read the image of a `detected` job. After an unexpected error the job stays `detected`. */
export async function recognizeJob(context: AppContext, job: CaptureJob): Promise<void> {
  const changes = await attemptRecognition(context, job);
  if (changes) await updateCaptureJob(context, job.id, changes);
}
