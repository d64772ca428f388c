import { buildEventTitle, type TitleFields } from '../event/buildEventTitle';
import type { Event } from '../event/Event';
import { buildSearchKey } from '../text/search';
import { type CaptureJob, isDraft } from './CaptureJob';

/** Returns the draft `id`, or the earlier draft that has the same text. */
export function findDraft(jobs: readonly CaptureJob[], id: string): CaptureJob | undefined {
  const draftId = jobs.find((job) => job.id === id)?.duplicateOfId ?? id;
  return jobs.find((job) => job.id === draftId && isDraft(job));
}

export function findNextDraftInBatch(
  jobs: readonly CaptureJob[],
  { id, batchId }: CaptureJob,
): CaptureJob | undefined {
  return jobs.find((job) => job.batchId === batchId && job.id !== id && isDraft(job));
}

/** Returns the position of a job, starting at 1, among the images that the user picked or shared together. */
export function getBatchPosition(
  jobs: readonly CaptureJob[],
  { id, batchId, source }: CaptureJob,
): { current: number; total: number } | null {
  const batch = jobs.filter((job) => job.batchId === batchId);
  if (source === 'screenshot' || batch.length < 2) return null;
  return { current: batch.findIndex((job) => job.id === id) + 1, total: batch.length };
}

/** Returns a saved event, other than the draft's own, that has the same title and date. */
export function findDuplicateEvent(
  draft: TitleFields & Pick<Event, 'id' | 'date'>,
  events: readonly Event[],
): Event | undefined {
  const getTitleKey = (fields: TitleFields): string => buildSearchKey([buildEventTitle(fields, 'ar')]);
  const titleKey = getTitleKey(draft);
  return events.find(
    (event) => event.id !== draft.id && event.date === draft.date && getTitleKey(event) === titleKey,
  );
}
