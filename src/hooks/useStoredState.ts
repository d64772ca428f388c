import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadStoredState } from '@/workflows/loadStoredState';

import { useAppContext } from './useAppContext';

/** Runs `loadStoredState` once and returns its progress. */
export function useStoredState(): UseQueryResult<null> {
  const context = useAppContext();
  return useQuery({ queryKey: ['storedState'], queryFn: () => loadStoredState(context).then(() => null) });
}
