import { DAY_PARTS, HOUR_MARKERS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { type Match, matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { readDigits, readNumber, readSmallNumber } from '../readNumber';
import {
  getKey,
  getKind,
  isLatinWord,
  isLineEnd,
  isLineStart,
  matchPhraseBefore,
  skipPhrases,
  skipSymbols,
} from '../tokens';
import { DAY_PART_FILLERS, FRACTION_MINUTES, FRACTION_WORDS } from '../vocabulary/scheduleWords';

export type DayPart = 'morning' | 'noon' | 'evening' | 'night';

/** A number that can be a time of day, with the evidence that it is one. */
export interface Clock extends Span {
  hour: number;
  /** Negative for إلا ربع. */
  minute: number;
  dayPart: DayPart | null;
  /** True after الساعة. */
  hasMarker: boolean;
  /** False for a bare number, which is a time only as one end of a range. */
  isExplicit: boolean;
}

const MINUTE_SEPARATORS = [':', '.', '٫', ',', '،', '؛', ';'];
const ABBREVIATED_DAY_PARTS = ['am', 'pm', 'م', 'ص'];
const TIME_PREPOSITIONS = ['في', 'عند', 'من', 'at', '@', 'around'];
const FEMININE_ORDINAL = /^ال.+ه$/;

/** Returns true for the hour and the minutes of a time such as 8:30. */
export function isClockPart(tokens: Token[], index: number): boolean {
  return [1, -1].some(
    (step) => getKey(tokens, index + step) === ':' && getKind(tokens, index + 2 * step) === 'number',
  );
}

export function isAbbreviatedDayPart(tokens: Token[], index: number): boolean {
  return ABBREVIATED_DAY_PARTS.includes(getKey(tokens, index));
}

function readDigitalMinutes(tokens: Token[], index: number): Match<number> | null {
  const isMinutes =
    MINUTE_SEPARATORS.includes(getKey(tokens, index)) && getKey(tokens, index + 1).length === 2;
  if (!isMinutes || (getKey(tokens, index) !== ':' && tokens[index + 1].hasLeadingSpace)) return null;
  return readDigits(tokens, index + 1);
}

/** Reads ونص, إلا ربع, وعشرين دقيقة or the "thirty" of "seven thirty". */
function readSpokenMinutes(tokens: Token[], index: number): Match<number> | null {
  const key = getKey(tokens, index);
  if (key !== 'الا' && !key.startsWith('و') && !isLatinWord(tokens, index)) return null;
  const start = key === 'الا' || key === 'و' ? index + 1 : index;
  const fraction = matchPhrase(tokens, start, FRACTION_WORDS);
  const minutes = fraction
    ? { ...fraction, value: FRACTION_MINUTES[fraction.value] }
    : readNumber(tokens, start);
  return minutes && key === 'الا' ? { ...minutes, value: -minutes.value } : minutes;
}

function readMarker(tokens: Token[], hourIndex: number): Span | null {
  const index = skipSymbols(tokens, hourIndex - 1, -1);
  return matchPhraseBefore(tokens, tokens[index]?.kind === 'lineBreak' ? index : index + 1, HOUR_MARKERS);
}

function readDayPartAfter(tokens: Token[], end: number, hasMarker: boolean): Match<DayPart> | null {
  if (getKind(tokens, end) === 'lineBreak') {
    const dayPart = matchPhrase(tokens, end + 1, DAY_PARTS);
    return dayPart && (hasMarker || isLineEnd(tokens, dayPart.end)) ? dayPart : null;
  }
  const index = skipPhrases(tokens, getKey(tokens, end) === ')' ? end + 1 : end, DAY_PART_FILLERS);
  return matchPhrase(tokens, index, DAY_PARTS);
}

/** Right-to-left layout can put the abbreviation first, as in "PM 7:00". */
function readDayPartBefore(tokens: Token[], start: number): Match<DayPart> | null {
  const isPrefixed = isAbbreviatedDayPart(tokens, start - 1) && isLineStart(tokens, start - 1);
  return isPrefixed ? matchPhrase(tokens, start - 1, DAY_PARTS) : null;
}

/** Returns true for في الثامنة and "at 8". */
function isAfterPreposition(tokens: Token[], hour: Span): boolean {
  if (!TIME_PREPOSITIONS.includes(getKey(tokens, hour.start - 1))) return false;
  if (FEMININE_ORDINAL.test(getKey(tokens, hour.start))) return true;
  const isEnglish = !/^[ء-ي]/.test(getKey(tokens, hour.start - 1));
  const isAddress =
    getKind(tokens, hour.end) === 'word' && /^[A-Z]|^(?:st|nd|rd|th)$/.test(tokens[hour.end].text);
  return isEnglish ? !isAddress : getKey(tokens, hour.start - 1) === 'عند' && isLineEnd(tokens, hour.end);
}

/** In بين الساعة 7 و 9, the conjunction joins two hours rather than an hour and its minutes. */
export function isAfterBetween(tokens: Token[], start: number): boolean {
  return [start - 1, start - 2].some((index) => ['بين', 'between'].includes(getKey(tokens, index)));
}

/** The 21 م of 2027/17/21 م is not a time, although the date is too misread to have been masked. */
function isMisreadDatePart(tokens: Token[], index: number): boolean {
  return getKey(tokens, index - 1) === '/' && getKind(tokens, index - 2) === 'number';
}

/** Reads the possible time whose hour is at `start`. */
export function readClock(tokens: Token[], start: number): Clock | null {
  const hour = readSmallNumber(tokens, start);
  if (!hour || hour.value > 24 || isMisreadDatePart(tokens, start)) return null;
  const spokenMinutes = isAfterBetween(tokens, start) ? null : readSpokenMinutes(tokens, hour.end);
  const minutes = readDigitalMinutes(tokens, hour.end) ?? spokenMinutes;
  if (minutes && Math.abs(minutes.value) > 59) return null;

  const marker = readMarker(tokens, start);
  const isMasculineOrdinal =
    getKey(tokens, start).startsWith('ال') && !FEMININE_ORDINAL.test(getKey(tokens, start));
  if (isMasculineOrdinal && !marker) return null;

  const end = minutes?.end ?? hour.end;
  const fraction = isLatinWord(tokens, start - 1) ? matchPhraseBefore(tokens, start, FRACTION_WORDS) : null;
  const dayPart = readDayPartAfter(tokens, end, marker !== null) ?? readDayPartBefore(tokens, start);
  const hasMinutes = Boolean(spokenMinutes ?? fraction) || (minutes !== null && isClockPart(tokens, start));
  return {
    start: Math.min(marker?.start ?? start, dayPart?.start ?? start),
    end: Math.max(end, dayPart?.end ?? end),
    hour: hour.value,
    minute: fraction ? FRACTION_MINUTES[fraction.value] : (minutes?.value ?? 0),
    dayPart: dayPart?.value ?? null,
    hasMarker: marker !== null,
    isExplicit:
      marker !== null || dayPart !== null || hasMinutes || isAfterPreposition(tokens, { start, end }),
  };
}

export function readExplicitClock(tokens: Token[], start: number): Clock | null {
  const clock = readClock(tokens, start);
  return clock?.isExplicit ? clock : null;
}
