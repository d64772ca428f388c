import { MAX_RAW_TEXT_LENGTH } from '../../event/Event';
import { normalizeText } from '../../text/normalizeText';

export interface Token {
  kind: 'word' | 'number' | 'symbol' | 'lineBreak';
  /** The original spelling, without presentation forms, format characters and tatweel. */
  text: string;
  /** The result of `normalizeText`. */
  key: string;
  hasLeadingSpace: boolean;
}

/** Format characters, tatweel, and ligatures that expand to a whole phrase. */
const DECORATION = /[\p{Cf}\u0640\ufdfa-\ufdfd]/gu;
const TATWEEL_AS_DASH = /(?<=[\s\p{Nd}])\u0640{1,3}(?=[\s\p{Nd}])/gu;
const LINE_BREAKS = /[\n\r\u0085\u2028\u2029]\s*/g;

const ARABIC_WORD = '[\\u0621-\\u064a\\u0671-\\u06d3][\\u0621-\\u065f\\u0670-\\u06d3]*';
const LATIN_WORD = '[A-Za-zÀ-ÖØ-öø-ž]+';
const TOKEN = new RegExp(`(${ARABIC_WORD}|${LATIN_WORD})|([0-9٠-٩۰-۹]+)|(\\n)|[^\\s\\p{M}]`, 'gu');

function removeDecoration(text: string): string {
  return text
    .replace(TATWEEL_AS_DASH, '-')
    .replace(DECORATION, '')
    .normalize('NFKC')
    .replace(LINE_BREAKS, '\n')
    .replace(/[’‘]/g, "'")
    .trim();
}

function getTokenKind(match: RegExpMatchArray): Token['kind'] {
  if (match[1]) return 'word';
  if (match[2]) return 'number';
  return match[3] ? 'lineBreak' : 'symbol';
}

/** Splits `text` into Arabic and Latin words, numbers, single symbols and line breaks. */
export function tokenizeText(text: string): Token[] {
  // NFKC can multiply the length of a text.
  const plainText = removeDecoration(text).slice(0, MAX_RAW_TEXT_LENGTH);
  const matches = [...plainText.matchAll(TOKEN)];
  // One call for all tokens is several times faster than one call for each.
  const keys = normalizeText(matches.map((match) => match[0]).join(' ')).split(' ');
  return matches.map((match, index) => ({
    kind: getTokenKind(match),
    text: match[0],
    key: keys[index],
    hasLeadingSpace: /\s/.test(plainText.charAt(match.index - 1)),
  }));
}
