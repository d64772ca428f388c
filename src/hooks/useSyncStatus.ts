import { useStore } from 'zustand';

import type { SyncStatus } from '@/workflows/sync/SyncContext';

import { useToday } from './clockHooks';
import { useIsOnline } from './networkHooks';
import { useAppContext } from './useAppContext';
import { useLocalizer } from './useLocalizer';

export type DisplayedSyncStatus = SyncStatus | 'offline' | 'deviceBackup';

function toDisplayedStatus(status: SyncStatus, isLive: boolean, isOnline: boolean): DisplayedSyncStatus {
  if (!isLive) return status === 'upToDate' || status === 'working' ? 'deviceBackup' : status;
  // iCloud accepts a write without a network and uploads it later.
  return !isOnline && (status === 'upToDate' || status === 'failed') ? 'offline' : status;
}

interface SyncDescription {
  status: DisplayedSyncStatus;
  /** A phone's own backup is never called sync. */
  featureName: string;
  summary: string;
  /** When the last sync finished, if the data is up to date. */
  time: string | null;
  explanation: string;
}

export function useSyncStatus(): SyncDescription {
  const { t, formatTimestamp } = useLocalizer();
  const { services, syncStore } = useAppContext();
  const activity = useStore(syncStore);
  const isOnline = useIsOnline();
  const today = useToday();
  const { kind } = services.cloudStorage;
  const status = toDisplayedStatus(activity.status, kind === 'live', isOnline);

  return {
    status,
    featureName: t(`sync.featureName.${kind}`),
    summary: t(`sync.status.${status}.summary`),
    time: status === 'upToDate' ? formatTimestamp(activity.finishedAt, today) : null,
    explanation: t(`sync.status.${status}.explanation`),
  };
}
