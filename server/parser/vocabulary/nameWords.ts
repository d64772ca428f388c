import { createPhraseSet } from '../../../src/lib/capture/vocabulary/Lexicon';

/** Honorifics, ranks and epithets, which are dropped from the start of a name. */
export const HONORIFICS = createPhraseSet(
  `الشيخ, الشيخة, السيد, السيدة, السادة, السيدات, السيدان, الآنسة, الدكتور, الدكتورة, دكتور, دكتورة, الأستاذ, الأستاذة,
   أستاذ, المهندس, المهندسة, مهندس, الحاج, الحاجة, الحجي, حجي, المرحوم, المرحومة, المغفور له, المغفور له بإذن الله,
   المرحوم بإذن الله, الشهيد, الفاضل, الفاضلة, الوجيه, الوالد, الوالدة, العم, الخال, الأخ, الأخت, الزميل, الزميلة,
   زميلنا, زميلتنا, صديقنا, صديقتنا, صديقتي, ضيفنا, ضيفه, سعادة, معالي, فضيلة, سمو, صاحب السمو, صاحب السمو الملكي,
   صاحبة السمو, الأمير, الأميرة, رجل الأعمال, الشاعر, الإعلامي, المحامي, المحامية, القاضي, المستشار, السفير, النائب,
   العمدة, المختار, المعلم, المعلمة, المربي, الطبيب, الطبيبة, الصيدلي, الصيدلانية, صيدلانية, المحاسب, الكابتن, الطيار,
   طيار, الملازم, الملازم أول, ملازم, ملازم أول, النقيب, الرائد, المقدم, العقيد, العميد, اللواء, الفريق, الرقيب, الضابط,
   ركن, الركن, متقاعد, المتقاعد, الطالب, الطالبة, الغالي, الغالية, العزيز, العزيزة, الحبيب, الحبيبة, الخلوق, البار,
   البكر, الأكبر, الأصغر, الكبير, الجديد, الجديدة, الأول, الأولى, الصغير, الصغيرة, المصون, الجميلة, المبارك, الميمون,
   د, م, أ, mr, mrs, ms, miss, dr, eng, engr, prof, sheikh, sheikha, shaikh, sayyid, haji, capt, h.e, late, the late`,
);

/** These begin a name and are kept, though an honorific after them is dropped. */
export const RELATION_WORDS = createPhraseSet(
  `حرم, أرملة, أبناء, أولاد, عيال, أنجال, أحفاد, بنات, إخوان, عائلة, عائلتا, عائلتي, عائلات, أسرة, أسرتا, قبيلة, عشيرة,
   والدة, والد, family of, the family of, the families of`,
);

/** The word after one of these always belongs to the name. */
export const NAME_CONNECTORS = createPhraseSet(
  'بن, ابن, بنت, أبو, أبي, بو, أم, آل, عبد, بني, bin, bint, ibn, abu, umm, um, al, el',
);

/** The hosts' unnamed companions, as in سعد وعائلته, and other words that can stand in a list of names. */
export const NAME_LIST_FILLERS = createPhraseSet(
  `و, and, كل من, عائلته, عائلتها, عائلتهما, عائلاتهم, العائلة, أسرته, حرمه, عقيلته, زوجته, أبناؤه, أبنائه, أبناءه, أولاده,
   إخوانه, إخوته, إخوانهم, أبناؤهم, بناتها, أخواتها, عياله, الكريمة, الكرام, رحمه الله, يرحمه الله, حفظه الله, family,
   cordially, joyfully, warmly, would like to, are pleased to, are delighted to, is pleased to, together with their families`,
);

/** Names and nouns whose first letter is not the conjunction و. */
export const WORDS_WITH_INITIAL_WAW = createPhraseSet(
  `وليد, وائل, وسام, وسيم, وسمي, وسمية, وجدان, وجدي, وعد, وفاء, وفا, وداد, وديع, وديمة, ود, وضحى, وضحة, وضحا, وضاح, ورد,
   وردة, ورود, وصال, وئام, ولاء, وهيب, وهبة, وحيد, وجيه, وسن, وتين, وهج, وافي, وصايف, وجد, وريف, وقاص, ونيس, وزارة, وكالة,
   وحدة, وليمة, وداع, واحة, وادي, والد, والدة, والده, والدي, والدنا, ولد, ولده, ولدها, ولدهم, ولدهما, ولدنا, ولدي, ولديه,
   ولديهما, ولديهم, وليدي`,
);

/** Phrases after which the subject is named. */
export const SUBJECT_INTRODUCERS = createPhraseSet(
  `أسميناه, أسميناها, سميناه, سميناها, سميته, سميتها, أسميته, أسميتها, أسماه, سماه, اسمه, اسمها, على شرف, تكريما ل, بقدوم, قدوم,
   عودة, بعودة, سلامة, بسلامة, ترقية, حصول, تعيين, in honor of, in honour of, honoring, honouring, named, welcome, welcoming,
   birth of, arrival of`,
  ['و'],
);

/** Words between an occasion and its subject. */
export const SUBJECT_FILLERS = createPhraseSet(
  'كل من, of, for, our, their, his, her, my, beloved, dear, little, eldest, ceremony, party, reception, celebration, dinner',
);
