import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getStoredStateQuery } from '@/workflows/loadStoredState';

import { useAppContext } from './useAppContext';

export function useStoredState(): UseQueryResult<null> {
  return useQuery(getStoredStateQuery(useAppContext()));
}
