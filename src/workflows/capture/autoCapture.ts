import { buildCaptureJob } from '@/lib/capture/CaptureJob';
import { MILLISECONDS_PER_DAY } from '@/lib/date/localDate';

import type { AppContext } from '../AppContext';

/** Asks for photo access and, if it is granted, captures the screenshots taken from now on. */
export async function enableAutoCapture({
  services,
  autoCaptureStore,
  captureStatusStore,
}: AppContext): Promise<void> {
  const photoPermission = await services.photoLibrary.requestPermission();
  if (photoPermission === 'granted')
    await autoCaptureStore.updateState({ isEnabled: true, lastProcessedAssetAt: Date.now() });
  captureStatusStore.setState({ photoPermission });
}

export function disableAutoCapture({ autoCaptureStore }: AppContext): Promise<void> {
  return autoCaptureStore.updateState({ isEnabled: false });
}

/** Stores a job for each new screenshot, and only then advances the cursor. */
export async function scanScreenshots(context: AppContext): Promise<void> {
  const { services, autoCaptureStore, captureStatusStore, captureRepository } = context;
  const photoPermission = await services.photoLibrary.getPermission();
  captureStatusStore.setState({ photoPermission });
  if (!autoCaptureStore.getState().isEnabled) return;
  // Otherwise a later grant would scan the screenshots that were taken while access was revoked.
  if (photoPermission !== 'granted') return disableAutoCapture(context);

  const scanStartedAt = Date.now();
  const screenshots = await services.photoLibrary.listScreenshots(
    autoCaptureStore.getState().lastProcessedAssetAt,
  );
  if (screenshots.length === 0) return;

  const batchId = services.createUuid();
  await captureRepository.insertJobs(
    screenshots.map((screenshot) =>
      buildCaptureJob({ ...screenshot, id: services.createUuid(), batchId, source: 'screenshot' }),
    ),
  );

  // An asset with a date in the future must not move the cursor past screenshots that are yet to be taken.
  const timestamps = screenshots
    .map(({ createdAt }) => createdAt)
    .filter((createdAt) => createdAt <= scanStartedAt);
  await autoCaptureStore.updateState(({ lastProcessedAssetAt }) => ({
    lastProcessedAssetAt: Math.max(lastProcessedAssetAt, ...timestamps),
  }));
}

/** Deletes the dismissed jobs that no scan can find again. */
export function pruneCaptureJobs({ autoCaptureStore, captureRepository }: AppContext): Promise<void> {
  const { isEnabled, lastProcessedAssetAt } = autoCaptureStore.getState();
  return captureRepository.deleteDismissedJobs(
    (isEnabled ? lastProcessedAssetAt : Date.now()) - MILLISECONDS_PER_DAY,
  );
}
