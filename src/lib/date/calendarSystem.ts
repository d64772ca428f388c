import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  toCalendar,
} from '@internationalized/date';

import type { LocalDate } from './localDate';

export const CALENDAR_SYSTEMS = ['gregorian', 'hijri'] as const;
export type CalendarSystem = (typeof CALENDAR_SYSTEMS)[number];

/** `month` and `day` start at 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Gulf invitations use Umm al-Qura; the tabular Islamic calendars differ from it on many days of a year. */
const CALENDARS = { gregorian: new GregorianCalendar(), hijri: new IslamicUmalquraCalendar() };

export function getOtherCalendarSystem(system: CalendarSystem): CalendarSystem {
  return system === 'gregorian' ? 'hijri' : 'gregorian';
}

export function toDateParts(date: LocalDate, system: CalendarSystem): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  const converted = toCalendar(new CalendarDate(year, month, day), CALENDARS[system]);
  return { year: converted.year, month: converted.month, day: converted.day };
}

/** A `month` or `day` outside its range is clamped to the nearest valid value. */
export function fromDateParts({ year, month, day }: DateParts, system: CalendarSystem): LocalDate {
  return new CalendarDate(CALENDARS[system], year, month, day).toString();
}

export function countDaysInMonth(year: number, month: number, system: CalendarSystem): number {
  return CALENDARS[system].getDaysInMonth(new CalendarDate(CALENDARS[system], year, month, 1));
}
