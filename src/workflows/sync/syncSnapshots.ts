import { CloudQuotaError } from '@/services/CloudStorage';

import type { AppContext } from '../AppContext';
import { exchangeSnapshots } from './exchangeSnapshots';
import type { SyncStatus } from './SyncContext';

/** Long enough for a screen transition to end and for a burst of edits to become one write. */
const SYNC_DELAY_MS = 1500;

async function runSync(context: AppContext): Promise<SyncStatus> {
  try {
    if (!(await context.services.cloudStorage.isAvailable())) return 'unavailable';
    const errors = await exchangeSnapshots(context);
    if (errors.includes('newerFormat')) return 'updateRequired';
    return errors.length > 0 ? 'corruptSnapshot' : 'upToDate';
  } catch (error) {
    context.services.logError(error);
    return error instanceof CloudQuotaError ? 'quotaExceeded' : 'failed';
  }
}

/** Calls run one at a time and never reject: the result is recorded in `syncStore`, which Settings shows. */
export function syncSnapshots(context: AppContext): Promise<void> {
  return context.syncMutex.runExclusive(async () => {
    context.syncStore.setState({ status: 'working' });
    context.syncStore.setState({ status: await runSync(context), finishedAt: Date.now() });
  });
}

export function scheduleSync(context: AppContext): void {
  clearTimeout(context.syncStore.getState().debounceTimer);
  context.syncStore.setState({ debounceTimer: setTimeout(() => void syncSnapshots(context), SYNC_DELAY_MS) });
}

/** Returns the function that unsubscribes, if this cloud reports changes. */
export function subscribeToCloudChanges(context: AppContext): (() => void) | undefined {
  return context.services.cloudStorage.subscribeToChanges?.((change) => {
    if (change === 'quotaExceeded')
      context.syncStore.setState({ status: 'quotaExceeded', isWriteRefused: true });
    else void syncSnapshots(context);
  });
}
