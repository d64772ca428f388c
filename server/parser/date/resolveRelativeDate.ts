import { RELATIVE_DAYS } from '../../../src/lib/capture/vocabulary/calendarWords';
import {
  findPhrases,
  type Match,
  matchPhrase,
  scanTokens,
} from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import {
  addDays,
  DAYS_PER_WEEK,
  findWeekdayOnOrAfter,
  getWeekdayIndex,
  type LocalDate,
} from '../../../src/lib/date/localDate';
import { type Extraction, NO_VALUE } from '../Extraction';
import { readSmallNumber } from '../readNumber';
import { selectEventMentions } from '../selectEventMentions';
import { getKey, isWholeLine } from '../tokens';
import {
  AFTER_NEXT_PHRASES,
  DAY_COUNT_UNITS,
  DAY_COUNT_WORDS,
  DAY_EPITHETS,
  NEXT_WEEK_PHRASES,
} from '../vocabulary/scheduleWords';
import type { WeekdayMention } from './findWeekdayMentions';

const DELAY_PREPOSITIONS = ['بعد', 'عقب', 'خلال', 'in'];
const MAX_UNIT_COUNT = 60;

/** Reads بعد ثلاثة أيام or "in two weeks" as a number of days. */
function readDelay(tokens: Token[], start: number): Match<number> | null {
  if (!DELAY_PREPOSITIONS.includes(getKey(tokens, start))) return null;
  const count = readSmallNumber(tokens, start + 1);
  const unit = matchPhrase(tokens, count?.end ?? start + 1, DAY_COUNT_WORDS);
  const unitCount = count?.value ?? 1;
  return unit && unitCount <= MAX_UNIT_COUNT
    ? { start, end: unit.end, value: unitCount * DAY_COUNT_UNITS[unit.value] }
    : null;
}

/** اليوم is also the label of a weekday, a chat's date divider, and part of هذا اليوم السعيد. */
function isOtherSense(tokens: Token[], mention: Match<number>): boolean {
  if (matchPhrase(tokens, mention.end, DAY_EPITHETS)) return true;
  if (!['اليوم', 'today'].includes(getKey(tokens, mention.start))) return false;
  return isWholeLine(tokens, mention) || [':', '/', 'التاريخ'].includes(getKey(tokens, mention.end));
}

function findDayOffsets(tokens: Token[]): number[] {
  const mentions = scanTokens(
    tokens,
    (index) => matchPhrase(tokens, index, RELATIVE_DAYS) ?? readDelay(tokens, index),
  );
  return selectEventMentions(
    tokens,
    mentions.filter((mention) => !isOtherSense(tokens, mention)),
  ).map(({ value }) => value);
}

function resolveWeekday(tokens: Token[], weekday: WeekdayMention, referenceDate: LocalDate): LocalDate {
  const tomorrow = addDays(referenceDate, 1);
  if (findPhrases(tokens, NEXT_WEEK_PHRASES).length > 0) {
    return findWeekdayOnOrAfter(findWeekdayOnOrAfter(tomorrow, 0), weekday.value);
  }
  const date = findWeekdayOnOrAfter(weekday.isEve ? referenceDate : tomorrow, weekday.value);
  return matchPhrase(tokens, weekday.end, AFTER_NEXT_PHRASES) ? addDays(date, DAYS_PER_WEEK) : date;
}

/** Resolves a text without a printed date. A bare weekday is a guess, and so is a bare اليوم, which is often not a date. */
export function resolveRelativeDate(
  tokens: Token[],
  weekdays: WeekdayMention[],
  referenceDate: LocalDate,
): Extraction<LocalDate | null> {
  const dates = [...new Set(findDayOffsets(tokens))].map((offset) => addDays(referenceDate, offset)).sort();
  // A weekday alone on a line can be a chat's date divider.
  const weekday = weekdays.find((mention) => !isWholeLine(tokens, mention)) ?? weekdays[0];
  if (!weekday)
    return dates.length > 0
      ? { value: dates[dates.length - 1], isUncertain: dates.length > 1 || dates[0] === referenceDate }
      : NO_VALUE;

  const confirmedDate = dates.find((date) => getWeekdayIndex(date) === weekday.value);
  return {
    value: confirmedDate ?? resolveWeekday(tokens, weekday, referenceDate),
    isUncertain: !confirmedDate,
  };
}
