import { DAY_PARTS, HOUR_MARKERS } from '../../src/lib/capture/vocabulary/calendarWords';
import { WELCOME_PHRASES } from '../../src/lib/capture/vocabulary/filterPhrases';
import { INVITATION_VERBS } from '../../src/lib/capture/vocabulary/invitationPhrases';
import { matchPhrase, type Span } from '../../src/lib/capture/vocabulary/Lexicon';
import { CELEBRATION_WORDS, OCCASION_PHRASES } from '../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../src/lib/capture/vocabulary/tokenizeText';
import { findLastPhrase, getKey, getLine, isLineStart } from './tokens';
import { CORRECTION_PHRASES, SIDE_EVENT_WORDS, UNRELATED_SCHEDULE_PHRASES } from './vocabulary/scheduleWords';

const MAX_INTRODUCTION_LENGTH = 10;
const DEADLINE_PREPOSITIONS = ['قبل', 'اقصاه', 'by', 'before'];
const TARGET_PREPOSITIONS = ['الي', 'ليوم', 'to'];

/** Returns the words before `mention` on its line, or on the line above if that ends in "before". */
function getIntroduction(tokens: Token[], mention: Span): Span {
  const { start } = getLine(tokens, mention.start);
  const isWrapped =
    isLineStart(tokens, mention.start) && DEADLINE_PREPOSITIONS.includes(getKey(tokens, start - 2));
  return isWrapped ? getLine(tokens, start - 2) : { start, end: mention.start };
}

function isUnrelated(tokens: Token[], mention: Span): boolean {
  const introduction = getIntroduction(tokens, mention);
  const phrase = findLastPhrase(tokens, introduction, UNRELATED_SCHEDULE_PHRASES);
  if (!phrase || mention.start - phrase.end > MAX_INTRODUCTION_LENGTH) return false;
  // قبل المغرب and قبل الساعة 8 say when to arrive.
  if (matchPhrase(tokens, phrase.end, DAY_PARTS) ?? matchPhrase(tokens, phrase.end, HOUR_MARKERS))
    return false;
  const remainder = { start: phrase.end, end: introduction.end };
  return ![OCCASION_PHRASES, CELEBRATION_WORDS, INVITATION_VERBS, WELCOME_PHRASES].some((lexicon) =>
    findLastPhrase<unknown>(tokens, remainder, lexicon),
  );
}

/** Returns the index from which mentions are in force: that of "to" in "postponed from … to …". */
function findCorrectionIndex(tokens: Token[], mentions: Span[]): number {
  const lastStart = mentions.at(-1)?.start ?? 0;
  const correction = findLastPhrase(tokens, { start: 0, end: lastStart }, CORRECTION_PHRASES);
  if (!correction) return 0;
  const offset = tokens
    .slice(correction.end, lastStart)
    .findIndex(({ key }) => TARGET_PREPOSITIONS.includes(key));
  return correction.end + Math.max(0, offset);
}

/** Drops the mentions that belong to a deadline, a birth or a side event, or that a correction replaces. */
export function selectEventMentions<Mention extends Span>(tokens: Token[], mentions: Mention[]): Mention[] {
  const relatedMentions = mentions.filter((mention) => !isUnrelated(tokens, mention));
  const correctionIndex = findCorrectionIndex(tokens, relatedMentions);
  const currentMentions = relatedMentions.filter(({ start }) => start >= correctionIndex);
  const mainMentions = currentMentions.filter(
    (mention) => !findLastPhrase(tokens, getIntroduction(tokens, mention), SIDE_EVENT_WORDS),
  );
  return mainMentions.length > 0 ? mainMentions : currentMentions;
}
