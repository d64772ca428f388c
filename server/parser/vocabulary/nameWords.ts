import { createPhraseSet } from '../../../src/lib/capture/vocabulary/Lexicon';

/** These begin a name and are kept, though an honorific after them is dropped. */
export const RELATION_WORDS = createPhraseSet(
  `حرم, أرملة, أبناء, أولاد, عيال, أنجال, أحفاد, بنات, إخوان, عائلة, عائلتا, عائلتي, عائلات, أسرة, أسرتا,
   قبيلة, عشيرة, والدة, والد, family of, the family of, the families of`,
);

/** العشا عند أبو فهد */
export const HOST_PREPOSITIONS = createPhraseSet('عند');

export const SIGNATURE_WORDS = createPhraseSet('عائلة, أسرة, أبناء, أبو, بو, أم');

/** The word after one of these always belongs to the name. */
export const NAME_CONNECTORS = createPhraseSet(
  'بن, ابن, بنت, أبو, أبي, بو, أم, آل, عبد, بني, bin, bint, ibn, abu, umm, um, al, el',
);

/** The hosts' unnamed companions, as in سعد وعائلته, and other words that can stand in a list of names. */
export const NAME_LIST_FILLERS = createPhraseSet(
  `و, and, كل من, عائلته, عائلتها, عائلتهما, عائلاتهم, العائلة, أسرته, حرمه, عقيلته, زوجته, أبناؤه, أبنائه,
   أبناءه, أولاده, إخوانه, إخوته, إخوانهم, أبناؤهم, بناتها, أخواتها, عياله, الكريمة, الكرام, رحمه الله,
   يرحمه الله, حفظه الله, family, cordially, joyfully, warmly, would like to, are pleased to,
   are delighted to, is pleased to, together with their families`,
);

/** Names and nouns whose first letter is not the conjunction و. */
export const WORDS_WITH_INITIAL_WAW = createPhraseSet(
  `وليد, وائل, وسام, وسيم, وسمي, وسمية, وجدان, وجدي, وعد, وفاء, وفا, وداد, وديع, وديمة, ود, وضحى, وضحة,
   وضحا, وضاح, ورد, وردة, ورود, وصال, وئام, ولاء, وهيب, وهبة, وحيد, وجيه, وسن, وتين, وهج, وافي, وصايف, وجد,
   وريف, وقاص, ونيس, وزارة, وكالة, وحدة, وليمة, وداع, واحة, وادي, والد, والدة, والده, والدي, والدنا, ولد,
   ولده, ولدها, ولدهم, ولدهما, ولدنا, ولدي, ولديه, ولديهما, ولديهم, ولدينا, ولديها, وليدي`,
);

/** Phrases after which the subject is named. */
export const SUBJECT_INTRODUCERS = createPhraseSet(
  `أسميناه, أسميناها, سميناه, سميناها, سميته, سميتها, أسميته, أسميتها, أسماه, سماه, اسمه, اسمها, على شرف,
   تكريما ل, بقدوم, قدوم, بمناسبة عودة, بعودة, بمناسبة سلامة, بسلامة, ترقية, حصول, تعيين, in honor of,
   in honour of, honoring, honouring, named, welcome, welcoming, celebrate with, celebrating, birth of,
   arrival of`,
  ['و'],
);

/** Words between an occasion and its subject. */
export const SUBJECT_FILLERS = createPhraseSet(
  'كل من, حق, حقت, مال, of, for, our, their, his, her, my, beloved, dear, little, eldest, ceremony, party, reception, celebration, dinner',
);
