import {
  DAY_PARTS,
  GREGORIAN_MONTHS,
  HIJRI_MONTHS,
  HOUR_MARKERS,
  RELATIVE_DAYS,
  WEEKDAYS,
} from './vocabulary/calendarWords';
import { CARD_PHRASES, COUNTER_PHRASES, WELCOME_PHRASES } from './vocabulary/filterPhrases';
import { HOST_LABELS, INVITATION_VERBS, KINSHIP_WORDS, OPENING_VERBS } from './vocabulary/invitationPhrases';
import { findPhrases, type Lexicon } from './vocabulary/Lexicon';
import { LINK_PATTERN } from './vocabulary/linkPattern';
import { CELEBRATION_WORDS, isFamilyOccasion, OCCASION_PHRASES } from './vocabulary/occasionPhrases';
import { type Token, tokenizeText } from './vocabulary/tokenizeText';
import { VENUE_WORDS } from './vocabulary/venueWords';

/** No single weight reaches `MIN_SCORE`, so a text always needs a second cue. */
const CUE_WEIGHTS = {
  formula: 3,
  welcome: 2,
  occasion: 1,
  familyOccasion: 1,
  date: 1,
  venue: 1,
  host: 1,
  cardWording: 0.5,
  time: 0.5,
};
type Cue = keyof typeof CUE_WEIGHTS;

const COUNTER_WEIGHTS = { strong: 4, weak: 1.5 };
const MIN_SCORE = 4;

const NUMERIC_DATE = /[0-9] \/ [0-9]|[0-9] [-.|\\] [0-9]{1,2} [-.|\\] [0-9]/;

function detectCues(tokens: Token[]): Record<Cue, boolean> {
  const hasPhrase = (...lexicons: Lexicon<unknown>[]): boolean =>
    lexicons.some((lexicon) => findPhrases(tokens, lexicon).length > 0);
  const occasions = findPhrases(tokens, OCCASION_PHRASES).filter(({ value }) => value !== 'unrelated');
  const hasFormula = hasPhrase(INVITATION_VERBS);
  const hasNumericDate = NUMERIC_DATE.test(tokens.map(({ key }) => key).join(' '));
  return {
    formula: hasFormula,
    welcome: !hasFormula && hasPhrase(WELCOME_PHRASES),
    occasion: occasions.length > 0,
    familyOccasion: occasions.some(({ value }) => isFamilyOccasion(value)),
    date: hasNumericDate || hasPhrase(WEEKDAYS, RELATIVE_DAYS, GREGORIAN_MONTHS, HIJRI_MONTHS),
    venue: hasPhrase(VENUE_WORDS),
    host: hasPhrase(OPENING_VERBS, HOST_LABELS, KINSHIP_WORDS),
    cardWording: hasPhrase(CARD_PHRASES, CELEBRATION_WORDS),
    time: hasPhrase(HOUR_MARKERS, DAY_PARTS),
  };
}

function sumCounterWeights(tokens: Token[]): number {
  return findPhrases(tokens, COUNTER_PHRASES).reduce((sum, { value }) => sum + COUNTER_WEIGHTS[value], 0);
}

/**
 * Decides on the device whether the text of a screenshot may be sent to the server. It needs an occasion word or
 * an invitation formula, and enough further cues to outweigh the wording of adverts, receipts, news and replies.
 */
export function isLikelyInvitation(text: string): boolean {
  const tokens = tokenizeText(text.replace(LINK_PATTERN, ' '));
  const cues = detectCues(tokens);
  if (!cues.occasion && !cues.formula && !cues.welcome) return false;

  const presentCues = (Object.keys(cues) as Cue[]).filter((cue) => cues[cue]);
  const score = presentCues.reduce((sum, cue) => sum + CUE_WEIGHTS[cue], 0);
  return score - sumCounterWeights(tokens) >= MIN_SCORE;
}
