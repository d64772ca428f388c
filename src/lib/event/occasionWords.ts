import type { Locale } from '../settings/Preferences';
import type { OccasionType } from './Event';

/** The word that begins a title. */
export const OCCASION_TITLE_WORDS: Record<OccasionType, Record<Locale, string>> = {
  wedding: { ar: 'زواج', en: 'Wedding' },
  engagement: { ar: 'خطوبة', en: 'Engagement' },
  aqeeqah: { ar: 'عقيقة', en: 'Aqeeqah' },
  graduation: { ar: 'تخرج', en: 'Graduation' },
  dinner: { ar: 'عشاء', en: 'Dinner' },
  other: { ar: 'مناسبة', en: 'Event' },
};

export const OCCASION_SYNONYMS: Record<OccasionType, string[]> = {
  wedding: ['زفاف', 'عرس'],
  engagement: ['خطبة', 'عقد قران'],
  aqeeqah: ['تميمة', 'سماية', 'aqiqah'],
  graduation: [],
  dinner: ['عزيمة', 'وليمة', 'مأدبة'],
  other: [],
};

/** Means an engagement, and is also a girl's name. */
export const AMBIGUOUS_ENGAGEMENT_WORD = 'ملكة';

/** Words that can precede an occasion word, as in حفل زفاف. */
export const OCCASION_PREFIX_WORDS = ['حفل', 'حفلة', 'دعوة'];
