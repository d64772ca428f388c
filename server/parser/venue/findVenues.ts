import { INVITATION_VERBS, OPENING_VERBS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase, scanTokens, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { VENUE_WORDS } from '../../../src/lib/capture/vocabulary/venueWords';
import { isClauseStart } from '../isClauseStart';
import { readName } from '../names/readName';
import {
  getKey,
  getKind,
  isCapitalized,
  isLatinWord,
  isLineEnd,
  isLineStart,
  isMasked,
  skipSeparators,
  skipWhile,
} from '../tokens';
import {
  NON_VENUE_WORDS,
  VENUE_LABELS,
  VENUE_POSSESSIONS,
  VENUE_PREPOSITIONS,
} from '../vocabulary/venuePhrases';
import { findVenueEnd, isDefinite } from './findVenueEnd';

/** From the least to the most reliable. */
export const VENUE_SOURCES = [
  'position',
  'commonNoun',
  'preposition',
  'placeWord',
  'hallWord',
  'label',
] as const;

interface Venue extends Span {
  source: (typeof VENUE_SOURCES)[number];
}

const GENERIC_NAME_KEYS = ['الحفلات', 'الحفل', 'الرجال', 'النساء', 'العامر'];
const POSSESSIVE_KEYS = ['our', 'my', 'their', 'the'];

function canStartVenue(tokens: Token[], index: number): boolean {
  return (
    getKind(tokens, index) === 'word' &&
    !isClauseStart(tokens, index) &&
    !matchPhrase(tokens, index, NON_VENUE_WORDS)
  );
}

function isAfterPreposition(tokens: Token[], index: number): boolean {
  const previousIndex = tokens[index - 1]?.kind === 'lineBreak' ? index - 2 : index - 1;
  return matchPhrase(tokens, previousIndex, VENUE_PREPOSITIONS) !== null;
}

export function hasAttachedPreposition(tokens: Token[], index: number): boolean {
  return /^[بف]/.test(getKey(tokens, index)) && VENUE_WORDS.has(getKey(tokens, index).slice(1));
}

/** المكان: … */
function readLabelledVenue(tokens: Token[], index: number): Venue | null {
  const label = matchPhrase(tokens, index, VENUE_LABELS);
  if (!label) return null;
  const isInSentence =
    label.end === index + 1 && [index, label.end].every((wordIndex) => getKind(tokens, wordIndex) === 'word');
  if (isInSentence) return null;
  if (!isLineStart(tokens, index) && isLineEnd(tokens, label.end)) return null;
  const start = skipSeparators(tokens, label.end);
  if (!canStartVenue(tokens, start)) return null;
  return { start, end: readArabicVenue(tokens, start)?.end ?? findVenueEnd(tokens, start), source: 'label' };
}

/** Returns the end of a name that a quotation mark or a line break separates from its venue word. */
function findDetachedNameEnd(tokens: Token[], wordIndex: number): number {
  const start = skipSeparators(tokens, wordIndex + 1);
  const isDetached =
    !isDefinite(tokens, wordIndex) && start === wordIndex + 2 && canStartVenue(tokens, start);
  return isDetached ? findVenueEnd(tokens, start) : wordIndex + 1;
}

/** قاعة الريم, بمنزل فلان */
function readArabicVenue(tokens: Token[], start: number): Venue | null {
  const word = matchPhrase(tokens, start, VENUE_WORDS);
  if (!word || word.value === 'english' || matchPhrase(tokens, start - 1, VENUE_POSSESSIONS)) return null;
  const hasPreposition = isAfterPreposition(tokens, start) || hasAttachedPreposition(tokens, start);
  const attachedEnd = findVenueEnd(tokens, start);
  const end =
    attachedEnd === word.end && word.value === 'hall' ? findDetachedNameEnd(tokens, start) : attachedEnd;
  if (end === word.end || GENERIC_NAME_KEYS.includes(getKey(tokens, word.end)))
    return hasPreposition ? { start, end, source: 'commonNoun' } : null;
  if (word.value === 'hall') return { start, end, source: 'hallWord' };

  const nextIndex = skipSeparators(tokens, end);
  const isHost =
    matchPhrase(tokens, nextIndex, INVITATION_VERBS)?.value === 'complement' ||
    matchPhrase(tokens, end, OPENING_VERBS);
  return hasPreposition || (getKind(tokens, start - 1) !== 'word' && !isHost)
    ? { start, end, source: 'placeWord' }
    : null;
}

/** A run of capitalised words that has a venue word, follows "at", or fills the line after the date or time. */
function readEnglishVenue(tokens: Token[], index: number): Venue | null {
  const hasPreposition = isAfterPreposition(tokens, index);
  const hasDeterminer = hasPreposition && POSSESSIVE_KEYS.includes(tokens[index].text);
  if (!(hasDeterminer || isCapitalized(tokens, index)) || !canStartVenue(tokens, index)) return null;

  if (isCapitalized(tokens, index - 1) && canStartVenue(tokens, index - 1)) return null;

  const start = tokens[index].text === 'the' ? index + 1 : index;
  const end = findVenueEnd(tokens, index);
  const hasVenueWord = tokens
    .slice(start, end)
    .some((_, offset) => matchPhrase(tokens, start + offset, VENUE_WORDS));
  if (hasVenueWord && end - start > 1)
    return { start, end, source: isCapitalized(tokens, start) ? 'hallWord' : 'commonNoun' };
  return hasPreposition && end > start && isCapitalized(tokens, start) && readName(tokens, end - 1)
    ? { start, end, source: 'preposition' }
    : null;
}

/** "at al farooq mosque", in a message without capitals. */
function readLowercaseVenue(tokens: Token[], start: number): Venue | null {
  if (getKey(tokens, start - 1) !== 'at') return null;
  const wordIndex = skipWhile(
    start,
    1,
    (index) => canStartVenue(tokens, index) && !matchPhrase(tokens, index, VENUE_WORDS),
  );
  const word = matchPhrase(tokens, wordIndex, VENUE_WORDS);
  return word && { start, end: word.end, source: 'preposition' };
}

/** A name without a venue word, directly after the date or time: في الفورسيزونز, or an English line. */
function readVenueByPosition(tokens: Token[], start: number): Venue | null {
  const isArabic = getKey(tokens, start - 1) === 'في';
  if (!isArabic && !(getKind(tokens, start - 1) === 'lineBreak' && isCapitalized(tokens, start))) return null;
  const previousIndex = tokens[start - 2]?.kind === 'lineBreak' ? start - 3 : start - 2;
  if (!isMasked(tokens, previousIndex) || !canStartVenue(tokens, start)) return null;
  const end = findVenueEnd(tokens, start);
  return getKind(tokens, end) === 'word' || !readName(tokens, end - 1)
    ? null
    : { start, end, source: 'position' };
}

function readVenue(tokens: Token[], index: number): Venue | null {
  const labelledVenue = readLabelledVenue(tokens, index);
  if (labelledVenue || tokens[index].kind !== 'word') return labelledVenue;
  const venue = isLatinWord(tokens, index)
    ? (readEnglishVenue(tokens, index) ?? readLowercaseVenue(tokens, index))
    : readArabicVenue(tokens, index);
  return venue ?? readVenueByPosition(tokens, index);
}

/** Returns every possible venue, in text order. */
export function findVenues(tokens: Token[]): Venue[] {
  return scanTokens(tokens, (index) => readVenue(tokens, index));
}
