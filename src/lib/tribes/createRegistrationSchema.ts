import { object, type ObjectSchema, string } from 'yup';

import { type CountryCode, MAX_ENTRY_TEXT_LENGTH } from '../api/constants';
import { type DateRange, getAllowedDateRange, isDateInRange } from '../date/dateRange';
import type { LocalDate } from '../date/localDate';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { parseMobileNumber } from './parseMobileNumber';

export interface RegistrationValues {
  date: LocalDate;
  groomFamilyName: string;
  brideFamilyName: string;
  city: string;
  /** As typed in the form; validation converts it to E.164. */
  phone: string;
}

export function getRegistrationDateRange(today: LocalDate): DateRange {
  return { ...getAllowedDateRange(today), minDate: today };
}

const textSchema = string().transform(collapseWhitespace).max(MAX_ENTRY_TEXT_LENGTH, 'tooLong');

/** Its messages are keys of the `registration.errors` translations. */
export function createRegistrationSchema(
  today: LocalDate,
  countryCode: CountryCode,
): ObjectSchema<RegistrationValues> {
  return object({
    date: string()
      .defined()
      .test('range', 'dateOutOfRange', (date) => isDateInRange(date, getRegistrationDateRange(today))),
    groomFamilyName: textSchema.required('familyNameRequired'),
    brideFamilyName: textSchema.required('familyNameRequired'),
    city: textSchema.required('cityRequired'),
    phone: string()
      .transform((text) => parseMobileNumber(text, countryCode) ?? '')
      .required('phoneInvalid'),
  });
}
