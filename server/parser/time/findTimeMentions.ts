import { HOUR_MARKERS } from '../../../src/lib/capture/vocabulary/calendarWords';
import { matchPhrase, scanTokens, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { getKind, skipPhrases, skipSeparators } from '../tokens';
import { NAMED_HOURS, RANGE_CONNECTORS } from '../vocabulary/scheduleWords';
import { CONJUNCTIONS } from '../vocabulary/stopWords';
import { type Clock, isAfterBetween, readClock } from './readClock';

/** One time, or a range of two. */
export interface TimeMention extends Span {
  clock: Clock;
  endClock: Clock | null;
}

function readNamedHour(tokens: Token[], start: number): Clock | null {
  const match = matchPhrase(tokens, start, NAMED_HOURS);
  if (!match) return null;
  return {
    start,
    end: match.end,
    hour: 12,
    minute: 0,
    dayPart: match.value,
    hasMarker: false,
    isExplicit: true,
  };
}

function readRangeEnd(tokens: Token[], clock: Clock): Clock | null {
  const isWrapped = getKind(tokens, clock.end) === 'lineBreak' && getKind(tokens, clock.end + 1) === 'word';
  const connectors = isAfterBetween(tokens, clock.start) ? CONJUNCTIONS : RANGE_CONNECTORS;
  const connector = matchPhrase(tokens, isWrapped ? clock.end + 1 : clock.end, connectors);
  if (!connector) return null;
  const hourIndex = skipPhrases(
    tokens,
    getKind(tokens, connector.start) === 'word' ? skipSeparators(tokens, connector.end) : connector.end,
    HOUR_MARKERS,
  );
  return readClock(tokens, hourIndex) ?? readNamedHour(tokens, hourIndex);
}

function readTimeMention(tokens: Token[], start: number): TimeMention | null {
  if (tokens[start].kind === 'symbol') return null;
  const clock = readClock(tokens, start) ?? readNamedHour(tokens, start);
  if (!clock) return null;
  const endClock = readRangeEnd(tokens, clock);
  const isBareRange =
    endClock !== null && ['من', 'from'].includes(tokens[start - 1]?.key) && endClock.hour <= 12;
  if (!clock.isExplicit && !endClock?.isExplicit && !isBareRange) return null;
  return { start: clock.start, end: endClock?.end ?? clock.end, clock, endClock };
}

/** Returns every time and time range, in text order. Dates must be masked in `tokens`. */
export function findTimeMentions(tokens: Token[]): TimeMention[] {
  return scanTokens(tokens, (index) => readTimeMention(tokens, index));
}
