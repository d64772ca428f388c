import {
  createLexicon,
  findPhrases,
  NOUN_PREFIXES,
  type Span,
} from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { type Extraction, NO_VALUE } from '../Extraction';
import { findBest } from '../findBest';
import { selectEventMentions } from '../selectEventMentions';
import { joinTokens } from '../tokens';
import { findVenues, hasAttachedPreposition, VENUE_SOURCES } from './findVenues';

const GUEST_GROUPS = createLexicon({ men: 'رجال, men', women: 'نساء, سيدات, ladies, women' }, NOUN_PREFIXES);

function formatVenue(tokens: Token[], venue: Span): string {
  const text = joinTokens(tokens, venue)
    .replace(/[^\p{L}\p{M}\p{N}'&.\- ]/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
  return hasAttachedPreposition(tokens, venue.start) ? text.replace(/^.\p{M}*/u, '') : text;
}

/** Dates and times must be masked in `tokens`. */
export function extractVenueName(tokens: Token[]): Extraction<string | null> {
  const venues = selectEventMentions(tokens, findVenues(tokens));
  const venue = findBest(venues, ({ source }) => VENUE_SOURCES.indexOf(source));
  if (!venue) return NO_VALUE;

  // A card can name one hall for men and another for women.
  const hasSeparateHalls =
    venues.length > 1 && new Set(findPhrases(tokens, GUEST_GROUPS).map(({ value }) => value)).size > 1;
  return { value: formatVenue(tokens, venue), isUncertain: venue.source === 'position' || hasSeparateHalls };
}
