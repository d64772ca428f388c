import { createLexicon } from './Lexicon';

/**
 * A `hall` word begins the name of a venue. A `place` word does so only in some contexts, as مجلس also means a
 * council. An `english` word can be anywhere in the name.
 */
export const VENUE_WORDS = createLexicon(
  {
    hall: `قاعة, قاعات, صالة, صالات, قصر, فندق, استراحة, استراحتنا, استراحتي, استراحته, منتجع, شاليه, شاليهات, مخيم,
      مخيمنا, خيمة, مزرعة, مزرعتنا, مزرعتي, مزرعته, ديوانية, ديوانيتنا, ديوانيته, مطعم, مسرح, سبلة, لاونج`,
    place: `مجلس, مجلسنا, مجلسه, مجلسي, ديوان, ديوانه, ديواننا, منزل, منزله, منزلها, منزلهم, منزلنا, منزلي, بيت, بيتنا,
      بيتي, بيته, بيتها, جاخور, عمارة, بيتهم, دار, نادي, مسجد, جامع, حديقة, حدائق, مركز, فيلا, مقهى, كافيه, كوفي, مقر, مأتم, حسينية,
      مضافة, ساحة, برج, أبراج, جمعية, ملعب, استاد, مدرج, عزبة, واحة, شاطئ, مبنى, أرض, ميدان, فضاء, قرية, مجمع, كنيسة, مستشفى`,
    english: `hall, halls, ballroom, hotel, resort, palace, chalet, auditorium, restaurant, club, park, garden,
      gardens, centre, center, majlis, villa, mosque, masjid, cafe, lounge, farm, residence, home, house, tent,
      theatre, theater, arena, beach, terrace, hilton, sheraton, marriott, hyatt, ritz, regis, rotana,
      fairmont, kempinski, four seasons, intercontinental, plaza, complex, rooftop, tower, stadium, pavilion, church`,
  },
  ['ب', 'ال', 'بال', 'ف', 'فال'],
);
