import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';

import type { Services } from '@/services/Services';
import type { AppContext } from '@/workflows/AppContext';
import { getStoredStateQuery, loadStoredState } from '@/workflows/loadStoredState';
import { refreshApp } from '@/workflows/refreshApp';

import { AppRoot } from './AppRoot';
import { createAppContext } from './createAppContext';

const BACKGROUND_TASK_NAME = 'refresh-app';
/** The shortest interval that the systems allow. They usually wait longer. */
const BACKGROUND_INTERVAL_MINUTES = 15;

async function runBackgroundTask(context: AppContext): Promise<BackgroundTaskResult> {
  try {
    await loadStoredState(context);
    await refreshApp(context);
    return BackgroundTaskResult.Success;
  } catch (error) {
    context.services.logError(error);
    return BackgroundTaskResult.Failed;
  }
}

/** Starts the app on a phone. Call it at module scope: a background wake loads the bundle but renders nothing. */
export function startApp(services: Services): void {
  const context = createAppContext(services);
  void context.queryClient.prefetchQuery(getStoredStateQuery(context));

  defineTask(BACKGROUND_TASK_NAME, () => runBackgroundTask(context));
  registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES }).catch(
    services.logError,
  );
  preventAutoHideAsync().catch(services.logError);
  registerRootComponent(() => <AppRoot context={context} />);
}
