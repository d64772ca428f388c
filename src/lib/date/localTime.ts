import type { LocalDate } from './localDate';

/** A 24-hour time as `HH:mm`, without a time zone. String order is chronological order. */
export type LocalTime = string;

export type DayPeriod = 'am' | 'pm';

/** A time on the 12-hour clock; `hour` is 1 to 12. */
export interface ClockTime {
  hour: number;
  minute: number;
  period: DayPeriod;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const LOCAL_TIME_PATTERN = /^([01][0-9]|2[0-3]):[0-5][0-9]$/;

export function toLocalTime(hour: number, minute: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toClockTime(time: LocalTime): ClockTime {
  const [hour, minute] = time.split(':').map(Number);
  return { hour: hour % 12 || 12, minute, period: hour < 12 ? 'am' : 'pm' };
}

export function fromClockTime({ hour, minute, period }: ClockTime): LocalTime {
  return toLocalTime((hour % 12) + (period === 'pm' ? 12 : 0), minute);
}

/**
 * Returns the instant of a wall-clock time in the device's time zone. A `minuteOfDay` outside the day falls
 * on another day, and one inside a daylight-saving gap moves forward by the length of the gap.
 */
export function toInstant(date: LocalDate, minuteOfDay: number): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, minuteOfDay);
}
