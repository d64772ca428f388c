import stringify from 'safe-stable-stringify';

import { mergePreferences } from '@/lib/sync/mergePreferences';
import type { SyncState } from '@/lib/sync/SyncState';

import type { AppContext } from '../AppContext';
import { deleteOrphanImages } from '../capture/captureImages';
import { invalidateEvents } from '../events/eventCache';
import { reconcileNotifications } from '../notifications/reconcileNotifications';

export async function readLocalState({ syncRepository, preferencesStore }: AppContext): Promise<SyncState> {
  const records = await syncRepository.readRecords();
  return { ...records, preferences: mergePreferences([preferencesStore.getState()], records.resetAt) };
}

export async function readLocalVersion({ syncRepository, preferencesStore }: AppContext): Promise<string> {
  return (await syncRepository.readRecordsVersion()) + stringify(preferencesStore.getState().updatedAt);
}

async function mergeStoredPreferences(
  { syncRepository, preferencesStore }: AppContext,
  states: readonly SyncState[],
): Promise<boolean> {
  const { resetAt } = await syncRepository.readMetadata();
  const previous = preferencesStore.getState();
  await preferencesStore.updateState((current) =>
    mergePreferences([current, ...states.map((state) => state.preferences)], resetAt),
  );
  return stringify(preferencesStore.getState()) !== stringify(previous);
}

/** Merges `states` into the phone's data, then updates the screens, reminders and images if anything changed. */
export async function mergeIntoLocalState(context: AppContext, states: readonly SyncState[]): Promise<void> {
  const hasRecordChanges = await context.syncRepository.mergeRecords(states);
  if (hasRecordChanges) {
    await invalidateEvents(context);
    await Promise.all([reconcileNotifications(context), deleteOrphanImages(context)]);
  }
  if (await mergeStoredPreferences(context, states)) await reconcileNotifications(context);
}
