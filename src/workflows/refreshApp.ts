import type { AppContext } from './AppContext';
import { pruneCaptureJobs, scanScreenshots } from './capture/autoCapture';
import { parseDrafts } from './capture/parseDrafts';
import { processCaptureJobs } from './capture/processCaptureJobs';
import { invalidateRemoteQueries } from './invalidateRemoteQueries';
import { reconcileNotifications } from './notifications/reconcileNotifications';
import { syncSnapshots } from './sync/syncSnapshots';

async function refreshCaptures(context: AppContext): Promise<void> {
  for (const runStep of [scanScreenshots, processCaptureJobs, pruneCaptureJobs]) {
    await runStep(context).catch(context.services.logError);
  }
}

/** Runs on foreground and on a background wake, after `loadStoredState`. It never rejects. */
export async function refreshApp(context: AppContext): Promise<void> {
  await Promise.all([
    reconcileNotifications(context),
    syncSnapshots(context),
    refreshCaptures(context),
    invalidateRemoteQueries(context),
  ]);
}

/** Runs at launch and on reconnect, the two occasions that use up a draft's parse retries. It never rejects. */
export async function refreshAppWithRetries(context: AppContext): Promise<void> {
  await Promise.all([parseDrafts(context, 'failed').catch(context.services.logError), refreshApp(context)]);
}
