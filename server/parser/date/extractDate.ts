import type { Token } from '../../../src/lib/capture/vocabulary/tokenizeText';
import type { LocalDate } from '../../../src/lib/date/localDate';
import type { Extraction } from '../Extraction';
import { selectEventMentions } from '../selectEventMentions';
import type { DateMention } from './DateMention';
import { findWeekdayMentions } from './findWeekdayMentions';
import { interpretDateMentions } from './interpretDateMentions';
import { reconcileDates } from './reconcileDates';
import { reconcileOcrDates } from './reconcileOcrDates';
import { resolveRelativeDate } from './resolveRelativeDate';

export interface DateOptions {
  /** The day of capture, against which relative and year-less dates are resolved. */
  referenceDate: LocalDate;
  isOcrText?: boolean;
}

export function extractDate(
  tokens: Token[],
  mentions: DateMention[],
  { referenceDate, isOcrText = false }: DateOptions,
): Extraction<LocalDate | null> {
  const weekdays = findWeekdayMentions(tokens);
  const eventMentions = selectEventMentions(tokens, mentions);
  const printedDates = interpretDateMentions(eventMentions, weekdays, referenceDate);
  const printedDate = isOcrText ? reconcileOcrDates(printedDates) : reconcileDates(printedDates);
  if (printedDate) return printedDate;
  // The text prints a date that does not exist, such as 31 February.
  if (eventMentions.length > 0) return { value: null, isUncertain: true };

  const { value, isUncertain } = resolveRelativeDate(tokens, weekdays, referenceDate);
  return { value, isUncertain: isUncertain || isOcrText || value === null };
}
