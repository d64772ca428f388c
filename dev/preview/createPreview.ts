import { storeEvents } from '@test/storeEvents';

import { createAppContext } from '@/createAppContext';
import { toLocalDate } from '@/lib/date/localDate';
import type { Event } from '@/lib/event/Event';
import type { AppContext } from '@/workflows/AppContext';

import { buildSampleEvents } from '../samples/buildSampleEvents';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';

export interface Preview {
  context: AppContext;
  services: PreviewServices;
  storeEvents(events: Event[]): Promise<void>;
  loadSampleEvents(): Promise<void>;
  /** Returns to the state of a fresh install. */
  resetApp(): Promise<void>;
}

async function resetApp({ database }: AppContext): Promise<void> {
  await database.runTransaction(async (connection) => {
    const tables = await connection.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
      [],
    );
    for (const { name } of tables) await connection.execAsync(`DELETE FROM ${name}`);
  });
  localStorage.clear();
  location.assign('/');
}

export function createPreview(): Preview {
  const services = createPreviewServices();
  const context = createAppContext(services);

  return {
    context,
    services,
    storeEvents: (events) => storeEvents(context, events),
    loadSampleEvents: () =>
      storeEvents(
        context,
        buildSampleEvents(toLocalDate(new Date()), context.preferencesStore.getState().locale),
      ),
    resetApp: () => resetApp(context),
  };
}
