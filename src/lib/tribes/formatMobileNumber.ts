import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { forceLeftToRight } from '../text/bidi';

/** Returns the number in groups, for display inside a sentence in either language and either numeral style. */
export function formatMobileNumber(phoneE164: string): string {
  const groupedNumber = parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
  return forceLeftToRight(groupedNumber.replaceAll(' ', '\u00A0'));
}
