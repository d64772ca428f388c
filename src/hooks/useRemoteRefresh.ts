import { useQuery } from '@tanstack/react-query';

import type { ApiFailure } from '@/lib/api/ApiResult';
import { REMOTE_QUERY_PREFIX } from '@/workflows/invalidateRemoteQueries';

export interface RemoteRefresh {
  /** Of the last attempt. */
  failure: ApiFailure | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/**
 * Runs `refreshData`, which copies server data into local storage and returns its failure: on mount unless it
 * succeeded within `freshDurationMs`, and after `invalidateRemoteQueries`.
 */
export function useRemoteRefresh(
  key: string,
  refreshData: () => Promise<ApiFailure | null>,
  freshDurationMs = 0,
): RemoteRefresh {
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [REMOTE_QUERY_PREFIX, key],
    queryFn: refreshData,
    staleTime: ({ state }) => (state.data === null ? freshDurationMs : 0),
  });
  return { failure: isError ? { type: 'serverError' } : (data ?? null), isFetching, refetch };
}
