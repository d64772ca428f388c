import type { AppContext } from './AppContext';
import { reconcileNotifications } from './notifications/reconcileNotifications';
import { scheduleSync } from './sync/syncSnapshots';

/** Starts the effects of a change to the events or preferences. The save does not wait for them. */
export function propagateChange(context: AppContext): void {
  void reconcileNotifications(context);
  scheduleSync(context);
}
