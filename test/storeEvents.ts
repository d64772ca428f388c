import { upsertEvents } from '@/data/eventStatements';
import type { Event } from '@/lib/event/Event';
import type { AppContext } from '@/workflows/AppContext';
import { invalidateEvents } from '@/workflows/events/eventCache';
import { reconcileNotifications } from '@/workflows/notifications/reconcileNotifications';

/** Stores `events` exactly as given, and waits until the cache and the notifications reflect them. */
export async function storeEvents(context: AppContext, events: Event[]): Promise<void> {
  await context.database.runTransaction((connection) => upsertEvents(connection, events));
  await invalidateEvents(context);
  await reconcileNotifications(context);
}
