import { HOUR_MARKERS, RELATIVE_DAYS, WEEKDAYS } from '../../src/lib/capture/vocabulary/calendarWords';
import { CARD_PHRASES } from '../../src/lib/capture/vocabulary/filterPhrases';
import {
  HOST_LABELS,
  INVITATION_VERBS,
  OPENING_VERBS,
} from '../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase, mergeLexicons } from '../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';
import { CLAUSE_WORDS } from './vocabulary/stopWords';

const CLAUSE_PHRASES = mergeLexicons([
  CLAUSE_WORDS,
  WEEKDAYS,
  RELATIVE_DAYS,
  HOUR_MARKERS,
  OPENING_VERBS,
  INVITATION_VERBS,
  HOST_LABELS,
  CARD_PHRASES,
]);

/** A word that addresses the guests, such as حضوركم. */
const SECOND_PERSON_WORD = /^.{3,}(?:كم|كن)$/;

/** Returns true if the word at `index` cannot continue the name of a person or a venue. */
export function isClauseStart(tokens: Token[], index: number): boolean {
  // The preposition على and the name علي have the same key.
  const { text, key } = tokens[index];
  return (
    text === 'على' || SECOND_PERSON_WORD.test(key) || matchPhrase(tokens, index, CLAUSE_PHRASES) !== null
  );
}
