import {
  ARTICLE_PREFIXES,
  CONJUNCTION_PREFIXES,
  createLexicon,
  createNumberedLexicon,
  createPhraseSet,
} from '../../../src/lib/capture/vocabulary/Lexicon';

export const ERA_SUFFIXES = createLexicon({
  hijri: 'هـ, هج, هجري, هجرية, للهجرة, ah, h',
  gregorian: 'م, ميلادي, ميلادية, ad',
});

/** Words between the day, month and year of a date. */
export const DATE_FILLERS = createPhraseSet(
  'من, شهر, الشهر, لشهر, اليوم, السنة, سنة, لسنة, عام, العام, لعام, of, the, day, month, year, st, nd, rd, th',
);

export const DATE_LABELS = createPhraseSet('يوم, تاريخ, بتاريخ, التاريخ, الموافق, الموعد, date, on the');

/** The value is the number of months after the reference date. */
export const RELATIVE_MONTHS = createNumberedLexicon(0, [
  'هذا الشهر, هالشهر, الشهر الجاري, الشهر الحالي, الجاري, this month',
  'الشهر القادم, الشهر المقبل, الشهر الجاي, الشهر الياي, next month',
]);

export const EID_NAMES = createLexicon({
  fitr: 'عيد الفطر, أيام عيد الفطر, يوم عيد الفطر',
  adha: 'عيد الأضحى, أيام عيد الأضحى, يوم عيد الأضحى',
  either: 'العيد, أيام العيد, يوم العيد, يوم عيد',
});

/** The value is the number of days after the reference date. */
export const DAY_COUNT_UNITS = { day: 1, twoDays: 2, week: 7, twoWeeks: 14 };
export const DAY_COUNT_WORDS = createLexicon<keyof typeof DAY_COUNT_UNITS>({
  day: 'أيام, يوم, يوما, days',
  twoDays: 'يومين',
  week: 'أسبوع, أسابيع, a week, week, weeks',
  twoWeeks: 'أسبوعين',
});

export const NEXT_WEEK_PHRASES = createPhraseSet(
  'الأسبوع القادم, الأسبوع المقبل, الأسبوع الجاي, الأسبوع الياي, الأسبوع اللي جاي, next week',
  ['ب'],
);
export const AFTER_NEXT_PHRASES = createPhraseSet(
  'بعد القادم, بعد القادمة, بعد الجاي, بعد الجاية, اللي بعد الجاي, اللي بعد الجاية, اللي بعده, after next',
);
export const DAY_EPITHETS = createPhraseSet(
  'السعيد, السعيدة, المميز, المميزة, الجميل, الجميلة, المبارك, المباركة, الكبير, الخاص, المنتظر, الموعود, الذي, التي',
);
export const PAST_WORDS = createPhraseSet('الماضي, الماضية, الفائت, اللي فات, اللي فاتت, اللي راح, اللي طاف');

/** Introduces a date or time that is not the event's: a deadline, a birth or a replaced date. */
export const UNRELATED_SCHEDULE_PHRASES = createPhraseSet(
  `قبل, أقصاه, آخر موعد, تأكيد, لتأكيد, التأكيد, للتأكيد, الرد, للاعتذار, بدلا من, بدل, رزقنا, رزقني, رزقت,
   حرر, تاريخ النشر, آخر ظهور, before, rsvp, respond, reply, confirm, instead of, born, last seen, posted,
   sent`,
  CONJUNCTION_PREFIXES,
);

/** A smaller event that a wedding card can list beside the wedding. */
export const SIDE_EVENT_WORDS = createPhraseSet(
  'حناء, حنة, حنا, غمرة, جلوة, سهرة الشباب, حمام العريس, henna, mehndi',
  ARTICLE_PREFIXES,
);

/** What follows one of these replaces the date or time that was given before it. */
export const CORRECTION_PHRASES = createPhraseSet(
  `تعديل, تصحيح, صار, صارت, ليصبح, ليكون, أقصد, تأجيل, تأجل, تأجلت, أجلنا, تقديم موعد, تغيير, تغير,
   الموعد الجديد, postponed, moved, rescheduled, changed, new date, correction`,
  ['و', 'ب'],
);

export const RANGE_CONNECTORS = createPhraseSet(
  '-, –, —, ~, إلى, حتى, لين, إلين, لغاية, ل, to, till, til, until',
  CONJUNCTION_PREFIXES,
);

/** The value is the number of minutes. */
export const FRACTION_MINUTES = { quarter: 15, third: 20, half: 30 };
export const FRACTION_WORDS = createLexicon<keyof typeof FRACTION_MINUTES>(
  { quarter: 'ربع, ربعا, quarter past', third: 'ثلث, ثلثا, تلت', half: 'نصف, نص, half past, half after' },
  ARTICLE_PREFIXES,
);

export const NAMED_HOURS = createLexicon({ noon: 'noon, midday', night: 'منتصف الليل, نص الليل, midnight' });

/** Words between an hour and its part of the day. */
export const DAY_PART_FILLERS = createPhraseSet(
  "دقيقة, دقائق, دقايق, تماما, بعد, عقب, صلاة, من, في, هذا, هذه, o'clock, in the, at, this",
);

/** What a time in a card's programme is the time of. */
export const TIME_LABELS = createLexicon(
  {
    start:
      'استقبال, الحضور, وصول, يبدأ, تبدأ, بداية, بدء, ابتداء, reception, arrival, arrive, doors, starts, begins',
    programme: `زفة, العشاء, العشا, الغداء, بوفيه, دخول العروس, دخول العريس, دخول المعرس, الكيك, تغلق,
      إغلاق, zaffa, zaffah, zaffeh, dinner, buffet, cake, entrance, doors close`,
    end: 'حتى, لغاية, ينتهي, تنتهي, انتهاء, نهاية, ختام, انصراف, until, till, ends, end',
  },
  ARTICLE_PREFIXES,
);

/** Wording anywhere in a text that settles the half of the day of a bare hour. */
export const DAY_PART_HINTS = createLexicon(
  {
    morning:
      'صباح يوم, صباح الجمعة, صباح السبت, الصبح, صباحا, في الصباح, صباح الغد, صباح غد, ريوق, breakfast, brunch',
    noon: 'ظهر يوم, غداء, الغدا, غداكم, غداك, lunch',
    evening: 'مساء, عصر يوم, الليلة, عشاء, عشا, عشاكم, عشاك, غبقة, dinner, tonight, evening',
    night: 'سحور, سحوركم, suhoor',
  },
  [...ARTICLE_PREFIXES, 'لل', 'عال'],
);

export const PRAYER_PREPOSITIONS = createPhraseSet('بعد, عقب, قبل, مع, وقت, after', CONJUNCTION_PREFIXES);
export const PRAYER_FILLERS = createPhraseSet('صلاة, أذان, the, al, salat');
export const PRAYER_NAMES = createPhraseSet(
  `الصلاة, الفجر, الظهر, العصر, المغرب, العشاء, العشا, الجمعة, التراويح, العيد, fajr, dhuhr, zuhr, asr,
   maghrib, isha, jumuah, jumu'ah, jummah, juma, friday prayer, friday prayers, taraweeh`,
);
export const PRAYER_SUFFIXES = createPhraseSet('مباشرة, prayer, prayers');
