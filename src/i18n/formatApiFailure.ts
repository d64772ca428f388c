import type { ApiFailure } from '@/lib/api/ApiResult';

import type { Localizer } from './createLocalizer';

const SECONDS_PER_HOUR = 3600;

/** Returns the server's own message if there is one, followed by the wait that it asks for. */
export function formatApiFailure(failure: ApiFailure, { t }: Localizer): string {
  if (failure.error === undefined) return t(`network.${failure.type}`);
  const { message, retryAfterSeconds } = failure.error;
  if (retryAfterSeconds === undefined || retryAfterSeconds > SECONDS_PER_HOUR) return message;
  return `${message}\n${t('network.retryAfter', { count: Math.max(1, Math.ceil(retryAfterSeconds / 60)) })}`;
}
