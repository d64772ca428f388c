import { type LocalTime, MINUTES_PER_DAY, toLocalTime } from '../../../src/lib/date/localTime';
import type { TimeMention } from './findTimeMentions';
import type { Clock, DayPart } from './readClock';

const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

/** Each part of the day covers the twelve hours from this one: 1 ليلاً is 01:00, and 11 ظهراً is 11:00. */
const FIRST_HOURS: Record<DayPart, number> = { morning: 0, noon: 9, evening: 12, night: 17 };

/** Returns the first minute at or after `minuteOfDay` at which a 12-hour dial shows `clock`. */
function findNextOccurrence({ hour, minute }: Clock, minuteOfDay: number): number {
  const wait = (hour * 60 + minute - minuteOfDay + 2 * MINUTES_PER_DAY) % MINUTES_PER_HALF_DAY;
  return (minuteOfDay + wait) % MINUTES_PER_DAY;
}

function is24HourClock({ hour }: Clock): boolean {
  return hour === 0 || hour > 12;
}

/** Returns true if `clock` alone says which half of the day it is in. */
export function isUnambiguous(clock: Clock): boolean {
  return clock.dayPart !== null || is24HourClock(clock);
}

function toMinute(clock: Clock, defaultDayPart: DayPart): number {
  if (is24HourClock(clock)) return (clock.hour * 60 + clock.minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return findNextOccurrence(clock, FIRST_HOURS[clock.dayPart ?? defaultDayPart] * 60);
}

/** At the end of a range, 12 مساءً usually means midnight. */
function isReliableEnd(clock: Clock): boolean {
  return isUnambiguous(clock) && !(clock.hour === 12 && clock.dayPart === 'evening');
}

/** Returns the minute of the day at which `mention` starts. In "1-4pm" the end settles the start. */
export function resolveStartMinute({ clock, endClock }: TimeMention, defaultDayPart: DayPart): number {
  if (isUnambiguous(clock) || !endClock || !isReliableEnd(endClock)) return toMinute(clock, defaultDayPart);
  return findNextOccurrence(clock, toMinute(endClock, defaultDayPart) + MINUTES_PER_HALF_DAY);
}

export function resolveEndMinute(endClock: Clock, startMinute: number): number {
  return isReliableEnd(endClock)
    ? toMinute(endClock, 'evening')
    : findNextOccurrence(endClock, startMinute + 1);
}

export function formatMinute(minuteOfDay: number): LocalTime {
  return toLocalTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}
