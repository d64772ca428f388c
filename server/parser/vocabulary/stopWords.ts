import {
  ARTICLE_PREFIXES,
  CONJUNCTION_PREFIXES,
  createPhraseSet,
} from '../../../src/lib/capture/vocabulary/Lexicon';

export const CONJUNCTIONS = createPhraseSet('و, and, &, +, weds');

/** Words that begin a new part of a sentence, and so end the name of a person or a venue. */
export const CLAUSE_WORDS = createPhraseSet(
  `في, من, إلى, عن, مع, عند, عندي, عندنا, بعد, عقب, قبل, حتى, ذلك, يوم, مساء, صباح يوم, صباح الخير, ظهر,
   عصر, بتاريخ, تاريخ, التاريخ, الوقت, الزمان, الموعد, المكان, مكان, موعد, الموقع, موقع, العنوان, اللوكيشن,
   لوكيشن, لحضور, حضور, الحضور, لتناول, تناول, لمشاركته, لمشاركتها, لمشاركتهم, لمشاركتهما, لمشاركتي,
   بمناسبة, بمشيئة, بإذن, إن, أن, إذا, لو, لا, ما, يا, أو, ثم, قد, كل, بكل, هذا, هذه, هذي, هو, هي, أنا,
   بهذه, بهذا, بهذي, لهذه, بهالمناسبة,
   نحن, احنا, الذي, التي, اللي, حيث, لأن, الله يحييكم, الله يحييك, الله يبارك, الله يوفقه, المقام, المقامة,
   سيقام, يقام, سيكون, يكون, بيكون, راح, تم, الكائن, الكائنة, الواقع, الواقعة, بجوار, بجانب, جنب, خلف,
   مقابل, أمام, قرب, بالقرب, طريق, بطريق, شارع, بشارع, حي, بحي, مخرج, قطعة, الدور, بمدينة, بمحافظة, بمنطقة,
   بولاية, بقرية, بكفر, يرجى, نرجو, الرجاء, نأمل, يمنع, ممنوع, للرجال, للنساء, للاستفسار, للتواصل,
   للاعتذار, فقط, يسرنا, يسعدنا, يشرفنا, يسرني, يسعدني, يشرفني, ترى, تراك, لازم, نفس, بس, عشان, القادم,
   الجاي, الأسبوع, الاستقبال, العشاء, العشا, الغداء, الغدا, الدعوة, المحترم, المحترمة, ابتداء, يبدأ, تبدأ,
   على كريمة, على ابنة, على بنت, على شرف, على الآنسة, على العشا, على العشاء, على الغدا, على الغداء,
   على الساعة, على طريق, on, at, in, to, from, for, with, by, is, are, will, would, has, have, this, next,
   after, we, you, your, i, it, please, kindly, cordially, joyfully, warmly, date, time, venue, location,
   where, when, near, opposite, followed, call, contact, arrival, rsvp, تصميم, نعتذر, اللبس, الزي, امسح,
   امسحي, اضغط, نلتقي, نتشرف, أتشرف, حجزت, inshallah, insha`,
  CONJUNCTION_PREFIXES,
);

/** Common words of greetings, verses and headings, which are not part of a person's name. */
export const NON_NAME_WORDS = createPhraseSet(
  `حمد لله, سلام عليكم, اللهم, بارك, حب, محبة, تقدير, احترام, فرحة, الفرح, السرور, سعادة, قلب, قلوب, أيام,
   أوقات, ليلة, ليالي, لحظات, أجمل, أحلى, أغلى, أهلا, مرحبا, هلا, ألف, مبروك, شكرا, تكتمل, يكتمل, يتم,
   دامت, طعام, وجبة, تفاصيل, برنامج, تنويه, إعلان, بطاقة, رسالة, مراسلة, متصل, قروب, مجموعة, أنت, أمس,
   الآن, منذ, مكرم, مكرمة, كريمة, نجل, ابنة, الثاني, عائلتان, عائلتين, عائلتينا, عائلتيهما, الأهل, قصتنا,
   حكايتنا, العد, باقي, احفظ, اضغط, افتح, اسحب, سنوي, سنوية, عائلي, رمضانية, رمضاني, جميع, كلكم, رجال,
   نساء, شباب, ربع, جماعة, له, لها, لكم, لنا, به, بها, the, of, a, an, our, their, my, his, her, us, all,
   together, families, love, joy, day, night, only, class, ladies, hi, hey, hello, dear, bismillah,
   alhamdulillah, allah, invite, invited, join, save, message, online, forwarded, and, honor, honour,
   event, welcome`,
  ARTICLE_PREFIXES,
);

/** These can host an event but are not its subject. */
export const ORGANIZATION_WORDS = createPhraseSet(
  'وزارة, هيئة, منظمة, سفارة, ديوان, جامعة, كلية, مدرسة, مدارس, معهد, روضة, دفعة, فوج, طلاب, طالبات, طلبة, أطفال, أطفالها, طلابها, طالباتها, طلبتها, قسم, إدارة, شركة, مؤسسة, جمعية, لجنة, مجلس, نادي, مركز',
  ARTICLE_PREFIXES,
);

/** A city after the preposition ب ends a name. Cities with the article need no entry. */
export const CITY_PHRASES = createPhraseSet(
  `بجدة, بمكة, بأبها, بتبوك, بحائل, ببريدة, بعنيزة, بنجران, بجازان, بجيزان, بينبع, بسكاكا, بعرعر, ببيشة,
   بخميس مشيط, بحفر الباطن, بدبي, بأبوظبي, بأبو ظبي, بعجمان, برأس الخيمة, بمسقط, بصلالة, بصحار, بنزوى,
   بصور, بعبري, بعمان, بإربد`,
);
