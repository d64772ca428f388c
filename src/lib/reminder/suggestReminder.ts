import { countDaysBetween, toLocalDate } from '../date/localDate';
import { MILLISECONDS_PER_MINUTE, toLocalTime } from '../date/localTime';
import { type EventSchedule, hasDate } from '../event/Event';
import { getStartInstant } from '../event/eventTimeRange';
import {
  DEFAULT_REMINDERS,
  getReminderKey,
  hasDuplicateReminders,
  MAX_REMINDER_COUNT,
  type Reminder,
  sortReminders,
} from './Reminder';
import { getReminderStatus } from './reminderTiming';

const NEW_REMINDER_CANDIDATES: Reminder[] = [
  ...DEFAULT_REMINDERS,
  { dayOffset: -3, time: '17:00', enabled: true },
  { dayOffset: 0, time: '17:00', enabled: true },
  { dayOffset: -7, time: '17:00', enabled: true },
];

const LEAD_TIMES_MINUTES = [120, 60, 30, 15, 5];

/** Most occasions are in the evening, so this stands for the start of an event without a time. */
const ASSUMED_START_TIME = '20:00';

/** Returns the initial value for a reminder that the user adds to `reminders`. */
export function suggestNewReminder(reminders: readonly Reminder[]): Reminder {
  const isUnused = (candidate: Reminder): boolean => !hasDuplicateReminders([...reminders, candidate]);
  return NEW_REMINDER_CANDIDATES.find(isUnused) ?? NEW_REMINDER_CANDIDATES[0];
}

/** Returns `reminders` with `fallback`. It replaces an equal reminder or, if the list is full, the earliest one. */
export function addFallbackReminder(reminders: readonly Reminder[], fallback: Reminder): Reminder[] {
  const otherReminders = sortReminders(reminders).filter(
    (reminder) => getReminderKey(reminder) !== getReminderKey(fallback),
  );
  return sortReminders([...otherReminders.slice(1 - MAX_REMINDER_COUNT), fallback]);
}

/** Returns a reminder shortly before the start if the event's own have passed and there is still time. */
export function suggestFallbackReminder(
  reminders: readonly Reminder[],
  schedule: EventSchedule,
  now: Date,
): Reminder | null {
  const statuses = reminders.map((reminder) => getReminderStatus(reminder, schedule, now));
  if (!hasDate(schedule) || !statuses.includes('passed') || statuses.includes('pending')) return null;

  const start = getStartInstant({ ...schedule, startTime: schedule.startTime ?? ASSUMED_START_TIME });
  const fireAt = LEAD_TIMES_MINUTES.map(
    (minutes) => new Date(start.getTime() - minutes * MILLISECONDS_PER_MINUTE),
  ).find((candidate) => candidate > now);
  if (!fireAt) return null;

  return {
    dayOffset: countDaysBetween(schedule.date, toLocalDate(fireAt)),
    time: toLocalTime(fireAt.getHours(), fireAt.getMinutes()),
    enabled: true,
  };
}
