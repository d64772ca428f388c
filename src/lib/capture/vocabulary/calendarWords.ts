import { CONJUNCTION_PREFIXES, createLexicon, createNumberedLexicon, createPhraseSet } from './Lexicon';

/** Gulf, Levantine, Maghrebi and English names. */
export const GREGORIAN_MONTHS = createNumberedLexicon(1, [
  'يناير, كانون الثاني, كانون ثاني, جانفي, january, jan',
  'فبراير, شباط, فيفري, february, feb',
  'مارس, آذار, march, mar',
  'أبريل, نيسان, أفريل, april, apr',
  'مايو, أيار, ماي, may',
  'يونيو, يونيه, حزيران, جوان, june, jun',
  'يوليو, يوليه, يوليوز, تموز, جويلية, july, jul',
  'أغسطس, أوغسطس, آب, أوت, غشت, august, aug',
  'سبتمبر, أيلول, شتنبر, september, sept, sep',
  'أكتوبر, تشرين الأول, تشرين أول, october, oct',
  'نوفمبر, تشرين الثاني, تشرين ثاني, نونبر, november, nov',
  'ديسمبر, دسمبر, كانون الأول, كانون أول, دجنبر, december, dec',
]);

/** Returns each of `firstWords` followed by each of `secondWords`. */
function combineWords(firstWords: string, secondWords: string): string {
  return firstWords
    .split(',')
    .flatMap((firstWord) => secondWords.split(',').map((secondWord) => `${firstWord} ${secondWord}`))
    .join(',');
}

const RABI = "ربيع, rabi, rabi al, rabi al-, rabi' al-, rabi ul, rabiul";
const JUMADA = 'جمادى, جماد, جمادة, jumada, jumada al, jumada al-';
const DHU = "ذو, ذي, ذا, dhul, dhul-, dhu al, dhu al-, dhu'l, dhu'l-, zul, thul";
const FIRST = 'الأول, الأولى, أول, أولى, awwal, awal, ula, i, 1';
const SECOND =
  'الثاني, الثانية, ثاني, ثانية, ثان, الآخر, الآخرة, آخر, آخرة, الأخير, thani, akhir, akhirah, ii, 2';

export const HIJRI_MONTHS = createNumberedLexicon(1, [
  'محرم, المحرم, muharram',
  'صفر, safar',
  combineWords(RABI, FIRST),
  combineWords(RABI, SECOND),
  combineWords(JUMADA, FIRST),
  combineWords(JUMADA, SECOND),
  'رجب, rajab',
  "شعبان, shaban, shaaban, sha'ban",
  'رمضان, ramadan, ramadhan',
  'شوال, shawwal, shawal',
  `ذوالقعدة, القعدة, ${combineWords(DHU, "القعدة, قعدة, qadah, qidah, qa'dah, qi'dah")}`,
  `ذوالحجة, الحجة, ${combineWords(DHU, 'الحجة, حجة, hijjah, hijja')}`,
]);

/** Sunday is 0. The Arabic names need their article, because جمعة and خميس are also given names. */
export const WEEKDAYS = createNumberedLexicon(
  0,
  [
    'الأحد, يوم الحد, sunday, sun',
    'الاثنين, الاتنين, الثنين, monday, mon',
    'الثلاثاء, الثلاثا, الثلوث, التلات, التلاتا, tuesday, tue, tues',
    'الأربعاء, الأربعا, الربوع, يوم الأربع, wednesday, wed',
    'الخميس, thursday, thu, thur, thurs',
    'الجمعة, اليمعة, friday, fri',
    'السبت, saturday, sat',
  ],
  ['و', 'ه', 'ب', 'يوم'],
);

/** The value is the number of days after the reference date. */
export const RELATIVE_DAYS = createNumberedLexicon(
  0,
  [
    `اليوم, الليلة, هالليلة, هاليوم, هذا المساء, هالمسا, النهاردة, انهاردة, today, tonight, this evening,
     this afternoon`,
    'غدا, غد, اليوم التالي, يوم الغد, مساء الغد, ليلة الغد, ظهر الغد, بكرة, بكرا, باكر, باجر, باچر, tomorrow, tmrw',
    `${combineWords('بعد, عقب', 'غد, غدا, الغد, بكرة, بكرا, باكر, باجر, باچر')}, day after tomorrow`,
  ],
  CONJUNCTION_PREFIXES,
);

export const HOUR_MARKERS = createPhraseSet(
  'الساعة, ساعة, الساع, عالساعة, بالساعة, للساعة, تمام, بتمام, تمام الساعة, بتمام الساعة',
  CONJUNCTION_PREFIXES,
);

export const DAY_PARTS = createLexicon({
  morning: 'ص, صباحا, صباح, الصباح, الصبح, فجرا, الفجر, الضحى, قبل الظهر, am, a.m, morning',
  noon: 'ظهرا, ظهر, الظهر, الضهر, الظهيرة, noon',
  evening: `م, مساء, مساءا, مسا, المساء, المسا, بالمساء, عصرا, عصر, العصر, المغرب, pm, p.m, evening,
    afternoon`,
  night: 'ليلا, الليل, بالليل, بليل, فالليل, الليلة, منتصف الليل, night, tonight, midnight',
});
