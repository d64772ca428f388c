import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

const IS_ONLINE_QUERY_KEY = ['isOnline'];

export function useIsOnline(): boolean {
  const { network } = useAppContext().services;
  return useQuery({ queryKey: IS_ONLINE_QUERY_KEY, queryFn: () => network.isOnline() }).data ?? true;
}

/** Keeps `useIsOnline` current, and calls `onReconnect` on each change from offline to online. Mount it once. */
export function useNetworkUpdates(onReconnect: () => void): void {
  const { services, queryClient } = useAppContext();
  const wasOnline = useIsOnline();

  const handleChange = useEffectEvent((isOnline: boolean) => {
    queryClient.setQueryData(IS_ONLINE_QUERY_KEY, isOnline);
    if (isOnline && !wasOnline) onReconnect();
  });

  useEffect(() => services.network.subscribeToChanges((isOnline) => handleChange(isOnline)), [services]);
  // A suspended app receives no network events.
  useForegroundEffect(() => void queryClient.invalidateQueries({ queryKey: IS_ONLINE_QUERY_KEY }));
}
