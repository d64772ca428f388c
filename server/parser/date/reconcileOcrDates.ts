import type { LocalDate } from '../../../src/lib/date/localDate';
import type { Extraction } from '../Extraction';
import { findBest } from '../findBest';
import type { PrintedDate } from './interpretDateMentions';
import { isPlausible, MAX_LEAD_DAY_COUNT } from './listDateCandidates';
import { alignWithWeekday, countConfirmations, dropPastDates, isDoubtful } from './reconcileDates';

function scoreAgreement(date: PrintedDate): number {
  return (
    Number(date.isConfirmedByOtherCalendar) * 8 +
    Number(isPlausible(date)) * 4 +
    Number(date.isConfirmedByWeekday) * 2
  );
}

/** Returns true if nothing shows that the digits of `date` are misread. An old card can have a past date. */
export function isCredibleReading(date: PrintedDate): boolean {
  if (date.isConfirmedByOtherCalendar) return true;
  const fitsWeekday =
    date.weekday === null || date.isConfirmedByWeekday || alignWithWeekday(date) !== date.date;
  return (
    fitsWeekday &&
    (!date.isGuess || (date.hasYear && date.isConfirmedByWeekday)) &&
    Math.abs(date.leadDayCount) <= MAX_LEAD_DAY_COUNT
  );
}

/** OCR misreads digits plausibly, so a date is certain only if two of weekday, Hijri and Gregorian date agree. */
export function reconcileOcrDates(printedDates: PrintedDate[]): Extraction<LocalDate> | null {
  const dates = dropPastDates(printedDates);
  const best = findBest(dates, (date) => scoreAgreement(date) + Number(date.system === 'gregorian'));
  if (!best) return null;
  if (best.isConfirmedByOtherCalendar) return { value: best.date, isUncertain: best.leadDayCount < 0 };

  const hasAlternative = dates.some(
    (other) => other.date !== best.date && scoreAgreement(other) === scoreAgreement(best),
  );
  const isConfirmed = countConfirmations(best) > 0 && isPlausible(best) && !hasAlternative;
  return { value: alignWithWeekday(best), isUncertain: !isConfirmed || isDoubtful(best) };
}
