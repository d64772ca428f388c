import { addDays, type LocalDate } from '../date/localDate';
import { MINUTES_PER_DAY, toInstant, toMinuteOfDay } from '../date/localTime';
import { type EventSchedule, hasDate } from '../event/Event';
import { getEventPhase } from '../event/eventTimeRange';
import type { Reminder } from './Reminder';

export type ReminderStatus = 'disabled' | 'undated' | 'passed' | 'afterStart' | 'pending';

export function getFireDate(reminder: Reminder, eventDate: LocalDate): LocalDate {
  return addDays(eventDate, reminder.dayOffset);
}

export function getFireInstant(reminder: Reminder, eventDate: LocalDate): Date {
  return toInstant(eventDate, reminder.dayOffset * MINUTES_PER_DAY + toMinuteOfDay(reminder.time));
}

export function getReminderStatus(reminder: Reminder, schedule: EventSchedule, now: Date): ReminderStatus {
  if (!reminder.enabled) return 'disabled';
  if (!hasDate(schedule)) return 'undated';
  const fireAt = getFireInstant(reminder, schedule.date);
  if (fireAt <= now) return 'passed';
  return getEventPhase(schedule, fireAt) === 'upcoming' ? 'pending' : 'afterStart';
}
