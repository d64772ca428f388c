import { MAX_RAW_TEXT_LENGTH } from '../../event/Event';
import { normalizeText } from '../../text/normalizeText';

export interface Token {
  kind: 'word' | 'number' | 'symbol' | 'lineBreak';
  /** The original spelling, without presentation forms, format characters and tatweel. */
  text: string;
  /** The result of `normalizeText`. */
  key: string;
  hasLeadingSpace: boolean;
  /** True if `key` is the correction of a misread word. */
  isRepaired?: boolean;
}

/** Format characters, tatweel, and ligatures that expand to a whole phrase. */
const DECORATION = /[\p{Cf}\u0640\ufdfa-\ufdfd]/gu;
const TATWEEL_AS_DASH = /(?<=[\s\p{Nd}])\u0640{1,3}(?=[\s\p{Nd}])/gu;
const LINE_BREAKS = /[\n\r\u0085\u2028\u2029]\s*/g;

/** Unicode normalisation takes quadratic time in the length of a run of combining marks. */
const LONG_MARK_RUN = /[\p{M}\uff9e\uff9f]{8,}/gu;

const ARABIC_LETTER = '\\u0621-\\u064a\\u0671-\\u06d3';
const ARABIC_MARK = '\\u064b-\\u065f\\u0670';
const LATIN_LETTER = 'A-Za-zÀ-ÖØ-öø-ž';
const WORD_START = new RegExp(`^[${ARABIC_LETTER}${LATIN_LETTER}]`);
const TOKEN_FORMATS = [
  `[${ARABIC_LETTER}][${ARABIC_LETTER}${ARABIC_MARK}]*`,
  `[${LATIN_LETTER}]+`,
  '[0-9٠-٩۰-۹]+',
  '\\n',
  '[^\\s\\p{M}]',
];
const TOKEN_WITH_LEADING_SPACE = new RegExp(`[ \\t]?(?:${TOKEN_FORMATS.join('|')})`, 'gu');

/** Prose of `MAX_RAW_TEXT_LENGTH` characters has fewer tokens. The limit bounds the time spent on noise. */
const MAX_TOKEN_COUNT = 5000;

function removeDecoration(text: string): string {
  return text
    .replace(TATWEEL_AS_DASH, '-')
    .replace(DECORATION, '')
    .replace(LONG_MARK_RUN, '')
    .normalize('NFKC')
    .replace(LINE_BREAKS, '\n')
    .replace(/[’‘]/g, "'")
    .trim();
}

function getTokenKind(text: string, key: string): Token['kind'] {
  if (text === '\n') return 'lineBreak';
  if (/^[0-9]/.test(key)) return 'number';
  return WORD_START.test(text) ? 'word' : 'symbol';
}

/** Splits `text` into Arabic and Latin words, numbers, single symbols and line breaks. */
export function tokenizeText(text: string): Token[] {
  // NFKC can multiply the length of a text.
  const plainText = removeDecoration(text).slice(0, MAX_RAW_TEXT_LENGTH);
  const matches = plainText.match(TOKEN_WITH_LEADING_SPACE)?.slice(0, MAX_TOKEN_COUNT) ?? [];
  const texts = matches.map((match) => (match[0] === ' ' || match[0] === '\t' ? match.slice(1) : match));
  // One call for all tokens is several times faster than one call for each.
  const keys = normalizeText(texts.join(' ')).split(' ');
  return texts.map((tokenText, index) => ({
    kind: getTokenKind(tokenText, keys[index]),
    text: tokenText,
    key: keys[index],
    hasLeadingSpace: tokenText !== matches[index],
  }));
}
