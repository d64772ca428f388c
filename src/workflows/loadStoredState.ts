import type { PersistedStore } from '@/data/createPersistedStore';

import type { AppContext } from './AppContext';
import { reloadCaptureJobs } from './capture/captureJobCache';
import { loadEvents } from './events/eventCache';

export function listPersistedStores(
  context: AppContext,
): Pick<PersistedStore<object>, 'loadState' | 'resetState'>[] {
  return [
    context.preferencesStore,
    context.autoCaptureStore,
    context.tribeSelectionStore,
    context.submissionsStore,
    context.installationStore,
  ];
}

/** Loads what the screens and the other workflows need. It is safe to call again, also after a failure. */
export async function loadStoredState(context: AppContext): Promise<void> {
  const storeLoads = listPersistedStores(context).map((store) => store.loadState());
  await Promise.all([...storeLoads, loadEvents(context), reloadCaptureJobs(context)]);
}

/** Runs `loadStoredState` once. An entry point prefetches it, so that the database opens while React starts. */
export function getStoredStateQuery(context: AppContext): { queryKey: string[]; queryFn(): Promise<null> } {
  return { queryKey: ['storedState'], queryFn: () => loadStoredState(context).then(() => null) };
}
