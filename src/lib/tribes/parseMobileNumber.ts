import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { COUNTRY_CODES, type CountryCode } from '../api/constants';
import { toLatinDigits } from '../text/digits';

const SEPARATORS = /[\s\p{Cf}\p{Pd}().]/gu;

/**
 * Returns the E.164 form of a mobile number of a Gulf country, or null. A number without a country calling code
 * is read as one of `defaultCountry`.
 */
export function parseMobileNumber(text: string, defaultCountry?: CountryCode): string | null {
  // Typed in a right-to-left message, the plus sign of a copied number can be at its end.
  const compactText = toLatinDigits(text).replace(SEPARATORS, '').replace(/^00/, '+').replace(/\+$/, '');

  const phoneNumber = [compactText, `+${compactText}`]
    .map((candidate) => parsePhoneNumberFromString(candidate, { defaultCountry, extract: false }))
    .find(
      (candidate) => candidate?.isValid() && COUNTRY_CODES.some((country) => country === candidate.country),
    );
  return phoneNumber?.number ?? null;
}
