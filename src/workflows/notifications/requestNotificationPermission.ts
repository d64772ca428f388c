import type { AppContext } from '../AppContext';
import { reconcileNotifications } from './reconcileNotifications';

/** Shows the system prompt, then schedules the reminders that were waiting for the permission. */
export async function requestNotificationPermission(context: AppContext): Promise<void> {
  // The reconciliation at launch creates the Android channel, which must exist before the prompt.
  await context.notificationMutex.waitForUnlock();
  await context.services.notifications.requestPermission();
  await reconcileNotifications(context);
}
