import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshApp, refreshAppWithRetries } from '@/workflows/refreshApp';

import { useAppContext } from './useAppContext';
import { useClockUpdates } from './useClock';
import { useForegroundEffect } from './useForegroundEffect';
import { useNetworkUpdates } from './useNetworkStatus';

/** Connects the app to the clock, the network, launch and foreground, and notification taps. Mount it once. */
export function useAppLifecycle(): void {
  const context = useAppContext();

  useClockUpdates();
  useNetworkUpdates(() => void refreshAppWithRetries(context));
  useForegroundEffect(() => void refreshApp(context));
  useEffect(() => void refreshAppWithRetries(context), [context]);
  useEffect(() => context.services.notifications.subscribeToTaps((path) => router.navigate(path)), [context]);
}
