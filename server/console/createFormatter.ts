import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import type { Tribe } from '../../src/lib/api/schemas';
import type { LocalDate } from '../../src/lib/date/localDate';
import type { Locale } from '../../src/lib/settings/Preferences';
import { GULF_TIME_ZONE } from '../time/getGulfToday';
import { TRIBE_NAME_KEYS } from '../tribes/listTribes';

type DateFormat = (date: Date | LocalDate) => string;

interface Formatter {
  formatDay: DateFormat;
  formatMonth: DateFormat;
  formatDate: DateFormat;
  formatHijriDate: DateFormat;
  formatInstant: DateFormat;
  formatNumber(value: number): string;
  formatPhone(phoneE164: string): string;
  getTribeName(tribe: Tribe): string;
}

const LANGUAGE_TAGS: Record<Locale, string> = { ar: 'ar-u-ca-gregory-nu-arab', en: 'en-GB' };

export function createFormatter(locale: Locale): Formatter {
  const languageTag = LANGUAGE_TAGS[locale];

  // A LocalDate parses as midnight UTC, which is the same date in the Gulf.
  function createDateFormat(options: Intl.DateTimeFormatOptions): DateFormat {
    const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: GULF_TIME_ZONE });
    return (date) => format.format(new Date(date));
  }

  return {
    formatDay: createDateFormat({ day: 'numeric' }),
    formatMonth: createDateFormat({ month: 'short' }),
    formatDate: createDateFormat({ dateStyle: 'full' }),
    formatHijriDate: createDateFormat({ dateStyle: 'long', calendar: 'islamic-umalqura' }),
    formatInstant: createDateFormat({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
    formatNumber: new Intl.NumberFormat(languageTag).format,
    formatPhone: (phoneE164) => parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164,
    getTribeName: (tribe) => tribe[TRIBE_NAME_KEYS[locale]],
  };
}
