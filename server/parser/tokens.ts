import { type Lexicon, type Match, matchPhrase, type Span } from '../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';

/** Every search around a token stops after this many tokens, which keeps parsing linear. */
export const MAX_SEARCH_DISTANCE = 40;
/** The longest phrase that is matched backwards, such as تمام الساعة. */
const MAX_PHRASE_LENGTH = 2;

/** Returns the key at `index`, or an empty string outside the text. */
export function getKey(tokens: Token[], index: number): string {
  return index >= 0 && index < tokens.length ? tokens[index].key : '';
}

/** Both ends of the text count as line breaks. */
export function getKind(tokens: Token[], index: number): Token['kind'] {
  return index >= 0 && index < tokens.length ? tokens[index].kind : 'lineBreak';
}

/** Returns the longest phrase of `lexicon` that ends just before `end`, or null. */
export function matchPhraseBefore<Value>(
  tokens: Token[],
  end: number,
  lexicon: Lexicon<Value>,
): Match<Value> | null {
  for (let start = end - MAX_PHRASE_LENGTH; start < end; start += 1) {
    const match = matchPhrase(tokens, start, lexicon);
    if (match?.end === end) return match;
  }
  return null;
}

/** Returns the first index from `start`, in the direction of `step`, at which `isSkipped` is false. */
export function skipWhile(start: number, step: 1 | -1, isSkipped: (index: number) => boolean): number {
  let index = start;
  while (Math.abs(index - start) < MAX_SEARCH_DISTANCE && isSkipped(index)) index += step;
  return index;
}

export function skipSymbols(tokens: Token[], start: number, step: 1 | -1 = 1): number {
  return skipWhile(start, step, (index) => getKind(tokens, index) === 'symbol' && !isMasked(tokens, index));
}

/** Skips symbols and line breaks, up to a masked token. */
export function skipSeparators(tokens: Token[], start: number): number {
  return skipWhile(
    start,
    1,
    (index) =>
      (tokens[index]?.kind === 'symbol' && !isMasked(tokens, index)) || tokens[index]?.kind === 'lineBreak',
  );
}

/** Returns the index after the run of `lexicon` phrases that begins at `start`. */
export function skipPhrases(tokens: Token[], start: number, lexicon: Lexicon<unknown>): number {
  let index = start;
  while (index - start < MAX_SEARCH_DISTANCE) {
    const match = matchPhrase(tokens, index, lexicon);
    if (!match) break;
    index = match.end;
  }
  return index;
}

/** Returns the line that holds `index`, without its line break. */
export function getLine(tokens: Token[], index: number): Span {
  const isInLine = (candidate: number): boolean => getKind(tokens, candidate) !== 'lineBreak';
  return { start: skipWhile(index - 1, -1, isInLine) + 1, end: skipWhile(index, 1, isInLine) };
}

/** Returns true if only symbols precede `index` on its line. */
export function isLineStart(tokens: Token[], index: number): boolean {
  return getKind(tokens, skipSymbols(tokens, index - 1, -1)) === 'lineBreak';
}

/** Returns true if the line has only symbols from `index` on. */
export function isLineEnd(tokens: Token[], index: number): boolean {
  return getKind(tokens, skipSymbols(tokens, index)) === 'lineBreak';
}

export function isWholeLine(tokens: Token[], { start, end }: Span): boolean {
  return isLineStart(tokens, start) && isLineEnd(tokens, end);
}

/** Returns the last phrase of `lexicon` that starts in `span`, or null. */
export function findLastPhrase<Value>(
  tokens: Token[],
  span: Span,
  lexicon: Lexicon<Value>,
): Match<Value> | null {
  for (let index = span.end - 1; index >= span.start; index -= 1) {
    const match = matchPhrase(tokens, index, lexicon);
    if (match) return match;
  }
  return null;
}

/** Returns the text of `span` in its original spelling, on one line. */
export function joinTokens(tokens: Token[], { start, end }: Span): string {
  return tokens
    .slice(start, end)
    .map(({ text, hasLeadingSpace }) => (hasLeadingSpace ? ` ${text}` : text))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Stands for a link, a date or a time that has been read. */
export const MASK_CHARACTER = '\ufffc';
const MASK_TOKEN: Token = { kind: 'symbol', text: '', key: MASK_CHARACTER, hasLeadingSpace: false };

export function isMasked(tokens: Token[], index: number): boolean {
  return getKey(tokens, index) === MASK_CHARACTER;
}

/** Returns a copy of `tokens` in which `spans` are unreadable and all indexes are unchanged. */
export function maskSpans(tokens: Token[], spans: Span[]): Token[] {
  const maskedTokens = [...tokens];
  for (const { start, end } of spans) maskedTokens.fill(MASK_TOKEN, start, end);
  return maskedTokens;
}

export function isLatinWord(tokens: Token[], index: number): boolean {
  const firstLetter = getKey(tokens, index).charAt(0);
  return firstLetter >= 'a' && firstLetter <= 'z';
}

export function isCapitalized(tokens: Token[], index: number): boolean {
  return isLatinWord(tokens, index) && tokens[index].text[0] !== tokens[index].text[0].toLowerCase();
}
