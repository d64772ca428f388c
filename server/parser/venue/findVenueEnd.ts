import { HONORIFICS } from '../../../src/lib/capture/vocabulary/honorifics';
import { matchPhrase } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { VENUE_WORDS } from '../../../src/lib/capture/vocabulary/venueWords';
import { isClauseStart } from '../isClauseStart';
import { hasAttachedConjunction } from '../names/splitConjunctions';
import { getKey, getKind, isCapitalized, isLatinWord, isLineEnd } from '../tokens';
import { CITY_PHRASES } from '../vocabulary/stopWords';

const MAX_VENUE_TOKEN_COUNT = 10;
const ENGLISH_CONNECTORS = ['of', 'the', 'and', 'al', 'el', 'bin', 'de', '&'];

/** Returns true if the noun at `index` has the article or a possessive suffix, so that no name can follow it. */
export function isDefinite(tokens: Token[], index: number): boolean {
  return /^[بف]?ال|(?:نا|ي|ته)$/.test(getKey(tokens, index));
}

function isEnglishNameContinued(tokens: Token[], index: number): boolean {
  if (!tokens[index].hasLeadingSpace || matchPhrase(tokens, index, VENUE_WORDS)) return true;
  if (ENGLISH_CONNECTORS.includes(tokens[index].key))
    return isCapitalized(tokens, index + 1) || getKey(tokens, index + 1) === '-';
  return isCapitalized(tokens, index) && !isClauseStart(tokens, index);
}

function isArabicNameContinued(tokens: Token[], index: number, start: number): boolean {
  const { key } = tokens[index];
  const isSoleName = index === start + 1 && isLineEnd(tokens, index + 1) && !isDefinite(tokens, start);
  if (isSoleName && matchPhrase(tokens, start, VENUE_WORDS)?.value === 'hall') return true;
  if (isClauseStart(tokens, index) || key === 'و') return false;
  // The conjunction is part of the name in للاحتفالات والمؤتمرات and ألف ليلة وليلة.
  if (hasAttachedConjunction(tokens, index)) {
    return (
      (key.startsWith('وال') && getKey(tokens, index - 1).startsWith('لل')) ||
      key.slice(1) === getKey(tokens, index - 1)
    );
  }
  // A noun with the article, as in المزرعة, takes only adjectives.
  if (/^[بف]?ال/.test(tokens[start].key) && matchPhrase(tokens, start, VENUE_WORDS))
    return /^(?:ال|لل)/.test(key) && key !== 'الله';
  const isLocality =
    key.startsWith('بال') ||
    matchPhrase(tokens, index, CITY_PHRASES) !== null ||
    (key.startsWith('ب') && matchPhrase(tokens, index, VENUE_WORDS) !== null);
  return !isLocality || index === start + 1 || key === 'بالاس';
}

/** Returns true for the symbols of "Ritz-Carlton", "St. Regis", "Resort & Spa" and منزل الشيخ / فلان. */
function isInnerSymbol(tokens: Token[], index: number): boolean {
  const { key, hasLeadingSpace } = tokens[index];
  if (getKind(tokens, index + 1) !== 'word') return false;
  if (key === '&') return isCapitalized(tokens, index + 1);
  if (key === '/' || key === '.')
    return getKey(tokens, index - 1) === 'st' || matchPhrase(tokens, index - 1, HONORIFICS) !== null;
  return (
    ['-', "'"].includes(key) &&
    !hasLeadingSpace &&
    !tokens[index + 1].hasLeadingSpace &&
    isLatinWord(tokens, index + 1)
  );
}

function isVenueContinued(tokens: Token[], index: number, start: number): boolean {
  switch (getKind(tokens, index)) {
    case 'lineBreak':
      return false;
    case 'symbol':
      return isInnerSymbol(tokens, index);
    case 'number':
      return getKind(tokens, index - 1) === 'word';
    case 'word':
      // Only the word after the first can change script, as in قاعة Le Grand.
      if (
        index > start + 1 &&
        getKind(tokens, index - 1) === 'word' &&
        isLatinWord(tokens, index) !== isLatinWord(tokens, index - 1)
      )
        return false;
      return isLatinWord(tokens, index)
        ? isEnglishNameContinued(tokens, index)
        : isArabicNameContinued(tokens, index, start);
  }
}

/** Returns the index after the venue name that begins at `start`. A city or a street is not part of it. */
export function findVenueEnd(tokens: Token[], start: number): number {
  let end = start + 1;
  while (end - start < MAX_VENUE_TOKEN_COUNT && isVenueContinued(tokens, end, start)) end += 1;
  return end;
}
