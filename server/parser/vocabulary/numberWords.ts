import {
  CONJUNCTION_PREFIXES,
  createNumberedLexicon,
  createPhraseSet,
} from '../../../src/lib/capture/vocabulary/Lexicon';

/** Ordinals and cardinals, with their dialect forms. */
export const UNIT_WORDS = createNumberedLexicon(
  1,
  [
    'الأول, للأول, أول, غرة, الحادي, للحادي, الحادية, الواحد, الواحدة, واحد, وحدة, one, first',
    'الثاني, للثاني, الثانية, ثاني, اثنين, اثنان, ثنتين, اتنين, two, second',
    'الثالث, للثالث, الثالثة, ثالث, ثلاث, ثلاثة, تلاتة, three, third',
    'الرابع, للرابع, الرابعة, رابع, أربع, أربعة, four, fourth',
    'الخامس, للخامس, الخامسة, خامس, خمس, خمسة, five, fifth',
    'السادس, للسادس, السادسة, سادس, ست, ستة, six, sixth',
    'السابع, للسابع, السابعة, سابع, سبع, سبعة, seven, seventh',
    'الثامن, للثامن, الثامنة, ثمان, ثماني, ثمانية, تمانية, eight, eighth',
    'التاسع, للتاسع, التاسعة, تسع, تسعة, nine, ninth',
    'العاشر, للعاشر, العاشرة, عشر, عشرة, ten, tenth',
    'إحدعش, حدعش, حداشر, احداعش, إحدى عشر, eleven, eleventh',
    'اثنعش, ثنعش, اطنعش, اتناشر, اثنا عشر, twelve, twelfth',
    'thirteenth',
    'fourteenth',
    'fifteen, fifteenth',
    'sixteenth',
    'seventeenth',
    'eighteenth',
    'nineteenth',
  ],
  CONJUNCTION_PREFIXES,
);

export const TEEN_SUFFIXES = createPhraseSet('عشر, عشرة');

/** The value is the number of tens. */
export const TENS_WORDS = createNumberedLexicon(
  2,
  [
    'عشرين, عشرون, العشرين, العشرون, twenty, twentieth',
    'ثلاثين, ثلاثون, الثلاثين, الثلاثون, thirty, thirtieth',
    'أربعين, أربعون, forty',
    'خمسين, خمسون, fifty',
  ],
  CONJUNCTION_PREFIXES,
);
