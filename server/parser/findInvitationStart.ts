import { INVITATION_VERBS } from '../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase, mergeLexicons } from '../../src/lib/capture/vocabulary/Lexicon';
import { OCCASION_PHRASES } from '../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';
import { getLine } from './tokens';

const INVITATION_PHRASES = mergeLexicons([OCCASION_PHRASES, INVITATION_VERBS]);

/** Returns the index of the first line that invites. In a screenshot, the app's header is above that line. */
export function findInvitationStart(tokens: Token[]): number {
  const phraseIndex = tokens.findIndex((_, index) => matchPhrase(tokens, index, INVITATION_PHRASES));
  return phraseIndex === -1 ? getLine(tokens, 0).end : getLine(tokens, phraseIndex).start;
}
