import { createPhraseSet } from '../../../src/lib/capture/vocabulary/Lexicon';

export const VENUE_LABELS = createPhraseSet(
  `المكان, الموقع, العنوان, مكان الحفل, موقع الحفل, موقع حفلنا, مكان المناسبة, مكان الاحتفال, مقر الحفل,
   القاعة:, الصالة:, 📍, venue, our venue, location, place:, where, address`,
  ['و'],
);

export const VENUE_PREPOSITIONS = createPhraseSet('في, ف, ب, at, @');

/** Words that stand where a venue could, but belong to a button, a notice or a promise of details. */
export const NON_VENUE_WORDS = createPhraseSet(
  `اضغط, اضغطي, انقر, امسح, امسحي, عرض, افتح, فتح, رابط, الرابط, الخريطة, خريطة, خرائط, الباركود, باركود,
   هنا, لاحقا, يحدد, سيحدد, سيتم, مرفق, أدناه, بالأسفل, تحت, برسله, أرسله, click, tap, scan, view, open,
   map, maps, google, link, here, tba, tbd, tbc, details`,
);

/** Before a venue word, these make it part of another phrase, as in إدارة القاعة. */
export const VENUE_POSSESSIONS = createPhraseSet(
  'موقع, إدارة, باب, بوابة, مدخل, دخول, لدخول, داخل, خارج, مواقف, لوكيشن, بجوار, بجانب, خلف, مقابل, أمام, قرب, جنب, شارع, طريق, حي',
);
