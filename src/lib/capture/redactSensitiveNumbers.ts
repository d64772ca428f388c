import { toLatinDigits } from '../text/digits';
import { normalizeText } from '../text/normalizeText';
import { DAY_PARTS, GREGORIAN_MONTHS, HIJRI_MONTHS, HOUR_MARKERS } from './vocabulary/calendarWords';
import { listLastKeys, mergeLexicons } from './vocabulary/Lexicon';
import { LINK_PATTERN } from './vocabulary/linkPattern';
import { restoreDateDots } from './vocabulary/restoreDateDots';

/** A range of character offsets; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

/** The length of a landline number without its area code. */
const MIN_SENSITIVE_DIGIT_COUNT = 7;
/** Enough characters for the longest month name. */
const CONTEXT_LENGTH = 20;

const PRECEDING_KEYS = new Set([GREGORIAN_MONTHS, HIJRI_MONTHS, HOUR_MARKERS].flatMap(listLastKeys));
const FOLLOWING_PHRASES = mergeLexicons([GREGORIAN_MONTHS, HIJRI_MONTHS, DAY_PARTS]);

const GAP = '[ \\t\\u00a0\\u2009\\u202f\\p{Cf}]';
const DAY = '(?:0?[1-9]|[12][0-9]|3[01])';
const YEAR = '(?:14|20)[0-9]{2}';
const SLASH = `${GAP}{0,3}[/\\\\]${GAP}{0,3}`;
const DATE_SEPARATOR = `${GAP}{0,3}[-.]${GAP}{0,3}`;

/** Dates and times whose digits could otherwise be taken for part of a phone number. */
const DATE_AND_TIME_FORMATS = [
  `${DAY}${DATE_SEPARATOR}${DAY}${DATE_SEPARATOR}${YEAR}`,
  `${YEAR}${DATE_SEPARATOR}${DAY}${DATE_SEPARATOR}${DAY}`,
  `(?<![0-9] )(?:${DAY} ${DAY} ${YEAR}|${YEAR} ${DAY} ${DAY})`,
  `${YEAR} ?- ?${YEAR}(?!-[0-9])`,
  `(?<![0-9][-.])[0-9]{1,2}[-.]${DAY}[-.][0-9]{1,4}(?![-.][0-9])`,
  `(?<![0-9][-.])[12][0-9]{3}[-.]${DAY}[-.]${DAY}(?![-.][0-9])`,
  `[0-9]{1,4}(?:${SLASH}(?:${YEAR}|[0-9]{1,2})){2}`,
  `(?:${DAY}|${YEAR})${SLASH}(?:${YEAR}|${DAY})`,
  '[0-9]{1,2}:[0-9]{2}',
  '(?<![0-9]\\.)[0-9]{1,2}\\.[0-5][05](?!\\.[0-9])',
];
const DATE_OR_TIME = new RegExp(`(?<![0-9+])(?:${DATE_AND_TIME_FORMATS.join('|')})(?![0-9])`, 'gu');

/** A country code, two check digits, an optional bank code and an account number. */
const IBAN = new RegExp(
  `(?<![a-z])[a-z]{2}${GAP}?[0-9]{2}${GAP}?(?:[a-z]{4})?(?:(?:${GAP}|-){0,2}[0-9]){14,26}[a-z0-9]{0,12}`,
  'giu',
);
const DIGIT_GROUPS = new RegExp(`\\(?\\+?[0-9]+(?:(?:(?:${GAP}|[-()]){1,4}|\\.)[0-9]+)*\\+?`, 'gu');

/** A WhatsApp chat link is itself a phone number. */
const PHONE_LINK = /(?:https?:\/\/)?(?:wa\.me\/|api\.whatsapp\.com\/send)\S*/gi;

/** Gives every digit set, dash and decimal separator one form, without changing the offsets in `text`. */
function normalizeNumbers(text: string): string {
  return toLatinDigits(text)
    .replace(/[\p{Pd}ـ_]/gu, '-')
    .replace(/٫/g, '.');
}

/** Hides the matches of `pattern` without changing the offsets in `text`. */
function maskMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, (match) => '#'.repeat(match.length));
}

function findRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function isAfterDateWord(text: string, offset: number): boolean {
  const word =
    normalizeText(text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset))
      .trimEnd()
      .split(/\s/)
      .pop() ?? '';
  return PRECEDING_KEYS.has(word);
}

function isBeforeDateWord(text: string, offset: number): boolean {
  const word = /^ ?([\p{L}\p{M}]+)/u.exec(text.slice(offset, offset + CONTEXT_LENGTH))?.[1];
  return word !== undefined && FOLLOWING_PHRASES.has(normalizeText(word));
}

/** Shrinks `range` to leave a year, day or hour that adjoins a number, as in "مارس 2027 0501234567". */
function excludeDateParts(text: string, { start, end }: TextRange): TextRange {
  const digitGroups = text.slice(start, end);
  const leadingPart = /^(?:(?:14|20)[0-9]{2}|[1-9][0-9]?)[\s\p{Cf}]/u.exec(digitGroups)?.[0];
  const trailingPart = /\s[0-9]{1,2}$/.exec(digitGroups)?.[0];
  return {
    start: leadingPart && isAfterDateWord(text, start) ? start + leadingPart.length : start,
    end: trailingPart && isBeforeDateWord(text, end) ? end - trailingPart.length : end,
  };
}

function findLongNumbers(text: string): TextRange[] {
  const isLong = ({ start, end }: TextRange): boolean =>
    text.slice(start, end).replace(/[^0-9]/g, '').length >= MIN_SENSITIVE_DIGIT_COUNT;
  return findRanges(text, DIGIT_GROUPS)
    .filter(isLong)
    .map((range) => excludeDateParts(text, range))
    .filter(isLong);
}

/** Removes phone, IBAN and card numbers in any digit set and spacing. Dates, times and other links stay intact. */
export function redactSensitiveNumbers(rawText: string): string {
  const text = rawText.replace(PHONE_LINK, '');
  const textWithoutLinks = maskMatches(normalizeNumbers(restoreDateDots(text)), LINK_PATTERN);
  const remainingText = maskMatches(maskMatches(textWithoutLinks, IBAN), DATE_OR_TIME);
  const ranges = [...findRanges(textWithoutLinks, IBAN), ...findLongNumbers(remainingText)];
  ranges.sort((first, second) => first.start - second.start);

  const keptOffsets = [0, ...ranges.map(({ end }) => end)];
  return keptOffsets.map((offset, index) => text.slice(offset, ranges[index]?.start)).join('');
}
