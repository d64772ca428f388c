import type { EntryRequest } from '../../src/lib/api/schemas';
import { getAllowedDateRange, isDateInRange } from '../../src/lib/date/dateRange';
import type { LocalDate } from '../../src/lib/date/localDate';
import { RequestError } from '../http/RequestError';
import { sanitizeText } from '../text/sanitizeText';
import { joinFamilyNames } from './joinFamilyNames';

export interface EntryDetails {
  tribeId: string;
  date: LocalDate;
  familyNames: string;
  city: string;
}

function requireText(text: string): string {
  const sanitizedText = sanitizeText(text);
  if (!sanitizedText) throw new RequestError('invalid_request');
  return sanitizedText;
}

/** Returns the fields as they will be published, or throws `invalid_date` or `invalid_request`. */
export function validateEntry(request: EntryRequest, today: LocalDate): EntryDetails {
  const dateRange = { ...getAllowedDateRange(today), minDate: today };
  if (!isDateInRange(request.date, dateRange)) throw new RequestError('invalid_date');

  return {
    tribeId: request.tribeId,
    date: request.date,
    familyNames: joinFamilyNames(requireText(request.groomFamilyName), requireText(request.brideFamilyName)),
    city: requireText(request.city),
  };
}
