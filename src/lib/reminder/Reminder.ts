import { type LocalTime, toMinuteOfDay } from '../date/localTime';

/** An offset from the event's date, so it moves with that date. `dayOffset` and `time` identify it. */
export interface Reminder {
  dayOffset: number;
  time: LocalTime;
  enabled: boolean;
}

export const MAX_REMINDER_COUNT = 5;
export const MIN_DAY_OFFSET = -7;

export const DEFAULT_REMINDERS: Reminder[] = [
  { dayOffset: -1, time: '19:00', enabled: true },
  { dayOffset: 0, time: '09:00', enabled: true },
];

export function getReminderKey({ dayOffset, time }: Reminder): string {
  return `${dayOffset}@${time}`;
}

export function hasDuplicateReminders(reminders: readonly Reminder[]): boolean {
  return new Set(reminders.map(getReminderKey)).size < reminders.length;
}

/** Returns `reminders` in the order in which they fire. */
export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort(
    (first, second) =>
      first.dayOffset - second.dayOffset || toMinuteOfDay(first.time) - toMinuteOfDay(second.time),
  );
}
