import type { Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import { getWeekdayIndex, type LocalDate } from '../../../src/lib/date/localDate';
import { findBest } from '../findBest';
import type { DateMention } from './DateMention';
import type { WeekdayMention } from './findWeekdayMentions';
import { type DateCandidate, isPlausible, isUpcoming, listDateCandidates } from './listDateCandidates';

/** The most likely meaning of one printed date, and what the rest of the text says about it. */
export interface PrintedDate extends DateCandidate {
  /** The weekday that is printed nearest to the date. */
  weekday: WeekdayMention | null;
  isConfirmedByWeekday: boolean;
  isConfirmedByOtherCalendar: boolean;
  /** True if another meaning fits the text equally well. */
  isAmbiguous: boolean;
}

/** Invitations are seldom sent earlier than this. */
export const USUAL_LEAD_DAY_COUNT = 180;

function findNearestWeekday(weekdays: WeekdayMention[], mention: Span): WeekdayMention | null {
  // A weekday usually precedes its date, so one that follows counts as further away.
  return findBest(weekdays, ({ start, end }) =>
    end <= mention.start ? end - mention.start : 3 * (mention.end - start - 1),
  );
}

/** Each term outweighs all later terms together. */
function scoreEvidence(date: PrintedDate): number {
  const isNear = isPlausible(date) && date.leadDayCount <= USUAL_LEAD_DAY_COUNT;
  return (
    Number(date.isConfirmedByOtherCalendar) * 32 +
    Number(date.hasYear && !date.isGuess && isNear && isUpcoming(date)) * 16 +
    Number(date.isConfirmedByWeekday && (date.isGuess ? isNear : isPlausible(date))) * 8 +
    Number(!date.isGuess) * 4 +
    Number(isUpcoming(date)) * 2
  );
}

function chooseMeaning(meanings: PrintedDate[]): PrintedDate[] {
  const best = findBest(
    meanings,
    (date) => scoreEvidence(date) + Number(Math.abs(date.leadDayCount) <= USUAL_LEAD_DAY_COUNT),
  );
  if (!best) return [];
  const isAmbiguous = meanings.some(
    (other) => other.date !== best.date && scoreEvidence(other) === scoreEvidence(best),
  );
  return [{ ...best, isAmbiguous }];
}

/** Settles the calendar, year and order of each mention by the weekday and the other mentions. */
export function interpretDateMentions(
  mentions: DateMention[],
  weekdays: WeekdayMention[],
  referenceDate: LocalDate,
): PrintedDate[] {
  const candidateLists = mentions.map(({ value }) => listDateCandidates(value, referenceDate));
  return mentions.flatMap((mention, mentionIndex) => {
    const weekday = findNearestWeekday(weekdays, mention);
    const otherCandidates = candidateLists.filter((_, index) => index !== mentionIndex).flat();
    const meanings = candidateLists[mentionIndex].map((candidate) => ({
      ...candidate,
      weekday,
      isConfirmedByWeekday: getWeekdayIndex(candidate.date) === weekday?.value,
      isConfirmedByOtherCalendar: otherCandidates.some(
        ({ date, system }) => date === candidate.date && system !== candidate.system,
      ),
      isAmbiguous: false,
    }));
    return chooseMeaning(meanings);
  });
}
