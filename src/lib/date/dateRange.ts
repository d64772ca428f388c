import { getYear, type LocalDate } from './localDate';

/** Both bounds are inclusive. */
export interface DateRange {
  minDate: LocalDate;
  maxDate: LocalDate;
}

/** Returns the dates that a user can enter: the previous year through two years ahead. */
export function getAllowedDateRange(today: LocalDate): DateRange {
  const year = getYear(today);
  return { minDate: `${year - 1}-01-01`, maxDate: `${year + 2}-12-31` };
}

export function isDateInRange(date: LocalDate, { minDate, maxDate }: DateRange): boolean {
  return minDate <= date && date <= maxDate;
}
