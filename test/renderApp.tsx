import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { createAppContext } from '@/createAppContext';
import { upsertEvents } from '@/data/eventStatements';
import type { Event } from '@/lib/event/Event';
import type { Preferences } from '@/lib/settings/Preferences';

import { createTestServices, type TestServices } from './createTestServices';
import { TEST_NOW } from './testTime';
import { flushUpdates } from './userActions';

export interface RenderAppOptions {
  /** Pass the services of an earlier render to restart the app on the same phone. */
  services?: TestServices;
  events?: Event[];
  preferences?: Partial<Preferences>;
  initialUrl?: string;
  now?: Date;
  /** Default: true. */
  skipOnboarding?: boolean;
}

async function storeInitialState(
  services: TestServices,
  { events, preferences, skipOnboarding = true }: RenderAppOptions,
) {
  const { database, preferencesStore, installationStore } = createAppContext(services);
  if (skipOnboarding) await installationStore.updateState({ isOnboarded: true });
  if (events) await database.runTransaction((connection) => upsertEvents(connection, events));
  if (preferences) await preferencesStore.updateState(preferences);
}

/** Launches the whole app, with its real routes and SQL, over fake services and fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = options.services ?? (await createTestServices());
  await storeInitialState(services, options);
  jest.useFakeTimers({ now: options.now ?? TEST_NOW });
  const context = { ...createAppContext(services), services };

  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders context={context}>{children}</AppProviders>
  );
  const view = renderRouter('./src/app', { wrapper, initialUrl: options.initialUrl });
  await flushUpdates();

  return { services, context, getPathname: view.getPathname, unmount: view.unmount };
}
