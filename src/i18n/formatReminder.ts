import type { LocalDate } from '@/lib/date/localDate';
import { type Reminder, sortReminders } from '@/lib/reminder/Reminder';
import { getFireDate } from '@/lib/reminder/reminderTiming';

import type { Localizer } from './createLocalizer';

/** Returns, for example, "Day before, 7:00 PM". */
export function formatReminder(
  { dayOffset, time }: Reminder,
  { t, formatList, formatTime }: Localizer,
): string {
  return formatList([t('reminders.daysBefore', { count: Math.abs(dayOffset) }), formatTime(time)]);
}

/** Lists the enabled reminders, one on each line: by date if `eventDate` is known, and otherwise by offset. */
export function formatReminderSummary(
  reminders: readonly Reminder[],
  eventDate: LocalDate | null,
  localizer: Localizer,
): string {
  const { formatDate, formatList, formatTime } = localizer;
  const formatLine = (reminder: Reminder): string =>
    eventDate === null
      ? formatReminder(reminder, localizer)
      : formatList([formatDate(getFireDate(reminder, eventDate)), formatTime(reminder.time)]);

  return sortReminders(reminders)
    .filter((reminder) => reminder.enabled)
    .map(formatLine)
    .join('\n');
}
