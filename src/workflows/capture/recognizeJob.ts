import { type CaptureJob, DISMISSAL } from '@/lib/capture/CaptureJob';
import { resolveCapturedText, resolveCaptureError } from '@/lib/capture/resolveCapturedText';
import { MILLISECONDS_PER_DAY } from '@/lib/date/localDate';

import type { AppContext } from '../AppContext';
import { updateCaptureJob } from './captureJobCache';

/** Counts attempts that never returned. An image that crashes the recogniser would otherwise crash every launch. */
const MAX_RECOGNITION_ATTEMPT_COUNT = 3;

/** How long a screenshot that fails to load, for example while it is only in iCloud, is tried again. */
const MAX_RETRY_AGE_MS = 30 * MILLISECONDS_PER_DAY;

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

  // A screenshot is copied only once it is known to be an invitation. Its draft is kept even without the copy.
  const imageId = await services.imageStore.saveImage(imageUri, job.id).catch(services.logError);
  return { ...changes, imageId: imageId ?? null };
}

async function attemptRecognition(context: AppContext, job: CaptureJob): Promise<Partial<CaptureJob>> {
  const { source, recognitionAttemptCount, createdAt } = job;
  if (source === 'screenshot' && !context.autoCaptureStore.getState().isEnabled) return DISMISSAL;
  if (recognitionAttemptCount >= MAX_RECOGNITION_ATTEMPT_COUNT) return resolveCaptureError(job, 'unreadable');

  await context.captureRepository.updateJob(job.id, { recognitionAttemptCount: recognitionAttemptCount + 1 });
  try {
    return await readImage(context, job);
  } catch (error) {
    context.services.logError(error);
    const canRetryLater = source === 'screenshot' && Date.now() - createdAt < MAX_RETRY_AGE_MS;
    return canRetryLater ? { recognitionAttemptCount } : resolveCaptureError(job, 'unreadable');
  }
}

/** Makes one attempt to read the image of a `detected` job. A screenshot that failed to load stays `detected`. */
export async function recognizeJob(context: AppContext, job: CaptureJob): Promise<void> {
  await updateCaptureJob(context, job.id, await attemptRecognition(context, job));
}
