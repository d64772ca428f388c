import { GREGORIAN_MONTHS, HIJRI_MONTHS, WEEKDAYS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { type Match, matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { CALENDAR_SYSTEMS, type CalendarSystem } from '../../../src/lib/date/calendarSystem';
import { readDigits, readNumber, readSmallNumber } from '../readNumber';
import { isClockPart, readExplicitClock } from '../time/readClock';
import { getKey, getKind, getLine, isLatinWord, matchPhraseBefore, skipWhile } from '../tokens';
import { DATE_FILLERS, DATE_LABELS, ERA_SUFFIXES } from '../vocabulary/scheduleWords';
import { type DateMention, getYearSystem } from './DateMention';

interface Month extends Match<number> {
  systems: readonly CalendarSystem[];
}

const MAX_NUMBER_LENGTH = 3;

/** Reads a month's name, or its number as in شهر عشرة. */
function readMonth(tokens: Token[], start: number): Month | null {
  if (tokens[start].kind !== 'word') return null;
  const gregorianMonth = matchPhrase(tokens, start, GREGORIAN_MONTHS);
  if (gregorianMonth) return { ...gregorianMonth, systems: ['gregorian'] };
  const hijriMonth = matchPhrase(tokens, start, HIJRI_MONTHS);
  if (hijriMonth) return { ...hijriMonth, systems: ['hijri'] };
  const number = getKey(tokens, start) === 'شهر' ? readSmallNumber(tokens, start + 1) : null;
  return number && number.value <= 12 ? { ...number, start, systems: CALENDAR_SYSTEMS } : null;
}

function isFiller(tokens: Token[], index: number): boolean {
  const kind = tokens[index]?.kind;
  if (kind !== 'word') return kind === 'symbol' || kind === 'lineBreak';
  return Boolean(matchPhrase(tokens, index, DATE_FILLERS) ?? matchPhrase(tokens, index, WEEKDAYS));
}

function skipFillers(tokens: Token[], start: number, step: 1 | -1): number {
  return skipWhile(start, step, (index) => isFiller(tokens, index));
}

export function readDay(tokens: Token[], start: number): Match<number> | null {
  const day = readNumber(tokens, start);
  if (!day || day.value < 1 || day.value > 31) return null;
  return isClockPart(tokens, start) || readExplicitClock(tokens, start) ? null : day;
}

/** A number on another line than its month is a day only if it stands alone or among date words. */
function isDayOfMonth(tokens: Token[], day: Span, month: Span): boolean {
  const line = getLine(tokens, day.start);
  if (month.start < line.end) return true;
  return (
    skipFillers(tokens, day.start - 1, -1) < line.start ||
    getKey(tokens, day.end) === 'من' ||
    [DATE_LABELS, WEEKDAYS].some((lexicon) => matchPhraseBefore<unknown>(tokens, day.start, lexicon))
  );
}

function readDayBefore(tokens: Token[], month: Span): Match<number> | null {
  const end = skipFillers(tokens, month.start - 1, -1) + 1;
  for (let start = end - MAX_NUMBER_LENGTH; start < end; start += 1) {
    const day = readDay(tokens, start);
    if (day?.end === end) return isDayOfMonth(tokens, day, month) ? day : null;
  }
  return null;
}

function readDayAfter(tokens: Token[], month: Month): Match<number> | null {
  const year = readYear(tokens, month.end, month);
  const day = readDay(tokens, skipFillers(tokens, year?.end ?? month.end, 1));
  if (!day || (getKind(tokens, day.start) === 'word' && !isLatinWord(tokens, day.start))) return null;
  // رمضان can be a name that precedes a numeric date.
  const nextNumber = getKind(tokens, day.end) === 'symbol' ? readDay(tokens, day.end + 1) : null;
  return nextNumber ? null : day;
}

function readYear(tokens: Token[], start: number, month: Month): Match<number> | null {
  const index = skipFillers(tokens, start, 1);
  // A card's layout can put the time, or a second name of the month, before the year.
  const interruption = readExplicitClock(tokens, index) ?? matchPhrase(tokens, index, GREGORIAN_MONTHS);
  const year = readDigits(tokens, interruption ? skipFillers(tokens, interruption.end, 1) : index);
  if (!year) return null;
  const era = matchPhrase(tokens, year.end, ERA_SUFFIXES);
  const isShortHijriYear = year.value > 31 && year.value < 100 && year.start === start;
  const system = isShortHijriYear ? 'hijri' : getYearSystem(year.value);
  return system && month.systems.includes(system) ? { ...year, end: era?.end ?? year.end } : null;
}

/** Prefers the number on the month's own line. */
function findDay(tokens: Token[], month: Month): Match<number> | null {
  const days = [readDayBefore(tokens, month), readDayAfter(tokens, month)].filter((day) => day !== null);
  if (days.length < 2) return days[0] ?? null;
  const line = getLine(tokens, month.start);
  return days.find(({ start }) => start >= line.start && start < line.end) ?? days[0];
}

/** Reads the date whose month name is at `monthIndex`. Its parts can be in any order and on separate lines. */
export function readNamedDate(tokens: Token[], monthIndex: number): DateMention | null {
  const month = readMonth(tokens, monthIndex);
  const day = month && findDay(tokens, month);
  if (!month || !day) return null;

  const year = readYear(tokens, month.end, month) ?? readYear(tokens, Math.max(month.end, day.end), month);
  return {
    start: Math.min(day.start, month.start),
    end: Math.max(day.end, month.end, year && year.start <= Math.max(day.end, month.end) + 1 ? year.end : 0),
    value: month.systems.map((system) => ({
      system,
      day: day.value,
      month: month.value,
      year: year?.value ?? null,
      hasMonthName: true,
    })),
  };
}
