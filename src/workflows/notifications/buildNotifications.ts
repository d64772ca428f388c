import type { Localizer } from '@/i18n/createLocalizer';
import { MILLISECONDS_PER_MINUTE } from '@/lib/date/localTime';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import type { PendingReminder } from '@/lib/reminder/getPendingReminders';
import { getFireDate } from '@/lib/reminder/reminderTiming';
import { isolateText } from '@/lib/text/bidi';
import type { ScheduledNotification } from '@/services/NotificationService';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

/** The id contains the fire time, so that a change of date or time zone gives a different notification. */
export function getNotificationId({ event, fireAt }: PendingReminder): string {
  return `reminder:${event.id}:${fireAt.getTime()}`;
}

function buildReminderNotification(
  pendingReminder: PendingReminder,
  localizer: Localizer,
): ScheduledNotification {
  const { event, reminder, fireAt } = pendingReminder;
  return {
    id: getNotificationId(pendingReminder),
    title: buildEventTitle(event, localizer.locale),
    body: localizer.formatList([
      localizer.formatRelativeDay(event.date, getFireDate(reminder, event.date), event.startTime),
      event.startTime && localizer.formatTime(event.startTime),
      event.venueName && isolateText(event.venueName),
    ]),
    path: `/event/${event.id}`,
    fireAt: fireAt.getTime(),
  };
}

function buildOverflowNotification(fireAt: number, { t }: Localizer): ScheduledNotification {
  return {
    id: `overflow:${fireAt}`,
    title: t('notifications.overflow.title'),
    body: t('notifications.overflow.body'),
    path: '/',
    fireAt,
  };
}

/** Returns a notification for each of the soonest reminders and, if more wait, a request to open the app. */
export function buildNotifications(
  pendingReminders: readonly PendingReminder[],
  localizer: Localizer,
): ScheduledNotification[] {
  const notifications = pendingReminders
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map((pendingReminder) => buildReminderNotification(pendingReminder, localizer));
  if (notifications.length === pendingReminders.length) return notifications;

  const lastFireAt = notifications[notifications.length - 1].fireAt;
  return [...notifications, buildOverflowNotification(lastFireAt + MILLISECONDS_PER_MINUTE, localizer)];
}
