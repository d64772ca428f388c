import type { AppContext } from './AppContext';
import { loadEvents } from './events/eventCache';

/** Loads what the screens and the other workflows need. It is safe to call again, also after a failure. */
export async function loadStoredState(context: AppContext): Promise<void> {
  await Promise.all([context.preferencesStore.loadState(), loadEvents(context)]);
}
