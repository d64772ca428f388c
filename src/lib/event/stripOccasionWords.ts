import { collapseWhitespace } from '../text/collapseWhitespace';
import { normalizeText } from '../text/normalizeText';
import { MAX_NAME_LENGTH, OCCASION_TYPES, type OccasionType } from './Event';
import {
  AMBIGUOUS_ENGAGEMENT_WORD,
  OCCASION_PREFIX_WORDS,
  OCCASION_SYNONYMS,
  OCCASION_TITLE_WORDS,
} from './occasionWords';

/** Splits after each separator and keeps it, so that joining the parts restores the text. */
const WORD_BOUNDARY = /(?<=[ :/،,–—-])/;

/** Returns `word` without spelling variants, punctuation, emoji and the article. The word آل is not an article. */
function toToken(word: string): string {
  return normalizeText(word)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^ال(?=.)/, '');
}

const OCCASION_PHRASES: string[][] = OCCASION_TYPES.flatMap((type) => [
  ...Object.values(OCCASION_TITLE_WORDS[type]),
  ...OCCASION_SYNONYMS[type],
]).map((phrase) => phrase.split(' ').map(toToken));
const AMBIGUOUS_TOKEN = toToken(AMBIGUOUS_ENGAGEMENT_WORD);
// The empty token is free-standing punctuation or an emoji, as in "زواج - فهد".
const PREFIX_TOKENS = new Set([...OCCASION_PREFIX_WORDS.map(toToken), 'لحفل', 'the', '']);
const CONNECTOR_TOKENS = new Set(['of', 'for', '']);

/** Returns the token count of the occasion phrase that starts `tokens`, or 0. */
function measureOccasionPhrase(tokens: string[], occasionType: OccasionType): number {
  if (tokens[0] === AMBIGUOUS_TOKEN)
    return occasionType === 'engagement' && tokens.slice(1).some(Boolean) ? 1 : 0;
  return (
    OCCASION_PHRASES.find((phrase) => phrase.every((token, index) => tokens[index] === token))?.length ?? 0
  );
}

/** Returns the token count of the leading run of prefixes, occasion phrases and connectors. */
function countLeadingOccasionTokens(tokens: string[], occasionType: OccasionType): number {
  let tokenCount = 0;
  while (PREFIX_TOKENS.has(tokens[tokenCount])) tokenCount += 1;

  const phraseLength = measureOccasionPhrase(tokens.slice(tokenCount), occasionType);
  if (phraseLength === 0) return 0;

  tokenCount += phraseLength;
  while (CONNECTOR_TOKENS.has(tokens[tokenCount])) tokenCount += 1;
  return tokenCount + countLeadingOccasionTokens(tokens.slice(tokenCount), occasionType);
}

/** Removes the leading occasion words of any type and language from `name`; the rest keeps its spelling. */
export function stripOccasionWords(name: string, occasionType: OccasionType): string {
  const words = collapseWhitespace(name).split(WORD_BOUNDARY);
  // The live preview also receives text far past the length limit, so only its start is examined.
  const tokens = words.slice(0, MAX_NAME_LENGTH).map(toToken);
  return words.slice(countLeadingOccasionTokens(tokens, occasionType)).join('');
}
