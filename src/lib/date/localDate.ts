/** A Gregorian date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;

function formatUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && formatUtcDate(timestamp) === text;
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the `YYYY-MM` prefix of `date`. */
export function toYearMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the first date on or after `date` whose weekday is `weekdayIndex`. */
export function findWeekdayOnOrAfter(date: LocalDate, weekdayIndex: number): LocalDate {
  return addDays(date, (weekdayIndex - getWeekdayIndex(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
