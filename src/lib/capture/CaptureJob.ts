import type { ParsedInvitation } from '../api/schemas';
import type { EventSource } from '../event/Event';

/** A job moves from `detected` through `ocr_done` to `parsed`, or stops at `failed`. Every job ends `dismissed`. */
export type CaptureState = 'detected' | 'ocr_done' | 'parsed' | 'failed' | 'dismissed';

export type CaptureError = 'noText' | 'unreadable' | 'unsupported' | 'textTooLong' | 'retriesExhausted';

/** The processing state of one captured image or text. While the user can review it, it is a draft. */
export interface CaptureJob {
  /** Also the id of the event that it becomes. */
  id: string;
  /** Equal for jobs that arrived together. */
  batchId: string;
  source: Exclude<EventSource, 'manual'>;
  /** A photo-library id for a screenshot, a file URI for another image, and null for text. */
  assetId: string | null;
  imageId: string | null;
  rawText: string;
  parsedInvitation: ParsedInvitation | null;
  state: CaptureState;
  error: CaptureError | null;
  recognitionAttemptCount: number;
  parseFailureCount: number;
  /** The draft that already had the same text. */
  duplicateOfId: string | null;
  notifiedAt: number | null;
  /** The time of capture, against which "tomorrow" in the text is resolved. */
  createdAt: number;
}

const EMPTY_CONTENT = { imageId: null, rawText: '', parsedInvitation: null, error: null };

/** A dismissed job keeps no content. Its row only prevents a second capture of the same screenshot. */
export const DISMISSAL: Partial<CaptureJob> = { ...EMPTY_CONTENT, state: 'dismissed' };

export function buildCaptureJob(
  origin: Pick<CaptureJob, 'id' | 'batchId' | 'source' | 'assetId' | 'createdAt'>,
): CaptureJob {
  return {
    ...origin,
    ...EMPTY_CONTENT,
    state: 'detected',
    recognitionAttemptCount: 0,
    parseFailureCount: 0,
    duplicateOfId: null,
    notifiedAt: null,
  };
}

/** A screenshot becomes a draft only after its text has passed the invitation filter. */
export function isDraft({ state, source }: CaptureJob): boolean {
  return state !== 'dismissed' && !(source === 'screenshot' && state === 'detected');
}
