import { addDays, getWeekdayIndex, type LocalDate } from '../../../src/lib/date/localDate';
import type { Extraction } from '../Extraction';
import { findBest } from '../findBest';
import { type PrintedDate, USUAL_LEAD_DAY_COUNT } from './interpretDateMentions';
import { isUpcoming } from './listDateCandidates';

export function countConfirmations(date: PrintedDate): number {
  return Number(date.isConfirmedByWeekday) + Number(date.isConfirmedByOtherCalendar);
}

/** Drops dates that have passed, such as a post's own date, if their calendar also has an upcoming one. */
export function dropPastDates(dates: PrintedDate[]): PrintedDate[] {
  const futureSystems = dates
    .filter((date) => date.leadDayCount > 0 && isUpcoming(date))
    .map(({ system }) => system);
  return dates.filter((date) => date.leadDayCount > 0 || !futureSystems.includes(date.system));
}

/** A printed Hijri date can follow the moon's sighting, which is up to one day off Umm al-Qura. */
export function alignWithWeekday({ date, system, weekday }: PrintedDate): LocalDate {
  if (system !== 'hijri' || !weekday || weekday.isEve) return date;
  return (
    [addDays(date, 1), addDays(date, -1)].find(
      (adjacentDate) => getWeekdayIndex(adjacentDate) === weekday.value,
    ) ?? date
  );
}

export function isDoubtful(date: PrintedDate): boolean {
  if (date.isGuess || date.isAmbiguous || date.leadDayCount < 0) return true;
  if (countConfirmations(date) > 0) return false;
  return date.hasYear ? !isUpcoming(date) : date.leadDayCount > USUAL_LEAD_DAY_COUNT;
}

/** Chooses among the dates of a typed text. The Gregorian date wins, and any disagreement is flagged. */
export function reconcileDates(printedDates: PrintedDate[]): Extraction<LocalDate> | null {
  const dates = dropPastDates(printedDates);
  const best = findBest(
    dates,
    (date) =>
      Number(date.system === 'gregorian' && !date.isAmbiguous) * 4 +
      countConfirmations(date) +
      Number(date.hasYear),
  );
  if (!best) return null;

  const hasConflict =
    dates.some(({ date }) => date !== best.date) || (best.weekday !== null && !best.isConfirmedByWeekday);
  return { value: alignWithWeekday(best), isUncertain: hasConflict || isDoubtful(best) };
}
