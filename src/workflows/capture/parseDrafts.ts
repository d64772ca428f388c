import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { redactSensitiveNumbers } from '@/lib/capture/redactSensitiveNumbers';
import { toLocalDate } from '@/lib/date/localDate';

import type { AppContext } from '../AppContext';
import { updateCaptureJob } from './captureJobCache';

const MAX_PARSE_RETRY_COUNT = 3;

async function requestParse(
  { api, services }: AppContext,
  draft: CaptureJob,
): Promise<Partial<CaptureJob> | null> {
  if (!(await services.network.isOnline())) return null;

  const result = await api.parseInvitation({
    rawText: redactSensitiveNumbers(draft.rawText),
    referenceDate: toLocalDate(new Date(draft.createdAt)),
    isOcrText: draft.assetId !== null,
  });
  if (result.ok) return { state: 'parsed', error: null, parsedInvitation: result.data };
  if (!(await services.network.isOnline())) return null;

  const parseFailureCount = draft.parseFailureCount + 1;
  return parseFailureCount > MAX_PARSE_RETRY_COUNT
    ? { parseFailureCount, state: 'failed', error: 'retriesExhausted' }
    : { parseFailureCount };
}

/** Sends a draft's text to the parser, unless it is already in flight. Offline, no attempt is made or counted. */
export async function parseDraft(context: AppContext, draft: CaptureJob): Promise<void> {
  const { captureStatusStore } = context;
  if (captureStatusStore.getState().parsingIds.includes(draft.id)) return;

  captureStatusStore.setState(({ parsingIds }) => ({ parsingIds: [...parsingIds, draft.id] }));
  try {
    const changes = await requestParse(context, draft);
    if (changes) await updateCaptureJob(context, draft.id, changes);
  } finally {
    captureStatusStore.setState(({ parsingIds }) => ({
      parsingIds: parsingIds.filter((id) => id !== draft.id),
    }));
  }
}

/** `new` selects the drafts without a failed attempt; `failed` selects those that still have retries left. */
export async function parseDrafts(context: AppContext, selection: 'new' | 'failed'): Promise<void> {
  if (!(await context.services.network.isOnline())) return;
  const jobs = await context.captureRepository.listVisibleJobs();
  const drafts = jobs.filter(
    ({ state, parseFailureCount }) =>
      state === 'ocr_done' && (parseFailureCount === 0 ? 'new' : 'failed') === selection,
  );
  await Promise.all(drafts.map((draft) => parseDraft(context, draft)));
}
