import type { ApiError } from '@/lib/api/schemas';

import type { Localizer } from './createLocalizer';

interface Failure {
  type: 'offline' | 'timeout' | 'refused' | 'serverError';
  error?: ApiError;
}

const SECONDS_PER_HOUR = 3600;

/** Returns the server's own message if there is one, followed by the wait that it asks for. */
export function formatApiFailure({ type, error }: Failure, { t }: Localizer): string {
  if (!error) return t(`network.${type === 'refused' ? 'serverError' : type}`);
  const { message, retryAfterSeconds } = error;
  if (retryAfterSeconds === undefined || retryAfterSeconds > SECONDS_PER_HOUR) return message;
  return `${message} ${t('network.retryAfter', { count: Math.max(1, Math.ceil(retryAfterSeconds / 60)) })}`;
}
