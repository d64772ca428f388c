import { useQuery } from '@tanstack/react-query';

import type { CachedResponse } from '@/data/ResponseCache';
import type { ApiFailure, ApiResult } from '@/lib/api/ApiResult';
import type { ApiClient } from '@/services/api/ApiClient';
import { RESPONSE_CACHE_QUERY_PREFIX } from '@/workflows/invalidateRemoteQueries';

import { useAppContext } from './useAppContext';
import { type RemoteRefresh, useRemoteRefresh } from './useRemoteRefresh';

const FRESH_DURATION_MS = 30_000;

export interface CachedRequest<Data> extends RemoteRefresh {
  /** The last successful response, from this or an earlier launch. */
  response: CachedResponse<Data> | null;
}

/** Shows the stored response of a request at once, and replaces it when the server answers. */
export function useCachedRequest<Data>(
  key: string,
  sendRequest: (api: ApiClient) => Promise<ApiResult<Data>>,
): CachedRequest<Data> {
  const { api, queryClient, responseCache, services } = useAppContext();
  const cacheQuery = {
    queryKey: [RESPONSE_CACHE_QUERY_PREFIX, key],
    queryFn: () => responseCache.readResponse<Data>(key),
  };
  const { data: response = null, isPending: isCacheLoading } = useQuery(cacheQuery);

  const refreshResponse = async (): Promise<ApiFailure | null> => {
    const result = await sendRequest(api);
    if (!result.ok) return result.failure;
    const freshResponse = { data: result.data, fetchedAt: Date.now() };
    await responseCache.writeResponse(key, freshResponse).catch(services.logError);
    queryClient.setQueryData(cacheQuery.queryKey, freshResponse);
    return null;
  };

  const refresh = useRemoteRefresh(key, refreshResponse, FRESH_DURATION_MS);
  return { ...refresh, response, failure: isCacheLoading ? null : refresh.failure };
}
