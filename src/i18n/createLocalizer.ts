// Hermes has no Intl.PluralRules; without the polyfill i18next selects wrong Arabic plural forms.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { type Locale, type Preferences, resolveNumerals } from '@/lib/settings/Preferences';
import { isolateText } from '@/lib/text/bidi';
import { formatDigits, type NumeralStyle } from '@/lib/text/digits';

import * as ar from './ar';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Direction = 'rtl' | 'ltr';

export interface Localizer extends DateFormatter {
  locale: Locale;
  numerals: NumeralStyle;
  direction: Direction;
  /** In a translation, `{{value, digits}}` applies the numerals and `{{value, isolate}}` marks the user's text. */
  t: TFunction;
  formatNumber(value: number | string): string;
  /** Joins the non-empty `items` with the comma of the language. */
  formatList(items: readonly (string | null | undefined | false)[]): string;
}

export function createLocalizer(preferences: Pick<Preferences, 'locale' | 'numerals'>): Localizer {
  const { locale } = preferences;
  const numerals = resolveNumerals(preferences);
  const formatNumber = (value: number | string): string => formatDigits(value, numerals);

  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { ar: { translation: { ...ar } }, en: { translation: { ...en } } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('digits', formatNumber);
  i18n.services.formatter?.add('isolate', isolateText);
  const { t } = i18n;
  const listSeparator = t('common.listSeparator');

  return {
    locale,
    numerals,
    direction: locale === 'ar' ? 'rtl' : 'ltr',
    t,
    formatNumber,
    formatList: (items) => items.filter(Boolean).join(listSeparator),
    ...createDateFormatter(t, locale, numerals),
  };
}
