import { matchPhrase, scanTokens, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { skipPhrases } from '../tokens';
import {
  PRAYER_FILLERS,
  PRAYER_NAMES,
  PRAYER_PREPOSITIONS,
  PRAYER_SUFFIXES,
} from '../vocabulary/scheduleWords';

/** Returns the times that are given by a prayer, as in بعد صلاة العشاء. */
export function findPrayerTimes(tokens: Token[]): Span[] {
  return scanTokens(tokens, (start) => {
    const preposition = matchPhrase(tokens, start, PRAYER_PREPOSITIONS);
    const prayer =
      preposition && matchPhrase(tokens, skipPhrases(tokens, preposition.end, PRAYER_FILLERS), PRAYER_NAMES);
    return prayer && { start, end: skipPhrases(tokens, prayer.end, PRAYER_SUFFIXES) };
  });
}
