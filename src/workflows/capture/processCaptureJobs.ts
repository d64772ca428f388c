import { createLocalizer } from '@/i18n/createLocalizer';

import type { AppContext } from '../AppContext';
import { copyPendingImages, deleteOrphanImages } from './captureImages';
import { parseDrafts } from './parseDrafts';
import { recognizeJob } from './recognizeJob';

async function notifyOfScreenshotDrafts({
  services,
  captureRepository,
  preferencesStore,
}: AppContext): Promise<void> {
  for (const { id, source, notifiedAt } of await captureRepository.listVisibleJobs()) {
    if (source !== 'screenshot' || notifiedAt !== null) continue;
    const { t } = createLocalizer(preferencesStore.getState());
    const content = {
      id: `capture:${id}`,
      title: t('common.appName'),
      body: t('notifications.captured'),
      path: `/review/${id}`,
    };
    // Home shows the draft even if the notification cannot be presented.
    await services.notifications.presentNotification(content).catch(services.logError);
    await captureRepository.updateJob(id, { notifiedAt: Date.now() });
  }
}

/** Runs the remaining steps of every stored job. Each step stores its result, so this also resumes after a kill. */
export async function processCaptureJobs(context: AppContext): Promise<void> {
  const parseRequests: Promise<void>[] = [];
  // A slow server must not delay the next image, so the requests are awaited only at the end.
  const startParsing = (): void =>
    void parseRequests.push(parseDrafts(context, 'new').catch(context.services.logError));

  startParsing();
  await copyPendingImages(context);
  await context.recognitionMutex.runExclusive(async () => {
    const attemptedIds: string[] = [];
    for (;;) {
      await notifyOfScreenshotDrafts(context);
      const job = await context.captureRepository.findNextDetectedJob(attemptedIds);
      if (!job) return;
      attemptedIds.push(job.id);
      await recognizeJob(context, job);
      startParsing();
    }
  });
  await Promise.all([...parseRequests, deleteOrphanImages(context)]);
}
