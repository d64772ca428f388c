import type { AppContext } from './AppContext';

/** The first element of the key of every query that calls the server. */
export const REMOTE_QUERY_PREFIX = 'remote';

/** The first element of the key of every query that reads a stored response. */
export const RESPONSE_CACHE_QUERY_PREFIX = 'responseCache';

/** Repeats the requests behind the mounted screens, and marks the others as stale. */
export function invalidateRemoteQueries({ queryClient }: AppContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [REMOTE_QUERY_PREFIX] }, { cancelRefetch: false });
}
