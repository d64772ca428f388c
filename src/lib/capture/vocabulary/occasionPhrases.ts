import type { OccasionType } from '../../event/Event';
import {
  AMBIGUOUS_ENGAGEMENT_WORD,
  OCCASION_PREFIX_WORDS,
  OCCASION_SYNONYMS,
  OCCASION_TITLE_WORDS,
} from '../../event/occasionWords';
import { createLexicon, createPhraseSet, NOUN_PREFIXES } from './Lexicon';

function listTitleWords(type: OccasionType): string {
  return [...Object.values(OCCASION_TITLE_WORDS[type]), ...OCCASION_SYNONYMS[type]].join(',');
}

/** An `unrelated` phrase contains an occasion word in another sense; it wins as the longer match. */
export const OCCASION_PHRASES = createLexicon<OccasionType | 'unrelated'>(
  {
    wedding: `${listTitleWords('wedding')}, لحضور فرح, دعوة فرح, فرح ابني, فرح بنتي, فرح أخويا, فرح أختي,
      زواجي, زواجه, زواجها, زواجنا, زواجهما, زفافي, زفافه, زفافها, زفافنا, زفافهما, زفافهم, عرسي, عرسه,
      عرسنا, إكليل, walima, waleema, walimah, valima, marriage of, marriage ceremony, getting married,
      tying the knot, tie the knot`,
    engagement: `${listTitleWords('engagement')}, ${AMBIGUOUS_ENGAGEMENT_WORD}, ملچة, ملجة, ملكتي, ملچتي,
      ملجتي, ملكته, ملكتها, ملكتنا, خطوبتي, خطوبتنا, خطوبته, خطوبتها, خطوبتهما, خطبتي, عقد القران,
      يعقد قران, سيعقد قران, حفل قران, عقد قراني, عقد قرانه, عقد قرانها, عقد قراننا, عقد قرانهما, عقد نكاح,
      عقد النكاح, عقد زواج, كتب كتاب, كتب الكتاب, كتب كتابي, كتب كتابنا, جاهة, حفل شبكة, قراءة فاتحة,
      nikah, nikkah, milka, milkah, melcha, katb kitab, katb el kitab, katb ketab, engaged,
      getting engaged`,
    aqeeqah: `${listTitleWords('aqeeqah')}, عقيقته, عقيقتها, تميمته, تميمتها, تمايم, تمايمه, سمايته, سبوع,
      طلوعة, aqiqa, aqeeqa, akika`,
    graduation: `${listTitleWords('graduation')}, تخرجي, تخرجه, تخرجها, تخرجنا, تخرجهم, تخريج, grad party,
      commencement`,
    dinner: `${listTitleWords('dinner')}, عشا, عشاكم, عشاك, عشاكن, عشانا, عشاءكم, عشاؤكم, عزومة, عزيمتي,
      عزيمتنا, تتعشون, تتعشى, تعشوا, تتعشوا, supper, banquet`,
    other: `غداء, الغدا, غداكم, غداك, إفطار, فطور, فطوركم, ريوق, سحور, سحوركم, غبقة, غبقتنا, غبقته, غبقتها,
      اجتماعها, اجتماعنا, لقائها, لقائنا, معايدة, تكريم, تقاعد, افتتاح, تدشين, غمرة, حناء, حنة, ليلة حنا,
      ليلة الحنا, جلوة, قرقيعان, عيد ميلاد, لقاء, ملتقى, اجتماع العائلة, اجتماع الأسرة, اجتماع السنوي,
      اجتماع العائلي, اجتماع القبيلة, توديع, وداع, أمسية, نزالة, lunch, brunch, breakfast, iftar, suhoor,
      ghabga, birthday, henna, mehndi, farewell, retirement, anniversary, housewarming, baby shower,
      bridal shower, gathering, opening, bbq, ذكرى زواج, wedding anniversary`,
    unrelated: `صلاة العشاء, صلاة العشا, بعد العشاء, بعد العشا, عقب العشاء, عقب العشا, أذان العشاء,
      خطبة الجمعة, قاعة الملكة, قصر الملكة, صالة الملكة, شارع الملكة, قاعة زفاف, قاعة الزفاف, wedding hall,
      banquet hall`,
  },
  [...NOUN_PREFIXES, 'عال', 'حفل'],
);

/** Wording that implies an occasion without naming it. */
export const OCCASION_HINTS = createLexicon(
  {
    wedding: `أفراح, عريس, عروس, عروسين, معرس, زفة, على كريمة, بارك الله لهما, بارك لهما, مودة ورحمة,
      فرحنا, فرحي, العاقبة عندكم, فرحة العمر, marriage, bride, groom, together with their families`,
    aqeeqah: `مولود, مولودة, مولوده, مولودنا, مولودتنا, مولودها, مولودتها, مولودته, مولودهم, مولودي,
      أسميناه, أسميناها, سميناه, سميناها, newborn, baby boy, baby girl`,
    graduation:
      'خريج, خريجة, خريجين, خريجات, تخرجت, درجة الدكتوراه, درجة الماجستير, class of, graduated, graduate',
    unrelated: `قاعة أفراح, قاعة الأفراح, صالة أفراح, صالة الأفراح, قصر الأفراح, للأفراح, دامت الأفراح,
      قاعة العروس, عامرة بالأفراح, دامت أفراحكم`,
  },
  NOUN_PREFIXES.filter((prefix) => prefix !== 'لل'),
);

/** Words for an event of no particular type. */
export const CELEBRATION_WORDS = createPhraseSet(
  `${OCCASION_PREFIX_WORDS.join(', ')}, ${listTitleWords('other')}, احتفال, حفلنا, سهرة, استقبال, فرحتنا,
   فرحتي, فرحة, party, ceremony, celebration, celebrate, reception, invitation`,
  NOUN_PREFIXES,
);

/** Returns true for an occasion in a person's life, as opposed to a meal or a gathering. */
export function isFamilyOccasion(type: OccasionType | 'unrelated' | null): boolean {
  return type === 'wedding' || type === 'engagement' || type === 'aqeeqah' || type === 'graduation';
}
