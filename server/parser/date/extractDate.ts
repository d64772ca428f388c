import { findPhrases } from '../../../src/lib/capture/vocabulary/Lexicon';
import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import { getWeekdayIndex, type LocalDate } from '../../../src/lib/date/localDate';
import type { Extraction } from '../Extraction';
import { findInvitationStart } from '../findInvitationStart';
import { selectEventMentions } from '../selectEventMentions';
import { CORRECTION_PHRASES } from '../vocabulary/scheduleWords';
import type { DateEvidence, DateMention } from './DateMention';
import { findWeekdayMentions } from './findWeekdayMentions';
import { guessMisreadDate } from './guessMisreadDate';
import { interpretDateMentions } from './interpretDateMentions';
import { reconcileDates } from './reconcileDates';
import { isCredibleReading, reconcileOcrDates } from './reconcileOcrDates';
import { resolveRelativeDate } from './resolveRelativeDate';

export interface DateOptions {
  /** The day of capture, against which relative and year-less dates are resolved. */
  referenceDate: LocalDate;
  isOcrText?: boolean;
}

function resolvePrintedDate(
  tokens: Token[],
  { dates, weekdays }: DateEvidence,
  { referenceDate, isOcrText }: DateOptions,
): Extraction<LocalDate> | null {
  const printedDates = interpretDateMentions(dates, weekdays, referenceDate);
  const hasMisreadMonth = dates.some(({ start, end }) =>
    tokens.slice(start, end).some(({ isRepaired }) => isRepaired),
  );
  if (!isOcrText && !hasMisreadMonth) return reconcileDates(printedDates);

  const guess = printedDates.some(isCredibleReading)
    ? null
    : guessMisreadDate(tokens, { dates, weekdays }, referenceDate);
  return guess === null ? reconcileOcrDates(printedDates) : { value: guess, isUncertain: true };
}

/** Resolves a message's weekday or بكرة if the only printed date, `dividerDate`, is above the message. */
function resolveDateBelowDivider(
  tokens: Token[],
  { dates, weekdays }: DateEvidence,
  dividerDate: LocalDate,
): LocalDate | null {
  const invitationStart = findInvitationStart(tokens);
  const messageWeekdays = weekdays.filter(({ start }) => start >= invitationStart);
  const isEventDate =
    dates.some(({ start }) => start >= invitationStart) ||
    messageWeekdays.some(({ value }) => value === getWeekdayIndex(dividerDate));
  return isEventDate ? null : resolveRelativeDate(tokens, messageWeekdays, dividerDate).value;
}

/** A missing date is flagged too, since the text may give one in a form that was not recognised. */
export function extractDate(
  tokens: Token[],
  mentions: DateMention[],
  options: DateOptions,
): Extraction<LocalDate | null> {
  const { referenceDate, isOcrText = false } = options;
  const evidence = { dates: selectEventMentions(tokens, mentions), weekdays: findWeekdayMentions(tokens) };
  const hasOnlyUnrelatedDates = mentions.length > 0 && evidence.dates.length === 0;
  const date = hasOnlyUnrelatedDates ? null : resolvePrintedDate(tokens, evidence, options);
  if (!date && evidence.dates.length === 0) {
    const { value, isUncertain } = resolveRelativeDate(tokens, evidence.weekdays, referenceDate);
    return { value, isUncertain: isUncertain || isOcrText || value === null };
  }

  if (!date) return { value: null, isUncertain: true };
  if (date.value <= referenceDate) {
    return { value: resolveDateBelowDivider(tokens, evidence, date.value) ?? date.value, isUncertain: true };
  }
  return { ...date, isUncertain: date.isUncertain || findPhrases(tokens, CORRECTION_PHRASES).length > 0 };
}
