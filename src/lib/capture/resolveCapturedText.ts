import { MAX_RAW_TEXT_LENGTH } from '../event/Event';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { normalizeText } from '../text/normalizeText';
import { type CaptureError, type CaptureJob, DISMISSAL } from './CaptureJob';
import { isLikelyInvitation } from './isLikelyInvitation';

function toTextKey(text: string): string {
  return collapseWhitespace(normalizeText(text));
}

/** Returns the changes for a job that has no usable text. The user did not ask for a screenshot, so it is dropped. */
export function resolveCaptureError({ source }: CaptureJob, error: CaptureError): Partial<CaptureJob> {
  return source === 'screenshot' ? DISMISSAL : { state: 'failed', error };
}

/** Returns the changes for a job whose text is now known. */
export function resolveCapturedText(
  job: CaptureJob,
  text: string,
  drafts: readonly CaptureJob[],
): Partial<CaptureJob> {
  if (text.length > MAX_RAW_TEXT_LENGTH) return resolveCaptureError(job, 'textTooLong');
  if (job.source === 'screenshot' && !isLikelyInvitation(text)) return DISMISSAL;

  const textKey = toTextKey(text);
  if (textKey === '') return resolveCaptureError(job, 'noText');

  // Two different decorative cards can both read as the same few words, which must not merge them.
  const isComparable = job.assetId === null || isLikelyInvitation(text);
  const original = isComparable && drafts.find((draft) => toTextKey(draft.rawText) === textKey);
  return original
    ? { ...DISMISSAL, duplicateOfId: original.id }
    : { state: 'ocr_done', rawText: text.trim() };
}
