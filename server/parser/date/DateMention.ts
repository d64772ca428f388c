import type { Match } from '../../../src/lib/capture/vocabulary/Lexicon';
import { CALENDAR_SYSTEMS, type CalendarSystem } from '../../../src/lib/date/calendarSystem';
import type { WeekdayMention } from './findWeekdayMentions';

/** One interpretation of a printed date. */
export interface DateReading {
  system: CalendarSystem;
  day: number;
  /** Null if the text gives only the day. */
  month: number | null;
  /** Two or four digits, or null if the text gives none. */
  year: number | null;
  /** With a null `month`, the least number of months after the reference date. */
  monthOffset?: number;
  hasMonthName?: boolean;
  isGuess?: boolean;
}

/** A printed date and its interpretations, most likely first. */
export type DateMention = Match<DateReading[]>;

/** What a text prints about the event's date. */
export interface DateEvidence {
  dates: DateMention[];
  weekdays: WeekdayMention[];
}

/** Returns the calendar that a four-digit `year` belongs to, or null if it is not a year. */
export function getYearSystem(year: number): CalendarSystem | null {
  if (year >= 1400 && year < 1500) return 'hijri';
  return year >= 2000 && year < 2100 ? 'gregorian' : null;
}

export function readInBothCalendars(reading: Omit<DateReading, 'system'>): DateReading[] {
  return CALENDAR_SYSTEMS.map((system) => ({ ...reading, system }));
}
