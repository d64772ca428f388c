import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshApp } from '@/workflows/refreshApp';

import { useAppContext } from './useAppContext';
import { useClockUpdates } from './useClock';
import { useForegroundEffect } from './useForegroundEffect';

/** Connects the app to the clock, to launch and foreground, and to notification taps. Mount it once. */
export function useAppLifecycle(): void {
  const context = useAppContext();

  useClockUpdates();
  useForegroundEffect(() => void refreshApp(context));
  useEffect(() => void refreshApp(context), [context]);
  useEffect(() => context.services.notifications.subscribeToTaps((path) => router.navigate(path)), [context]);
}
