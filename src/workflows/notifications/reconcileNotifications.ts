import { createLocalizer, type Localizer } from '@/i18n/createLocalizer';
import { MILLISECONDS_PER_MINUTE } from '@/lib/date/localTime';
import { getPendingReminders } from '@/lib/reminder/getPendingReminders';
import type { ScheduledNotification } from '@/services/NotificationService';

import type { AppContext } from '../AppContext';
import { loadEvents } from '../events/eventCache';
import { buildNotifications, getNotificationId } from './buildNotifications';

/** Without the exact-alarm permission Android delivers up to an hour late; cancelling earlier loses the reminder. */
const MAX_DELIVERY_DELAY_MS = 60 * MILLISECONDS_PER_MINUTE;

function hasSameContent(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}

async function updateScheduledNotifications(context: AppContext, localizer: Localizer): Promise<void> {
  const { notifications } = context.services;
  const { permission, isScheduleVerified } = context.notificationStatusStore.getState();
  const scheduled = await notifications.listScheduledNotifications();
  const events = await loadEvents(context);

  const now = new Date();
  const reminders = getPendingReminders(events, new Date(now.getTime() - MAX_DELIVERY_DELAY_MS));
  const expected = buildNotifications(
    reminders.filter(({ fireAt }) => fireAt > now),
    localizer,
  );
  const overdueIds = reminders.filter(({ fireAt }) => fireAt <= now).map(getNotificationId);
  const retainedIds = new Set([...expected.map(({ id }) => id), ...overdueIds]);

  for (const { id } of scheduled) {
    if (!retainedIds.has(id)) await notifications.cancelNotification(id);
  }
  if (permission !== 'granted') return;

  // After a force-stop Android still lists alarms that are gone, so a new process does not trust the list.
  const verified = isScheduleVerified ? scheduled : [];
  const missing = expected.filter(
    (notification) => !verified.some((other) => hasSameContent(notification, other)),
  );
  const results = await Promise.allSettled(
    missing.map((notification) => notifications.scheduleNotification(notification)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  context.notificationStatusStore.setState({ isScheduleVerified: true });
}

/**
 * Makes the system's pending notifications equal to the set computed from the stored events. Calls run one at a
 * time and never reject: a failure is recorded in `notificationStatusStore`, which the screens show.
 */
export function reconcileNotifications(context: AppContext): Promise<void> {
  const { services, notificationStatusStore, notificationMutex, preferencesStore } = context;

  return notificationMutex.runExclusive(async () => {
    try {
      const localizer = createLocalizer(preferencesStore.getState());
      await services.notifications.configureChannel(localizer.t('notifications.channelName'));
      notificationStatusStore.setState({ permission: await services.notifications.getPermission() });
      await updateScheduledNotifications(context, localizer);
      notificationStatusStore.setState({ hasSchedulingError: false });
    } catch (error) {
      services.logError(error);
      notificationStatusStore.setState({ hasSchedulingError: true });
    }
  });
}
