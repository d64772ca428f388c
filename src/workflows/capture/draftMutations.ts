import { DISMISSAL } from '@/lib/capture/CaptureJob';
import type { EventDetails } from '@/lib/event/Event';

import type { AppContext } from '../AppContext';
import { publishEventChange } from '../events/eventMutations';
import { deleteOrphanImages } from './captureImages';
import { reloadCaptureJobs, updateCaptureJob } from './captureJobCache';

export async function saveDraft(
  context: AppContext,
  { id, details }: { id: string; details: EventDetails },
): Promise<void> {
  const event = await context.captureRepository.saveDraft(id, details, new Date());
  await reloadCaptureJobs(context);
  await publishEventChange(context, id, event);
}

export async function discardDraft(context: AppContext, id: string): Promise<void> {
  await updateCaptureJob(context, id, DISMISSAL);
  await deleteOrphanImages(context);
}
