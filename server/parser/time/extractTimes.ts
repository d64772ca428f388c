import { INVITATION_VERBS } from '../../../src/lib/capture/vocabulary/invitationPhrases';
import { findPhrases, type Span } from '../../../src/lib/capture/vocabulary/Lexicon';
import { isFamilyOccasion } from '../../../src/lib/capture/vocabulary/occasionPhrases';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import type { LocalTime } from '../../../src/lib/date/localTime';
import type { OccasionType } from '../../../src/lib/event/Event';
import { type Extraction, NO_VALUE } from '../Extraction';
import { findBest } from '../findBest';
import { selectEventMentions } from '../selectEventMentions';
import {
  findLastPhrase,
  getKind,
  getLine,
  isLineStart,
  isWholeLine,
  maskSpans,
  skipSymbols,
} from '../tokens';
import { DAY_PART_HINTS, TIME_LABELS } from '../vocabulary/scheduleWords';
import { dropTimestamps } from './dropTimestamps';
import type { TimeMention } from './findTimeMentions';
import type { Clock } from './readClock';
import { formatMinute, isUnambiguous, resolveEndMinute, resolveStartMinute } from './resolveClock';

interface LabelledTime extends TimeMention {
  label: 'start' | 'programme' | 'end' | 'none';
}

interface Times {
  startTime: Extraction<LocalTime | null>;
  endTime: Extraction<LocalTime | null>;
}

interface TimeContext {
  hasPrayerTime: boolean;
  occasionType: OccasionType | null;
}

const LABEL_PRIORITIES = { start: 3, none: 1, programme: 0, end: -Infinity };
const EVENING_OCCASIONS: (OccasionType | null)[] = ['wedding', 'engagement'];
const EARLIEST_MORNING_WEDDING_HOUR = 10;
const MAX_HEADING_LENGTH = 3;

/** Returns where the label of `mention` can be: before it, after it, or on a short line above. */
function getLabelSpan(tokens: Token[], mention: Span, previousEnd: number): Span {
  const line = getLine(tokens, mention.start);
  if (!isLineStart(tokens, mention.start))
    return { start: Math.max(line.start, previousEnd), end: mention.start };
  if (!isWholeLine(tokens, mention)) return { start: mention.end, end: line.end };
  const lineAbove = getLine(tokens, line.start - 1);
  const isHeading = lineAbove.end - lineAbove.start <= MAX_HEADING_LENGTH && lineAbove.start >= previousEnd;
  return isHeading ? lineAbove : { start: 0, end: 0 };
}

function labelTimes(tokens: Token[], mentions: TimeMention[]): LabelledTime[] {
  return mentions.map((mention, index) => {
    const span = getLabelSpan(tokens, mention, mentions[index - 1]?.end ?? 0);
    const label = findLastPhrase(tokens, span, TIME_LABELS);
    const isInSentence =
      label !== null &&
      (span.end - label.end > MAX_HEADING_LENGTH || findLastPhrase(tokens, span, INVITATION_VERBS) !== null);
    return { ...mention, label: !label || (isInSentence && label.value !== 'start') ? 'none' : label.value };
  });
}

function extractEndTime(times: LabelledTime[], start: LabelledTime, startMinute: number): LocalTime | null {
  const endClock = times.find(({ label }) => label === 'end')?.clock ?? start.endClock;
  const endMinute = endClock ? resolveEndMinute(endClock, startMinute) : startMinute;
  return endMinute === startMinute ? null : formatMinute(endMinute);
}

/** Times such as 7:01 and 0:40 م are more likely a misreading or a timestamp than the time of an event. */
function isUnusual({ hour, minute }: Clock): boolean {
  return minute % 5 !== 0 || hour === 0;
}

function isGuessedTime({ clock, endClock }: TimeMention, isDayPartImplied: boolean): boolean {
  const clocks = endClock ? [clock, endClock] : [clock];
  return clocks.some(isUnusual) || !(clocks.some(isUnambiguous) || (isDayPartImplied && clock.hour !== 12));
}

/** Returns true if another time has the same label, or if stray digits follow `start`, as in الساعة 6:310. */
function hasAlternative(tokens: Token[], times: LabelledTime[], start: LabelledTime): boolean {
  const hasStrayDigits =
    start.clock.dayPart === null && getKind(tokens, skipSymbols(tokens, start.end)) === 'number';
  return (
    hasStrayDigits ||
    times.some(({ label, clock }) => label === start.label && clock.hour % 12 !== start.clock.hour % 12)
  );
}

/** The start is the reception, not the zaffa or the dinner. A bare hour is in the evening. */
export function extractTimes(tokens: Token[], mentions: TimeMention[], context: TimeContext): Times {
  const times = labelTimes(tokens, selectEventMentions(tokens, dropTimestamps(tokens, mentions)));
  const start = findBest(times, ({ label }) => LABEL_PRIORITIES[label]);
  const isProgrammeItem = start?.label === 'programme' && isFamilyOccasion(context.occasionType);
  if (!start || (isProgrammeItem && context.hasPrayerTime)) {
    const isUncertain = context.hasPrayerTime || tokens.some(({ key }) => key === 'الساعه');
    return { startTime: { value: null, isUncertain }, endTime: NO_VALUE };
  }

  const hints = findPhrases(maskSpans(tokens, mentions), DAY_PART_HINTS);
  const hint = findBest(hints, ({ end }) => -Math.abs(end - start.start))?.value;
  const startMinute = resolveStartMinute(start, hint ?? 'evening');
  const isEveningEvent =
    EVENING_OCCASIONS.includes(context.occasionType) && start.clock.hour < EARLIEST_MORNING_WEDDING_HOUR;
  const isGuess = isGuessedTime(start, hint !== undefined || isEveningEvent);
  const endTime = extractEndTime(times, start, startMinute);
  return {
    startTime: {
      value: formatMinute(startMinute),
      isUncertain: isGuess || isProgrammeItem || hasAlternative(tokens, times, start),
    },
    endTime: { value: endTime, isUncertain: endTime !== null && isGuess },
  };
}
