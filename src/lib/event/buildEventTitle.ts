import type { Locale } from '../settings/Preferences';
import type { OccasionType } from './Event';
import { OCCASION_TITLE_WORDS } from './occasionWords';
import { stripOccasionWords } from './stripOccasionWords';

export interface TitleFields {
  occasionType: OccasionType;
  subjectName?: string | null;
  hosts?: readonly string[];
}

const ENGLISH_SUBJECT_SEPARATORS: Record<OccasionType, string> = {
  wedding: ' of ',
  engagement: ' of ',
  aqeeqah: ' of ',
  graduation: ' of ',
  dinner: ' for ',
  other: ': ',
};

/** Returns the occasion word followed by the subject or, without one, by the first host. */
export function buildEventTitle({ occasionType, subjectName, hosts }: TitleFields, locale: Locale): string {
  const occasionWord = OCCASION_TITLE_WORDS[occasionType][locale];

  const subject = stripOccasionWords(subjectName ?? '', occasionType);
  if (subject)
    return occasionWord + (locale === 'ar' ? ' ' : ENGLISH_SUBJECT_SEPARATORS[occasionType]) + subject;

  const host = stripOccasionWords(hosts?.[0] ?? '', occasionType);
  if (host) return occasionWord + (locale === 'ar' ? ' ' : ' hosted by ') + host;

  return occasionWord;
}
