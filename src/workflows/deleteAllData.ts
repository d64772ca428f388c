import type { AppContext } from './AppContext';
import { deleteOrphanImages } from './capture/captureImages';
import { reloadCaptureJobs } from './capture/captureJobCache';
import { invalidateEvents } from './events/eventCache';
import { REMOTE_QUERY_PREFIX, RESPONSE_CACHE_QUERY_PREFIX } from './invalidateRemoteQueries';
import { listPersistedStores } from './loadStoredState';
import { reconcileNotifications } from './notifications/reconcileNotifications';
import { syncSnapshots } from './sync/syncSnapshots';
import { deleteStatusTokens } from './tribes/statusTokens';

/**
 * Returns the app to its first launch. The reset marker is stored with the deletion, so the cloud is cleared by
 * the first sync that succeeds. After a failure it is safe to call again.
 */
export async function deleteAllData(context: AppContext): Promise<void> {
  const { services, preferencesStore, syncRepository, queryClient } = context;

  await syncRepository.resetDatabase(
    Math.max(Date.now(), ...Object.values(preferencesStore.getState().updatedAt)),
  );
  await invalidateEvents(context);
  await Promise.all([
    reloadCaptureJobs(context),
    reconcileNotifications(context),
    deleteOrphanImages(context),
    deleteStatusTokens(context),
    services.notifications.dismissAllNotifications(),
    services.sharing.deleteSharedFiles(),
  ]);
  for (const store of listPersistedStores(context)) await store.resetState();
  queryClient.removeQueries({ queryKey: [RESPONSE_CACHE_QUERY_PREFIX] });
  queryClient.removeQueries({ queryKey: [REMOTE_QUERY_PREFIX] });
  void syncSnapshots(context);
}
