import {
  CONJUNCTION_PREFIXES,
  createNumberedLexicon,
  createPhraseSet,
} from '../../../src/lib/capture/vocabulary/Lexicon';

/** Ordinals and cardinals, with their dialect forms. */
export const UNIT_WORDS = createNumberedLexicon(
  1,
  [
    'الأول, أول, غرة, الحادي, الحادية, الواحد, الواحدة, واحد, وحدة, one, first',
    'الثاني, الثانية, ثاني, اثنين, اثنان, ثنتين, اتنين, two, second',
    'الثالث, الثالثة, ثالث, ثلاث, ثلاثة, تلاتة, three, third',
    'الرابع, الرابعة, رابع, أربع, أربعة, four, fourth',
    'الخامس, الخامسة, خامس, خمس, خمسة, five, fifth',
    'السادس, السادسة, سادس, ست, ستة, six, sixth',
    'السابع, السابعة, سابع, سبع, سبعة, seven, seventh',
    'الثامن, الثامنة, ثمان, ثماني, ثمانية, تمانية, eight, eighth',
    'التاسع, التاسعة, تسع, تسعة, nine, ninth',
    'العاشر, العاشرة, عشر, عشرة, ten, tenth',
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
