import { buildCaptureJob, type CaptureJob } from '@/lib/capture/CaptureJob';
import { resolveCapturedText } from '@/lib/capture/resolveCapturedText';
import type { IncomingShare } from '@/services/SharingService';

import type { AppContext } from '../AppContext';
import { reloadCaptureJobs } from './captureJobCache';
import { processCaptureJobs } from './processCaptureJobs';

type CaptureInput = IncomingShare & { source: 'share' | 'import' };

async function buildJobs(
  { services, captureRepository }: AppContext,
  input: CaptureInput,
): Promise<CaptureJob[]> {
  const batchId = services.createUuid();
  const buildJob = (assetId: string | null): CaptureJob =>
    buildCaptureJob({
      id: services.createUuid(),
      batchId,
      source: input.source,
      assetId,
      createdAt: Date.now(),
    });
  if ('imageUris' in input) return input.imageUris.map(buildJob);

  const job = buildJob(null);
  return [{ ...job, ...resolveCapturedText(job, input.text, await captureRepository.listVisibleJobs()) }];
}

/** Stores a draft for the text or for each image, starts processing, and returns the id of the first draft. */
export async function startCapture(context: AppContext, input: CaptureInput): Promise<string> {
  const jobs = await buildJobs(context, input);
  await context.captureRepository.insertJobs(jobs);
  await reloadCaptureJobs(context);
  processCaptureJobs(context).catch(context.services.logError);
  return jobs[0].id;
}

/** Opens the photo picker and captures the chosen images. Returns null if the user cancels. */
export async function capturePickedImages(context: AppContext): Promise<string | null> {
  const imageUris = await context.services.photoLibrary.pickImages();
  return imageUris.length === 0 ? null : startCapture(context, { source: 'import', imageUris });
}
