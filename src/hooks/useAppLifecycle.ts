import { router } from 'expo-router';
import { useEffect } from 'react';

import type { AppContext } from '@/workflows/AppContext';
import { invalidateRemoteQueries } from '@/workflows/invalidateRemoteQueries';
import { refreshApp, refreshAppWithRetries } from '@/workflows/refreshApp';
import { subscribeToCloudChanges } from '@/workflows/sync/syncSnapshots';

import { useClockUpdates } from './clockHooks';
import { useNetworkUpdates } from './networkHooks';
import { useAppContext } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

function subscribeToPushMessages(context: AppContext): (() => void) | undefined {
  const { push, logError } = context.services;
  push?.register().catch(logError);
  return push?.onMessage(() => void invalidateRemoteQueries(context));
}

/** Connects the app to the clock, the network, launch and foreground, and notifications. Mount it once. */
export function useAppLifecycle(): void {
  const context = useAppContext();

  useClockUpdates();
  useNetworkUpdates(() => void refreshAppWithRetries(context));
  useForegroundEffect(() => void refreshApp(context));
  useEffect(() => void refreshAppWithRetries(context), [context]);
  useEffect(() => subscribeToCloudChanges(context), [context]);
  useEffect(() => subscribeToPushMessages(context), [context]);
  useEffect(() => context.services.notifications.subscribeToTaps((path) => router.navigate(path)), [context]);
}
