import { createRange } from '../collection/createRange';
import { splitIntoChunks } from '../collection/splitIntoChunks';
import { type CalendarSystem, countDaysInMonth, fromDateParts, toDateParts } from './calendarSystem';
import { type DateRange, isDateInRange } from './dateRange';
import { addDays, DAYS_PER_WEEK, getWeekdayIndex, type LocalDate } from './localDate';

export interface CalendarMonth {
  system: CalendarSystem;
  year: number;
  /** 1 to 12. */
  month: number;
}

export const MONTHS_PER_YEAR = 12;

/** The most weeks that a month spans. A constant row count keeps the layout still when the month changes. */
const GRID_ROW_COUNT = 6;

export function getCalendarMonth(date: LocalDate, system: CalendarSystem): CalendarMonth {
  const { year, month } = toDateParts(date, system);
  return { system, year, month };
}

export function addMonths({ system, year, month }: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthCount;
  return {
    system,
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
  };
}

export function getMonthDateRange({ system, year, month }: CalendarMonth): DateRange {
  const minDate = fromDateParts({ year, month, day: 1 }, system);
  return { minDate, maxDate: addDays(minDate, countDaysInMonth(year, month, system) - 1) };
}

/** Returns true if at least one date of `month` is in `range`. */
export function isMonthInRange(month: CalendarMonth, range: DateRange): boolean {
  const { minDate, maxDate } = getMonthDateRange(month);
  return minDate <= range.maxDate && maxDate >= range.minDate;
}

/** Returns the month nearest to `month` that has a date in `range`. */
export function clampMonth(month: CalendarMonth, range: DateRange): CalendarMonth {
  if (isMonthInRange(month, range)) return month;
  const nearestDate = getMonthDateRange(month).minDate > range.maxDate ? range.maxDate : range.minDate;
  return getCalendarMonth(nearestDate, month.system);
}

/** Returns the month of `system` that holds `anchorDate` if `month` holds it, and otherwise the middle of `month`. */
export function convertMonth(
  month: CalendarMonth,
  system: CalendarSystem,
  anchorDate: LocalDate,
): CalendarMonth {
  const middleDate = fromDateParts({ ...month, day: 15 }, month.system);
  return getCalendarMonth(
    isDateInRange(anchorDate, getMonthDateRange(month)) ? anchorDate : middleDate,
    system,
  );
}

/** Returns six rows of seven cells, Sunday first. A cell outside `month` is null. */
export function buildMonthGrid(month: CalendarMonth): (LocalDate | null)[][] {
  const range = getMonthDateRange(month);
  const firstCellDate = addDays(range.minDate, -getWeekdayIndex(range.minDate));
  const cells = createRange(0, GRID_ROW_COUNT * DAYS_PER_WEEK - 1)
    .map((cellIndex) => addDays(firstCellDate, cellIndex))
    .map((date) => (isDateInRange(date, range) ? date : null));
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}
