import type { CaptureJob } from '@/lib/capture/CaptureJob';

import type { AppContext } from '../AppContext';

export const CAPTURE_JOBS_QUERY_KEY = ['captureJobs'];

/** Reads the visible jobs into the cache that the screens show. */
export async function reloadCaptureJobs({ queryClient, captureRepository }: AppContext): Promise<void> {
  queryClient.setQueryData(CAPTURE_JOBS_QUERY_KEY, await captureRepository.listVisibleJobs());
}

export async function updateCaptureJob(
  context: AppContext,
  id: string,
  changes: Partial<CaptureJob>,
): Promise<void> {
  await context.captureRepository.updateJob(id, changes);
  await reloadCaptureJobs(context);
}
