import { GREGORIAN_MONTHS, WEEKDAYS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { WELCOME_PHRASES } from '../../../src/lib/capture/vocabulary/filterPhrases';
import { HONORIFICS } from '../../../src/lib/capture/vocabulary/honorifics';
import { INVITATION_VERBS, KINSHIP_WORDS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase, mergeLexicons, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import {
  CELEBRATION_WORDS,
  OCCASION_HINTS,
  OCCASION_PHRASES,
} from '../../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { VENUE_WORDS } from '../../../src/lib/capture/vocabulary/venueWords';
import { isClauseStart } from '../isClauseStart';
import { getKey, getKind, isCapitalized, isLatinWord, joinTokens, skipSeparators } from '../tokens';
import { AMBIGUOUS_NAMES, GIVEN_NAMES } from '../vocabulary/givenNames';
import {
  NAME_CONNECTORS,
  NAME_LIST_FILLERS,
  RELATION_WORDS,
  SUBJECT_INTRODUCERS,
} from '../vocabulary/nameWords';
import { CITY_PHRASES, CONJUNCTIONS, NON_NAME_WORDS, ORGANIZATION_WORDS } from '../vocabulary/stopWords';

export interface Name extends Span {
  text: string;
  /** True if the words themselves show that they name a person, wherever they stand. */
  isPersonal: boolean;
}

const NON_NAME_PHRASES = mergeLexicons([
  NON_NAME_WORDS,
  KINSHIP_WORDS,
  OCCASION_HINTS,
  OCCASION_PHRASES,
  CELEBRATION_WORDS,
  WELCOME_PHRASES,
  CITY_PHRASES,
  SUBJECT_INTRODUCERS,
  CONJUNCTIONS,
]);
const PREPOSITION_WITH_ARTICLE = /^(?:بال|لل)../;
const MAX_NAME_TOKEN_COUNT = 14;

function isVenueStart(tokens: Token[], index: number): boolean {
  const venueWord = matchPhrase(tokens, index, VENUE_WORDS);
  return venueWord !== null && (venueWord.value !== 'place' || getKey(tokens, index).startsWith('ب'));
}

/** Returns true for العائلة in مجلس العائلة, and for "family" in "the Khan family". */
function isFamilyWord(tokens: Token[], index: number): boolean {
  return ['العايله', 'family', 'families'].includes(getKey(tokens, index));
}

function isNameWord(tokens: Token[], index: number): boolean {
  if (getKind(tokens, index) !== 'word') return false;
  if (isFamilyWord(tokens, index) || matchPhrase(tokens, index, AMBIGUOUS_NAMES)) return true;
  if (isLatinWord(tokens, index) && !isCapitalized(tokens, index))
    return matchPhrase(tokens, index, NAME_CONNECTORS) !== null;
  if (matchPhrase(tokens, index, WEEKDAYS)) {
    return matchPhrase(tokens, skipSeparators(tokens, index + 1), INVITATION_VERBS)?.value === 'complement';
  }
  return !(
    isClauseStart(tokens, index) ||
    isVenueStart(tokens, index) ||
    PREPOSITION_WITH_ARTICLE.test(tokens[index].key) ||
    [NON_NAME_PHRASES, NAME_LIST_FILLERS, GREGORIAN_MONTHS].some((lexicon) =>
      matchPhrase<unknown>(tokens, index, lexicon),
    )
  );
}

/** السيد and الشيخ are also family names, so they begin another name only before a slash or a full name. */
function isNextNameStart(tokens: Token[], index: number): boolean {
  const honorific = matchPhrase(tokens, index, HONORIFICS);
  if (!honorific) return false;
  return (
    getKey(tokens, honorific.end) === '/' ||
    [honorific.end, honorific.end + 1].every((next) => isNameWord(tokens, next))
  );
}

/** Returns true if the token at `index` continues the name that begins at `start`. */
function isNameContinued(tokens: Token[], index: number, start: number): boolean {
  if (index >= tokens.length) return false;
  const { kind, key, hasLeadingSpace } = tokens[index];
  const previousIndex = getKind(tokens, index - 1) === 'lineBreak' ? index - 2 : index - 1;
  const isAfterConnector = matchPhrase(tokens, previousIndex, NAME_CONNECTORS) !== null;
  if (kind === 'lineBreak') return isAfterConnector || getKey(tokens, index + 1) === 'بن';
  if (kind === 'symbol') {
    const isInsideWord =
      !hasLeadingSpace && isLatinWord(tokens, index + 1) && !tokens[index + 1].hasLeadingSpace;
    return isInsideWord && (key === '-' || (key === "'" && getKey(tokens, index + 1) !== 's'));
  }
  if (isLatinWord(tokens, index) !== isLatinWord(tokens, start)) return false;
  if (kind === 'word' && (isAfterConnector || getKind(tokens, index - 1) === 'symbol')) return true;
  // آل الحسيني آل الدجاني are two families.
  if (key === 'ال' && getKey(tokens, start) === 'ال') return false;
  // ضيف الله and شركة الخليج للتأمين are whole names.
  if (key === 'الله' || (key.startsWith('لل') && matchPhrase(tokens, start, ORGANIZATION_WORDS)))
    return !isClauseStart(tokens, index);
  return isNameWord(tokens, index) && !isNextNameStart(tokens, index);
}

/** Reads the honorifics and relation words before a name; `text` holds the relation words. */
function readNamePrefix(tokens: Token[], start: number): { end: number; text: string } {
  let end = start;
  let text = '';
  while (end - start < MAX_NAME_TOKEN_COUNT) {
    const relation = matchPhrase(tokens, end, RELATION_WORDS);
    const prefix = relation ?? matchPhrase(tokens, end, HONORIFICS);
    if (!prefix) break;
    if (relation) text += `${joinTokens(tokens, relation)} `;
    end = skipSeparators(tokens, prefix.end);
  }
  return { end, text };
}

export function hasPersonalWords(tokens: Token[], start: number): boolean {
  return (
    matchPhrase(tokens, start, GIVEN_NAMES) !== null ||
    getKey(tokens, start).startsWith('عبد') ||
    [start, start + 1].some(
      (index) => !isLatinWord(tokens, index) && matchPhrase(tokens, index, NAME_CONNECTORS),
    )
  );
}

/** Reads one name at `start`, without its honorifics. Conjunctions must be split in `tokens`. */
export function readName(tokens: Token[], start: number): Name | null {
  const prefix = readNamePrefix(tokens, start);
  if (
    !isNameWord(tokens, prefix.end) ||
    isFamilyWord(tokens, prefix.end) ||
    getKey(tokens, prefix.end).length < 2
  )
    return null;

  let end = prefix.end + 1;
  while (end - prefix.end < MAX_NAME_TOKEN_COUNT && isNameContinued(tokens, end, prefix.end)) end += 1;
  return {
    start,
    end,
    text: prefix.text + joinTokens(tokens, { start: prefix.end, end }),
    isPersonal: prefix.end > start || hasPersonalWords(tokens, prefix.end),
  };
}
