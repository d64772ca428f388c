import { DAY_PARTS, HOUR_MARKERS, WEEKDAYS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { type Match, matchPhrase } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { readDigits } from '../readNumber';
import { isClockPart } from '../time/readClock';
import { matchPhraseBefore, skipSymbols } from '../tokens';
import { DATE_LABELS, ERA_SUFFIXES } from '../vocabulary/scheduleWords';
import { type DateMention, type DateReading, getYearSystem, readInBothCalendars } from './DateMention';

interface DatePart extends Match<number> {
  /** The symbol or line break before the number; empty for a space. */
  separator: string;
}

const SLASHES = ['/', '\\', '؍'];

function readNextPart(tokens: Token[], index: number): DatePart | null {
  const kind = tokens[index]?.kind;
  const separator = kind === 'symbol' || kind === 'lineBreak' ? tokens[index].key : '';
  const digits = readDigits(tokens, separator === '' ? index : index + 1);
  return digits && !isClockPart(tokens, digits.start) ? { ...digits, separator } : null;
}

function isInRange({ day, month }: DateReading): boolean {
  return day >= 1 && day <= 31 && month !== null && month >= 1 && month <= 12;
}

function listFullReadings(first: number, second: DatePart, third: DatePart): DateReading[] {
  const isYearFirst = getYearSystem(first) !== null;
  const [year, day] = isYearFirst ? [first, third.value] : [third.value, first];
  const month = second.value;
  const system = getYearSystem(year);
  if (system) {
    const monthFirstReading = { system, year, month: day, day: month, isGuess: true };
    return [{ system, year, month, day }, monthFirstReading];
  }
  if (second.separator !== third.separator || second.separator.trim() === '' || Math.max(day, year) > 99)
    return [];
  return [
    ...readInBothCalendars({ year, month, day }),
    ...readInBothCalendars({ year: day, month, day: year }),
  ];
}

/** 4/2 is a date; 4-2 and 4.2 are one only after a weekday or a label, since they can be times. */
function isYearlessDate(tokens: Token[], start: number, second: DatePart): boolean {
  if (![...SLASHES, '-', '.'].includes(second.separator)) return false;
  const labelEnd = skipSymbols(tokens, start - 1, -1) + 1;
  if (matchPhraseBefore(tokens, labelEnd, HOUR_MARKERS)) return false;
  if (SLASHES.includes(second.separator)) return true;
  if (matchPhrase(tokens, second.end, DAY_PARTS)) return false;
  return Boolean(
    matchPhraseBefore(tokens, labelEnd, WEEKDAYS) ?? matchPhraseBefore(tokens, labelEnd, DATE_LABELS),
  );
}

function listYearlessReadings(first: number, second: number): DateReading[] {
  return [
    ...readInBothCalendars({ day: first, month: second, year: null }),
    ...readInBothCalendars({ day: second, month: first, year: null, isGuess: true }),
  ];
}

function createMention(tokens: Token[], { start, end, value }: DateMention): DateMention | null {
  const era = matchPhrase(tokens, end, ERA_SUFFIXES);
  const readings = value.filter(isInRange);
  const eraReadings = readings.filter(({ system }) => system === era?.value);
  if (readings.length === 0) return null;
  return { start, end: era?.end ?? end, value: eraReadings.length > 0 ? eraReadings : readings };
}

/** Reads a date in digits: day first or year first, with any separator, and with a full, short or no year. */
export function readNumericDate(tokens: Token[], start: number): DateMention | null {
  if (tokens[start].kind !== 'number') return null;
  const first = Number(tokens[start].key);
  const second = readNextPart(tokens, start + 1);
  if (!second || isClockPart(tokens, start)) return null;

  const third = readNextPart(tokens, second.end);
  const fullDate =
    third && createMention(tokens, { start, end: third.end, value: listFullReadings(first, second, third) });
  if (fullDate || !isYearlessDate(tokens, start, second)) return fullDate;
  const hasUnreadableYear = third?.separator === second.separator;
  const value = listYearlessReadings(first, second.value).map((reading) =>
    hasUnreadableYear ? { ...reading, isGuess: true } : reading,
  );
  return createMention(tokens, { start, end: second.end, value });
}
