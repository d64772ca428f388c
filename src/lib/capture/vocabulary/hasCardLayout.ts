import { CARD_PHRASES } from './filterPhrases';
import { HONORIFICS } from './honorifics';
import { KINSHIP_WORDS } from './invitationPhrases';
import { findPhrases } from './Lexicon';
import { CELEBRATION_WORDS, isFamilyOccasion, OCCASION_PHRASES } from './occasionPhrases';
import type { Token } from './tokenizeText';

const MIN_CARD_LINE_COUNT = 3;

/** In زواج القاصرات and "wedding costs" the occasion is a topic; in زواج الشاب فلان it is an event. */
function isTopicWord({ key, text }: Token): boolean {
  if (/^[a-z]/.test(text)) return !['of', 'for', 'dinner', 'lunch'].includes(key);
  return key.startsWith('ال') && !KINSHIP_WORDS.has(key) && !HONORIFICS.has(key);
}

/** Returns true if an occasion word begins a line or follows a possessive 's, as in the title of a card. */
function hasOccasionHeading(tokens: Token[]): boolean {
  const words = tokens.filter(
    ({ kind, key }) => kind !== 'symbol' && key !== 'the' && !CELEBRATION_WORDS.has(key),
  );
  const isHeadingStart = (index: number): boolean =>
    index === 0 || ['\n', 's'].includes(words[index - 1].key);
  if (words.some(({ key }, index) => key === 'افراح' && isHeadingStart(index))) return true;
  return findPhrases(words, OCCASION_PHRASES).some(({ start, end, value }) => {
    const isTopic = isFamilyOccasion(value) && end < words.length && isTopicWord(words[end]);
    return value !== 'unrelated' && !isTopic && isHeadingStart(start);
  });
}

/** Returns true if a text reads as a card or an announcement, although it has no words of invitation. */
export function hasCardLayout(tokens: Token[]): boolean {
  const lineCount = tokens.filter(({ kind }) => kind === 'lineBreak').length + 1;
  const cardPhraseCount = findPhrases(tokens, CARD_PHRASES).length;
  if (lineCount >= MIN_CARD_LINE_COUNT) return cardPhraseCount > 1 || hasOccasionHeading(tokens);
  return hasOccasionHeading(tokens) && (cardPhraseCount > 0 || tokens.some(({ kind }) => kind === 'number'));
}
