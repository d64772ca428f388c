import { createPhraseSet, findPhrases } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { findInvitationStart } from '../findInvitationStart';
import { getKind, getLine, isLineEnd, isWholeLine } from '../tokens';
import type { TimeMention } from './findTimeMentions';
import { isAbbreviatedDayPart, isClockPart } from './readClock';

const CHAT_INTERFACE_PHRASES = createPhraseSet(
  `متصل الآن, متصل, آخر ظهور, إعادة توجيهها, معاد توجيهها, محولة, مراسلة, اكتب رسالة, واتساب, online, last seen,
   forwarded, type a message, whatsapp, imessage, delivered, ✓, ✔`,
);
const MAX_STATUS_BAR_WORD_COUNT = 4;

/** Returns true for 9:41 and 9:41 PM, the formats that a phone prints. */
function hasTimestampFormat(tokens: Token[], { start, end, clock, endClock }: TimeMention): boolean {
  if (clock.hasMarker || endClock) return false;
  const isDigital = isClockPart(tokens, start) || isClockPart(tokens, start + 1);
  return isDigital && (getKind(tokens, end - 1) === 'number' || isAbbreviatedDayPart(tokens, end - 1));
}

function countWordsInLine(tokens: Token[], index: number): number {
  const { start, end } = getLine(tokens, index);
  return tokens.slice(start, end).filter(({ kind }) => kind === 'word').length;
}

/** Drops the status-bar clock and the message timestamps of a screenshot. */
export function dropTimestamps(tokens: Token[], mentions: TimeMention[]): TimeMention[] {
  const suspects = mentions.filter((mention) => hasTimestampFormat(tokens, mention));
  if (suspects.length === 0) return mentions;

  const invitationStart = findInvitationStart(tokens);
  const isInHeader = ({ start, clock }: TimeMention): boolean =>
    start < invitationStart &&
    countWordsInLine(tokens, start) <= MAX_STATUS_BAR_WORD_COUNT &&
    (clock.dayPart === null || clock.minute % 15 !== 0 || mentions.length > 1);
  const isChat =
    findPhrases(tokens, CHAT_INTERFACE_PHRASES).length > 0 ||
    suspects.some((mention) => mention.clock.minute % 5 !== 0 && !isInHeader(mention));
  const isScreenshot = isChat || suspects.some(isInHeader);
  const hasSeveralLines = tokens.some(({ kind }) => kind === 'lineBreak');

  // Events start on the quarter hour; most messages are not sent on one.
  const isMessageTimestamp = (mention: TimeMention): boolean => {
    if (!hasSeveralLines || !isLineEnd(tokens, mention.end)) return false;
    if (mention.clock.minute % 15 !== 0) return isScreenshot;
    return isChat && isWholeLine(tokens, mention) && mention === suspects.at(-1);
  };
  const timestamps = new Set(
    suspects.filter((mention) => isInHeader(mention) || isMessageTimestamp(mention)),
  );
  return mentions.filter((mention) => !timestamps.has(mention));
}
