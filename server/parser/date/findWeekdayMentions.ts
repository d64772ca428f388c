import { WEEKDAYS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { INVITATION_VERBS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { findPhrases, type Match, matchPhrase, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { DAYS_PER_WEEK } from '../../../src/lib/date/localDate';
import { selectEventMentions } from '../selectEventMentions';
import { getKey } from '../tokens';
import { NAME_CONNECTORS } from '../vocabulary/nameWords';
import { PAST_WORDS } from '../vocabulary/scheduleWords';

/** `value` is 0 for Sunday. */
export interface WeekdayMention extends Match<number> {
  /** True for ليلة الجمعة, which is Thursday evening; `value` is then Thursday. */
  isEve: boolean;
}

const FAMILY_VENUE_KEYS = ['ديوان', 'ديوانيه', 'مجلس', 'قاعه', 'صاله', 'استراحه', 'مزرعه'];

/** الخميس and الجمعة are also family names. */
function isFamilyName(tokens: Token[], { start, end }: Span): boolean {
  return (
    matchPhrase(tokens, end, INVITATION_VERBS)?.value === 'complement' ||
    matchPhrase(tokens, start - 1, NAME_CONNECTORS) !== null ||
    FAMILY_VENUE_KEYS.includes(getKey(tokens, start - 1))
  );
}

/** Returns the weekdays that can be the event's. An eve counts only if no day is named directly. */
export function findWeekdayMentions(tokens: Token[]): WeekdayMention[] {
  const mentions = findPhrases(tokens, WEEKDAYS)
    .filter((match) => !isFamilyName(tokens, match) && !matchPhrase(tokens, match.end, PAST_WORDS))
    .map((match) => {
      const isEve = getKey(tokens, match.start - 1) === 'ليله';
      return {
        ...match,
        isEve,
        value: isEve ? (match.value + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK : match.value,
      };
    });
  const eventMentions = selectEventMentions(tokens, mentions);
  const directMentions = eventMentions.filter(({ isEve }) => !isEve);
  return directMentions.length > 0 ? directMentions : eventMentions;
}
