import { isOneEditApart } from '../../../src/lib/capture/vocabulary/isOneEditApart';
import { scanTokens } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { createRange } from '../../../src/lib/collection/createRange';
import { type DateParts, toDateParts } from '../../../src/lib/date/calendarSystem';
import { addDays, DAYS_PER_WEEK, getWeekdayIndex, type LocalDate } from '../../../src/lib/date/localDate';
import { findBest } from '../findBest';
import { readDigits } from '../readNumber';
import { isClockPart } from '../time/readClock';
import { getKind, maskSpans, skipWhile } from '../tokens';
import {
  type DateEvidence,
  type DateMention,
  type DateReading,
  getYearSystem,
  readInBothCalendars,
} from './DateMention';
import { USUAL_LEAD_DAY_COUNT } from './interpretDateMentions';

const NUMERIC_DATE_KINDS = ['number', 'symbol', 'number', 'symbol', 'number'];
const MAX_MONTH_WORD_COUNT = 3;
/** A card prints its date in two calendars, at most twice. */
const MAX_DATE_COUNT = 4;
/** A printed date with this many misread digits says nothing about the real one. */
const MAX_ERROR_COUNT = 4;

/** Reads three separated numbers as a date, whatever their values. */
function readUncheckedDate(tokens: Token[], start: number): DateMention | null {
  const hasDateFormat = NUMERIC_DATE_KINDS.every((kind, offset) => getKind(tokens, start + offset) === kind);
  if (!hasDateFormat || isClockPart(tokens, start + 2)) return null;
  const [first, month, last] = [0, 2, 4].map((offset) => Number(tokens[start + offset].key));
  const value = readInBothCalendars({ day: Math.min(first, last), month, year: Math.max(first, last) });
  return { start, end: start + NUMERIC_DATE_KINDS.length, value };
}

/** Reads a day and a year between which the month's name is unreadable. */
function readDayAndYear(tokens: Token[], start: number): DateMention | null {
  if (getKind(tokens, start) !== 'number' || getKind(tokens, start + 1) !== 'word') return null;
  const year = readDigits(
    tokens,
    skipWhile(start + 1, 1, (index) => getKind(tokens, index) === 'word'),
  );
  const system = year && getYearSystem(year.value);
  if (!year || !system || year.start - start > MAX_MONTH_WORD_COUNT + 1) return null;
  return {
    start,
    end: year.end,
    value: [{ system, day: Number(tokens[start].key), month: null, year: year.value }],
  };
}

function countDigitErrors(printedValue: number | null, actualValue: number): number {
  if (printedValue === null || printedValue === actualValue) return 0;
  return isOneEditApart(String(printedValue), String(actualValue)) ? 1 : 2;
}

/** The year counts half, since the reference date leaves little doubt about it. */
function countErrors({ day, month, year }: DateReading, parts: DateParts): number {
  return (
    countDigitErrors(day, parts.day) +
    countDigitErrors(month, parts.month) +
    countDigitErrors(year, parts.year) / 2
  );
}

function scoreSimilarity(mentions: DateMention[], date: LocalDate): number {
  const parts = { gregorian: toDateParts(date, 'gregorian'), hijri: toDateParts(date, 'hijri') };
  return mentions.reduce((sum, { value: readings }) => {
    const errorCounts = readings.map((reading) =>
      reading.hasMonthName && reading.month !== parts[reading.system].month
        ? MAX_ERROR_COUNT
        : countErrors(reading, parts[reading.system]),
    );
    return sum + MAX_ERROR_COUNT - Math.min(MAX_ERROR_COUNT, ...errorCounts);
  }, 0);
}

/** Returns the upcoming date on the printed weekday that needs the fewest corrections of the printed digits. */
export function guessMisreadDate(
  tokens: Token[],
  { dates, weekdays }: DateEvidence,
  referenceDate: LocalDate,
): LocalDate | null {
  const namedDates = dates.filter(({ value }) => value[0].hasMonthName);
  const otherTokens = maskSpans(tokens, namedDates);
  const otherDates = scanTokens(
    otherTokens,
    (index) =>
      readUncheckedDate(otherTokens, index) ??
      (weekdays.length > 0 ? readDayAndYear(otherTokens, index) : null),
  );
  const mentions = [...namedDates, ...otherDates].slice(0, MAX_DATE_COUNT);
  if (mentions.length === 0) return null;

  const referenceWeekday = getWeekdayIndex(referenceDate);
  const candidates = createRange(0, USUAL_LEAD_DAY_COUNT)
    .filter(
      (dayCount) =>
        weekdays.length === 0 || (referenceWeekday + dayCount) % DAYS_PER_WEEK === weekdays[0].value,
    )
    .map((dayCount) => addDays(referenceDate, dayCount));
  const date = findBest(candidates, (candidate) => scoreSimilarity(mentions, candidate));
  return date !== null && scoreSimilarity(mentions, date) > 1 ? date : null;
}
