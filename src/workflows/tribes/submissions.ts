import type { ApiFailure, ApiResult } from '@/lib/api/ApiResult';
import type { Submission, VerificationTokens, VerifyCodeRequest } from '@/lib/api/schemas';
import type { EntrySubmission } from '@/services/api/ApiClient';

import type { AppContext } from '../AppContext';
import { readStatusTokens, storeStatusToken } from './statusTokens';

function mirrorSubmissions(
  { submissionsStore }: AppContext,
  phoneE164: string,
  received: readonly Submission[],
): Promise<void> {
  return submissionsStore.updateState(({ submissions, verifiedPhones }) => {
    // A response can arrive after the user has deleted all data.
    if (!verifiedPhones.includes(phoneE164)) return {};
    const others = submissions.filter(({ id }) => !received.some((submission) => submission.id === id));
    const merged = [...received.map((submission) => ({ ...submission, phoneE164 })), ...others];
    return {
      submissions: merged.sort(
        (first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt),
      ),
    };
  });
}

// The server has already acted when the local writes below run, so their failure must not hide its result.

export async function verifyPhone(
  context: AppContext,
  request: VerifyCodeRequest,
): Promise<ApiResult<VerificationTokens>> {
  const result = await context.api.verifyCode(request);
  if (result.ok)
    await storeStatusToken(context, request.phoneE164, result.data.statusToken).catch(
      context.services.logError,
    );
  return result;
}

export async function submitEntry(
  context: AppContext,
  submission: EntrySubmission,
): Promise<ApiFailure | null> {
  const result = await context.api.submitEntry(submission);
  if (!result.ok) return result.failure;
  await mirrorSubmissions(context, submission.entry.phoneE164, [result.data]).catch(
    context.services.logError,
  );
  return null;
}

/** Updates the local mirror for `onlyPhone`, or for every verified number. Returns the first failure, or null. */
export async function refreshSubmissions(
  context: AppContext,
  onlyPhone?: string,
): Promise<ApiFailure | null> {
  let failure: ApiFailure | null = null;
  for (const [phoneE164, statusToken] of await readStatusTokens(context)) {
    if (onlyPhone !== undefined && phoneE164 !== onlyPhone) continue;
    const result = await context.api.listSubmissions(statusToken);
    if (result.ok) await mirrorSubmissions(context, phoneE164, result.data);
    else failure ??= result.failure;
  }
  return failure;
}
