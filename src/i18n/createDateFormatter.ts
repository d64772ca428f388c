import type { TFunction } from 'i18next';

import { type CalendarMonth, getCalendarMonth, getMonthDateRange } from '@/lib/date/calendarMonth';
import { type CalendarSystem, getOtherCalendarSystem, toDateParts } from '@/lib/date/calendarSystem';
import {
  countDaysBetween,
  getWeekdayIndex,
  getYear,
  type LocalDate,
  toLocalDate,
} from '@/lib/date/localDate';
import { type LocalTime, toClockTime, toLocalTime } from '@/lib/date/localTime';
import type { Locale } from '@/lib/settings/Preferences';
import { formatDigits, type NumeralStyle } from '@/lib/text/digits';

import { CALENDAR_NAMES } from './calendarNames';

const EVENING_START_TIME = '17:00';

/** The examples are in English. */
export interface DateFormatter {
  /** "8:00 PM" */
  formatTime(time: LocalTime): string;
  /** "Thursday" */
  formatWeekday(date: LocalDate): string;
  /** "Thu" */
  formatShortWeekday(weekdayIndex: number): string;
  /** "January" */
  formatMonthName(month: CalendarMonth): string;
  /** "January 2027" */
  formatMonth(month: CalendarMonth): string;
  /** The months of the other calendar that `month` spans: "Rajab – Shaban 1448" */
  formatSpannedMonths(month: CalendarMonth): string;
  /** "14 January" or "6 Shaban" */
  formatDayAndMonth(date: LocalDate, system: CalendarSystem): string;
  /** "Thursday 14 January" */
  formatDate(date: LocalDate): string;
  /** "Thursday 14 January 2027" */
  formatFullDate(date: LocalDate): string;
  /** "6 Shaban 1448 AH" */
  formatHijriDate(date: LocalDate): string;
  /** "Thursday 14 January, 6 Shaban" */
  formatDualDate(date: LocalDate): string;
  /** "4:10 PM today" */
  formatTimestamp(timestamp: number, today: LocalDate): string;
  /** "Tonight", "Tomorrow", "In 2 days", "3 days ago" */
  formatRelativeDay(date: LocalDate, today: LocalDate, startTime?: LocalTime | null): string;
}

/** Both languages order a date alike. Templates are used because a month grid formats dozens of dates at once. */
export function createDateFormatter(t: TFunction, locale: Locale, numerals: NumeralStyle): DateFormatter {
  const names = CALENDAR_NAMES[locale];
  const listSeparator = t('common.listSeparator');

  const formatter: DateFormatter = {
    formatWeekday: (date) => names.weekdays[getWeekdayIndex(date)],
    formatShortWeekday: (weekdayIndex) => names.shortWeekdays[weekdayIndex],
    formatMonthName: ({ system, month }) => names.months[system][month - 1],
    formatMonth: (month) => `${formatter.formatMonthName(month)} ${formatDigits(month.year, numerals)}`,
    formatDate: (date) =>
      `${formatter.formatWeekday(date)} ${formatter.formatDayAndMonth(date, 'gregorian')}`,
    formatFullDate: (date) => `${formatter.formatDate(date)} ${formatDigits(getYear(date), numerals)}`,
    formatDualDate: (date) =>
      formatter.formatDate(date) + listSeparator + formatter.formatDayAndMonth(date, 'hijri'),
    formatHijriDate: (date) =>
      t('date.hijriDate', {
        dayAndMonth: formatter.formatDayAndMonth(date, 'hijri'),
        year: toDateParts(date, 'hijri').year,
      }),

    formatDayAndMonth(date, system) {
      const { month, day } = toDateParts(date, system);
      return `${formatDigits(day, numerals)} ${names.months[system][month - 1]}`;
    },

    formatTime(time) {
      const { hour, minute, period } = toClockTime(time);
      return formatDigits(
        `${hour}:${String(minute).padStart(2, '0')}\u00A0${names.periods[period]}`,
        numerals,
      );
    },

    formatSpannedMonths(month) {
      const { minDate, maxDate } = getMonthDateRange(month);
      const system = getOtherCalendarSystem(month.system);
      const [first, last] = [getCalendarMonth(minDate, system), getCalendarMonth(maxDate, system)];
      if (first.month === last.month) return formatter.formatMonth(last);
      const firstLabel =
        first.year === last.year ? formatter.formatMonthName(first) : formatter.formatMonth(first);
      return t('date.range', { start: firstLabel, end: formatter.formatMonth(last) });
    },

    formatTimestamp(timestamp, today) {
      const instant = new Date(timestamp);
      const day = formatter.formatRelativeDay(toLocalDate(instant), today).toLowerCase();
      return t('date.timestamp', {
        day,
        time: formatter.formatTime(toLocalTime(instant.getHours(), instant.getMinutes())),
      });
    },

    formatRelativeDay(date, today, startTime) {
      const dayCount = countDaysBetween(today, date);
      if (dayCount > 0) return t('date.daysAhead', { count: dayCount });
      if (dayCount < 0) return t('date.daysAgo', { count: -dayCount });
      return startTime && startTime >= EVENING_START_TIME ? t('date.tonight') : t('date.today');
    },
  };
  return formatter;
}
