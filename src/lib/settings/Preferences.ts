import { DEFAULT_REMINDERS, type Reminder } from '../reminder/Reminder';
import type { NumeralStyle } from '../text/digits';

export const LOCALES = ['ar', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that belong to the user rather than to one device. */
export interface Preferences {
  locale: Locale;
  /** Null until the user chooses; the style then follows `locale`. */
  numerals: NumeralStyle | null;
  appearance: Appearance;
  defaultReminders: Reminder[];
}

export interface TimestampedPreferences extends Preferences {
  /** When the user last changed each preference. An untouched default has no entry. */
  updatedAt: Partial<Record<keyof Preferences, number>>;
}

export const DEFAULT_PREFERENCES: Preferences = {
  locale: 'ar',
  numerals: null,
  appearance: 'system',
  defaultReminders: DEFAULT_REMINDERS,
};

export function resolveNumerals({
  locale,
  numerals,
}: Pick<Preferences, 'locale' | 'numerals'>): NumeralStyle {
  return numerals ?? (locale === 'ar' ? 'arabicIndic' : 'latin');
}
