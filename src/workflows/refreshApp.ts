import type { AppContext } from './AppContext';
import { reconcileNotifications } from './notifications/reconcileNotifications';

/** Runs at launch, on foreground and on a background wake, after `loadStoredState`. It never rejects. */
export async function refreshApp(context: AppContext): Promise<void> {
  await reconcileNotifications(context);
}
