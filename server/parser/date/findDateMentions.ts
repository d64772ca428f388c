import { WEEKDAYS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { matchPhrase, scanTokens } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { readNumber } from '../readNumber';
import { getKey, getKind, matchPhraseBefore } from '../tokens';
import { UNIT_WORDS } from '../vocabulary/numberWords';
import { DATE_LABELS, EID_NAMES, RELATIVE_MONTHS } from '../vocabulary/scheduleWords';
import { type DateMention, type DateReading, readInBothCalendars } from './DateMention';
import { readDay, readNamedDate } from './readNamedDate';
import { readNumericDate } from './readNumericDate';

const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th'];

function skipPreposition(tokens: Token[], index: number): number {
  return getKey(tokens, index) === 'من' ? index + 1 : index;
}

/** Reads a day of Eid, as in ثاني أيام عيد الفطر. It is a guess, because Eid follows the moon's sighting. */
function readEidDate(tokens: Token[], start: number): DateMention | null {
  const ordinal = matchPhrase(tokens, start, UNIT_WORDS);
  const eid = ordinal && matchPhrase(tokens, skipPreposition(tokens, ordinal.end), EID_NAMES);
  if (!ordinal || !eid) return null;
  const fitr: DateReading = { system: 'hijri', year: null, month: 10, day: ordinal.value, isGuess: true };
  const adha: DateReading = { ...fitr, month: 12, day: 9 + ordinal.value };
  return { start, end: eid.end, value: { fitr: [fitr], adha: [adha], either: [fitr, adha] }[eid.value] };
}

/** Reads a day without a month's name, as in يوم 15 and العاشر من الشهر القادم. */
function readDayOnly(tokens: Token[], start: number): DateMention | null {
  const day = readNumber(tokens, start);
  if (!day) return null;
  const month = matchPhrase(tokens, skipPreposition(tokens, day.end), RELATIVE_MONTHS);
  const isIntroduced =
    matchPhraseBefore(tokens, start, DATE_LABELS) !== null ||
    (matchPhraseBefore(tokens, getKey(tokens, start - 1) === 'the' ? start - 1 : start, WEEKDAYS) !== null &&
      (day.value > 12 || ORDINAL_SUFFIXES.includes(getKey(tokens, day.end))));
  const isOrdinalDay =
    ['يوم', 'اليوم'].includes(getKey(tokens, start - 1)) && getKey(tokens, start).startsWith('ال');
  if (!month && !isOrdinalDay && !(isIntroduced && getKind(tokens, start) === 'number')) return null;
  if (!readDay(tokens, start)) return null;

  const value = readInBothCalendars({
    day: day.value,
    month: null,
    year: null,
    monthOffset: month?.value,
    isGuess: true,
  });
  return { start, end: month?.end ?? day.end, value };
}

/** Returns every printed date, in text order. */
export function findDateMentions(tokens: Token[]): DateMention[] {
  const mentions = scanTokens(
    tokens,
    (index) => readNumericDate(tokens, index) ?? readNamedDate(tokens, index),
  );
  if (mentions.length > 0) return mentions;
  return scanTokens(tokens, (index) => readEidDate(tokens, index) ?? readDayOnly(tokens, index));
}
