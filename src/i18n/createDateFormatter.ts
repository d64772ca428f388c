import type { TFunction } from 'i18next';

import { type CalendarMonth, getCalendarMonth, getMonthDateRange } from '@/lib/date/calendarMonth';
import { type CalendarSystem, getOtherCalendarSystem, toDateParts } from '@/lib/date/calendarSystem';
import { countDaysBetween, getWeekdayIndex, type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { type LocalTime, toClockTime, toLocalTime } from '@/lib/date/localTime';
import type { Locale } from '@/lib/settings/Preferences';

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

export function createDateFormatter(t: TFunction, locale: Locale): DateFormatter {
  const names = CALENDAR_NAMES[locale];

  const getDateValues = (date: LocalDate, system: CalendarSystem): Record<string, string | number> => {
    const { year, month, day } = toDateParts(date, system);
    return { year, day, month: names.months[system][month - 1], weekday: formatter.formatWeekday(date) };
  };

  const formatter: DateFormatter = {
    formatWeekday: (date) => names.weekdays[getWeekdayIndex(date)],
    formatShortWeekday: (weekdayIndex) => names.shortWeekdays[weekdayIndex],
    formatMonthName: ({ system, month }) => names.months[system][month - 1],
    formatMonth: (month) => t('date.month', { month: formatter.formatMonthName(month), year: month.year }),
    formatDayAndMonth: (date, system) => t('date.dayAndMonth', getDateValues(date, system)),
    formatDate: (date) => t('date.date', getDateValues(date, 'gregorian')),
    formatFullDate: (date) => t('date.fullDate', getDateValues(date, 'gregorian')),
    formatHijriDate: (date) => t('date.hijriDate', getDateValues(date, 'hijri')),
    formatDualDate: (date) =>
      t('date.dualDate', {
        gregorian: formatter.formatDate(date),
        hijri: formatter.formatDayAndMonth(date, 'hijri'),
      }),

    formatTime(time) {
      const { hour, minute, period } = toClockTime(time);
      return t('date.time', {
        hour,
        minute: String(minute).padStart(2, '0'),
        period: t(`date.period.${period}`),
      });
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
