import { MINUTES_PER_DAY, toInstant, toMinuteOfDay } from '../date/localTime';
import type { Dated, EventSchedule } from './Event';

const DEFAULT_DURATION_MINUTES = 3 * 60;

/** A half-open range, in minutes after the midnight that starts the event's date. */
export interface MinuteRange {
  start: number;
  end: number;
}

/** An event without a start time occupies its whole date. */
export function getMinuteRange({ startTime, endTime }: EventSchedule): MinuteRange {
  if (startTime === null) return { start: 0, end: MINUTES_PER_DAY };
  const start = toMinuteOfDay(startTime);
  if (endTime === null) return { start, end: start + DEFAULT_DURATION_MINUTES };
  const end = toMinuteOfDay(endTime);
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

export function getStartInstant(schedule: Dated<EventSchedule>): Date {
  return toInstant(schedule.date, getMinuteRange(schedule).start);
}

function getEndInstant(schedule: Dated<EventSchedule>): Date {
  return toInstant(schedule.date, getMinuteRange(schedule).end);
}

export type EventPhase = 'upcoming' | 'ongoing' | 'ended';

/** An event without a start time is upcoming until its date ends. */
export function getEventPhase(schedule: Dated<EventSchedule>, now: Date): EventPhase {
  if (now >= getEndInstant(schedule)) return 'ended';
  return schedule.startTime !== null && now > getStartInstant(schedule) ? 'ongoing' : 'upcoming';
}
