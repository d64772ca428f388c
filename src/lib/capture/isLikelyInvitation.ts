import {
  DAY_PARTS,
  GREGORIAN_MONTHS,
  HIJRI_MONTHS,
  HOUR_MARKERS,
  RELATIVE_DAYS,
  WEEKDAYS,
} from './vocabulary/calendarWords';
import { COUNTER_PHRASES } from './vocabulary/counterPhrases';
import { AT_HOME_PHRASES, CARD_PHRASES, WELCOME_PHRASES } from './vocabulary/filterPhrases';
import { hasCardLayout } from './vocabulary/hasCardLayout';
import { HOST_LABELS, INVITATION_VERBS, KINSHIP_WORDS, OPENING_VERBS } from './vocabulary/invitationPhrases';
import { findPhrases, type Lexicon } from './vocabulary/Lexicon';
import { LINK_PATTERN } from './vocabulary/linkPattern';
import {
  CELEBRATION_WORDS,
  isFamilyOccasion,
  OCCASION_HINTS,
  OCCASION_PHRASES,
} from './vocabulary/occasionPhrases';
import { repairMisreadWords } from './vocabulary/repairMisreadWords';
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
  cardWording: 1,
  celebration: 0.5,
  time: 0.5,
};
type Cues = Record<keyof typeof CUE_WEIGHTS, boolean>;
const MIN_SCORE = 4;

/** The less plainly a text invites, the more each phrase of another kind of text counts against it. */
const COUNTER_WEIGHTS = {
  formula: { strong: 4.5, weak: 0.5, conversational: 0 },
  welcome: { strong: 4.5, weak: 1, conversational: 0.25 },
  none: { strong: 4.5, weak: 3, conversational: 2 },
};

const NUMERIC_DATE = /[0-9] \/ [0-9]|[0-9] [^\p{L}0-9\s:] [0-9]{1,2} [^\p{L}0-9\s:] [0-9]/u;

function detectCues(tokens: Token[]): Cues {
  const hasPhrase = (...lexicons: Lexicon<unknown>[]): boolean =>
    lexicons.some((lexicon) => findPhrases(tokens, lexicon).length > 0);
  const occasions = [...findPhrases(tokens, OCCASION_PHRASES), ...findPhrases(tokens, OCCASION_HINTS)];
  const hasFormula = hasPhrase(INVITATION_VERBS);
  return {
    formula: hasFormula,
    welcome: !hasFormula && hasPhrase(WELCOME_PHRASES),
    occasion: occasions.some(({ value }) => value !== 'unrelated'),
    familyOccasion: occasions.some(({ value }) => isFamilyOccasion(value)),
    date:
      hasPhrase(WEEKDAYS, RELATIVE_DAYS, GREGORIAN_MONTHS, HIJRI_MONTHS) ||
      NUMERIC_DATE.test(tokens.map(({ key }) => key).join(' ')),
    venue: hasPhrase(VENUE_WORDS, AT_HOME_PHRASES),
    host: hasPhrase(OPENING_VERBS, HOST_LABELS, KINSHIP_WORDS),
    cardWording: hasPhrase(CARD_PHRASES),
    celebration: hasPhrase(CELEBRATION_WORDS),
    time: hasPhrase(HOUR_MARKERS, DAY_PARTS),
  };
}

function hasPrimaryCue(tokens: Token[], cues: Cues): boolean {
  // Banks and ministries write ندعوكم too, so a formula counts only with something to celebrate,
  // or with all the other parts of a card.
  if (cues.formula && cues.host && cues.date && cues.venue) return true;
  if (cues.formula || cues.welcome) return cues.occasion || cues.celebration;
  return cues.occasion && hasCardLayout(tokens);
}

function getWording(cues: Cues): keyof typeof COUNTER_WEIGHTS {
  if (cues.formula) return 'formula';
  return cues.welcome ? 'welcome' : 'none';
}

/** Each phrase counts once, since a group chat repeats مبروك under a real invitation. */
function sumCounterWeights(tokens: Token[], cues: Cues): number {
  const weights = COUNTER_WEIGHTS[getWording(cues)];
  const strengthsByKey = new Map(
    findPhrases(tokens, COUNTER_PHRASES).map(({ start, value }) => [tokens[start].key, value]),
  );
  return [...strengthsByKey.values()].reduce((sum, strength) => sum + weights[strength], 0);
}

/**
 * Decides on the device whether the text of a screenshot may be sent to the server. It needs an occasion word or
 * an invitation formula, and enough further cues to outweigh the wording of adverts, receipts, news and chat.
 */
export function isLikelyInvitation(text: string): boolean {
  const tokens = repairMisreadWords(tokenizeText(text.replace(LINK_PATTERN, ' ')));
  const cues = detectCues(tokens);
  if (!hasPrimaryCue(tokens, cues)) return false;

  const presentCues = (Object.keys(cues) as (keyof Cues)[]).filter((cue) => cues[cue]);
  const score = presentCues.reduce((sum, cue) => sum + CUE_WEIGHTS[cue], 0);
  return score - sumCounterWeights(tokens, cues) >= MIN_SCORE;
}
