import { INVITATION_VERBS } from '../../src/lib/capture/vocabulary/invitationPhrases';
import { findPhrases, type Match } from '../../src/lib/capture/vocabulary/Lexicon';
import {
  CELEBRATION_WORDS,
  isFamilyOccasion,
  OCCASION_HINTS,
  OCCASION_PHRASES,
} from '../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';
import type { OccasionType } from '../../src/lib/event/Event';
import { type Extraction, NO_VALUE } from './Extraction';

function isRelated<Value>(match: Match<Value | 'unrelated'>): match is Match<Value> {
  return match.value !== 'unrelated';
}

function chooseFamilyOccasion(mentions: Match<OccasionType>[]): Extraction<OccasionType> {
  const types = new Set(mentions.map(({ value }) => value));
  // A contract signing that shares a card with the wedding is part of the wedding.
  const value = mentions[0].value === 'engagement' && types.has('wedding') ? 'wedding' : mentions[0].value;
  return { value, isUncertain: types.size > 1 };
}

/** A family occasion outranks the meal that celebrates it. */
export function extractOccasionType(tokens: Token[]): Extraction<OccasionType | null> {
  const mentions = findPhrases(tokens, OCCASION_PHRASES).filter(isRelated<OccasionType>);
  const familyMentions = mentions.filter(({ value }) => isFamilyOccasion(value));
  if (familyMentions.length > 0) return chooseFamilyOccasion(familyMentions);

  const hint = findPhrases<OccasionType | 'unrelated'>(tokens, OCCASION_HINTS).find(isRelated<OccasionType>);
  if (hint && (hint.value !== 'wedding' || mentions[0]?.value !== 'other'))
    return { value: hint.value, isUncertain: true };
  if (mentions.length > 0) {
    // In "farewell dinner" the second word is the occasion.
    const isDinner = mentions[1]?.value === 'dinner' && mentions[1].start === mentions[0].end;
    return { value: isDinner ? 'dinner' : mentions[0].value, isUncertain: false };
  }

  const isEvent =
    findPhrases(tokens, CELEBRATION_WORDS).length + findPhrases(tokens, INVITATION_VERBS).length > 0;
  return isEvent ? { value: 'other', isUncertain: true } : NO_VALUE;
}
