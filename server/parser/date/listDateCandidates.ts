import { addMonths, getCalendarMonth } from '../../../src/lib/date/calendarMonth';
import { type CalendarSystem, countDaysInMonth, fromDateParts } from '../../../src/lib/date/calendarSystem';
import { countDaysBetween, type LocalDate } from '../../../src/lib/date/localDate';
import { type DateReading, getYearSystem } from './DateMention';

export interface DateCandidate {
  date: LocalDate;
  system: CalendarSystem;
  /** The number of days after the reference date. */
  leadDayCount: number;
  hasYear: boolean;
  isGuess: boolean;
}

const MAX_PAST_DAY_COUNT = 60;
export const MAX_LEAD_DAY_COUNT = 365;
const MAX_SHORT_YEAR_DISTANCE = 3 * MAX_LEAD_DAY_COUNT;

/** Returns true if an invitation captured on the reference date can be for `candidate`. */
export function isPlausible({ leadDayCount }: DateCandidate): boolean {
  return leadDayCount >= -MAX_PAST_DAY_COUNT && leadDayCount <= MAX_LEAD_DAY_COUNT;
}

export function isUpcoming(candidate: DateCandidate): boolean {
  return candidate.leadDayCount >= 0 && isPlausible(candidate);
}

function listMonths(reading: DateReading, referenceDate: LocalDate): { year: number; month: number }[] {
  const { system, year, month, monthOffset = 0 } = reading;
  if (month !== null && year !== null && year > 99)
    return getYearSystem(year) === system ? [{ year, month }] : [];

  const current = getCalendarMonth(referenceDate, system);
  if (month === null) return [addMonths(current, monthOffset), addMonths(current, monthOffset + 1)];
  if (year === null)
    return [current.year, current.year + 1].map((candidateYear) => ({ year: candidateYear, month }));
  return [{ year: current.year - (current.year % 100) + year, month }];
}

function resolveReading(reading: DateReading, referenceDate: LocalDate): DateCandidate[] {
  const { system, day } = reading;
  return listMonths(reading, referenceDate).flatMap(({ year, month }) => {
    // A printed Hijri month can have a 30th day that Umm al-Qura lacks.
    const isPastMonthEnd = day > countDaysInMonth(year, month, system);
    if (isPastMonthEnd && (system === 'gregorian' || day > 30)) return [];

    const date = fromDateParts({ year, month, day }, system);
    const leadDayCount = countDaysBetween(referenceDate, date);
    const candidate = {
      date,
      system,
      leadDayCount,
      hasYear: reading.year !== null,
      isGuess: isPastMonthEnd || reading.isGuess === true,
    };
    if (reading.year === null) return isPlausible(candidate) ? [candidate] : [];
    return reading.year > 99 || Math.abs(leadDayCount) <= MAX_SHORT_YEAR_DISTANCE ? [candidate] : [];
  });
}

/** Returns the real dates that `readings` can mean, in the order of `readings`. */
export function listDateCandidates(readings: DateReading[], referenceDate: LocalDate): DateCandidate[] {
  return readings.flatMap((reading) => resolveReading(reading, referenceDate));
}
