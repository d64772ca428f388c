import { type Match, matchPhrase } from '../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';
import { getKey, getKind, isLatinWord } from './tokens';
import { TEEN_SUFFIXES, TENS_WORDS, UNIT_WORDS } from './vocabulary/numberWords';

export function readDigits(tokens: Token[], start: number): Match<number> | null {
  return getKind(tokens, start) === 'number'
    ? { start, end: start + 1, value: Number(tokens[start].key) }
    : null;
}

/** Reads digits, or a number below 20 in words. */
export function readSmallNumber(tokens: Token[], start: number): Match<number> | null {
  const unit = matchPhrase(tokens, start, UNIT_WORDS);
  if (!unit) return readDigits(tokens, start);
  const teenSuffix = matchPhrase(tokens, unit.end, TEEN_SUFFIXES);
  return teenSuffix ? { start, end: teenSuffix.end, value: unit.value + 10 } : unit;
}

/** Reads العشرين or "twenty-first". */
function readTensThenUnit(tokens: Token[], start: number): Match<number> | null {
  const tens = matchPhrase(tokens, start, TENS_WORDS);
  if (!tens) return null;
  const unitIndex = getKey(tokens, tens.end) === '-' ? tens.end + 1 : tens.end;
  const unit = isLatinWord(tokens, unitIndex) ? matchPhrase(tokens, unitIndex, UNIT_WORDS) : null;
  return { start, end: unit?.end ?? tens.end, value: tens.value * 10 + (unit?.value ?? 0) };
}

/** Reads digits, or a number below 60 in words. */
export function readNumber(tokens: Token[], start: number): Match<number> | null {
  const unit = readSmallNumber(tokens, start);
  if (!unit) return readTensThenUnit(tokens, start);
  const tens = matchPhrase(tokens, getKey(tokens, unit.end) === 'و' ? unit.end + 1 : unit.end, TENS_WORDS);
  return tens && unit.value < 10 ? { start, end: tens.end, value: tens.value * 10 + unit.value } : unit;
}
