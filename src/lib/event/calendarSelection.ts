import { type CalendarMonth, getMonthDateRange } from '../date/calendarMonth';
import { type DateRange, getAllowedDateRange, isDateInRange } from '../date/dateRange';
import type { LocalDate } from '../date/localDate';

/** Returns the dates that the calendar can reach: those that can be entered, and back to the earliest event. */
export function getCalendarRange(
  earliestEventDate: LocalDate | null | undefined,
  today: LocalDate,
): DateRange {
  const range = getAllowedDateRange(today);
  return earliestEventDate && earliestEventDate < range.minDate
    ? { ...range, minDate: earliestEventDate }
    : range;
}

/** Returns the date to select when `month` is shown: today, else its first date with an item, else its first. */
export function selectDefaultDate(
  month: CalendarMonth,
  sortedItems: readonly { date: LocalDate | null }[],
  today: LocalDate,
): LocalDate {
  const range = getMonthDateRange(month);
  if (isDateInRange(today, range)) return today;
  return sortedItems.find(({ date }) => date !== null && isDateInRange(date, range))?.date ?? range.minDate;
}
