import { CONJUNCTION_PREFIXES, createPhraseSet } from './Lexicon';

/** Phrases that invite, but that other messages use too. */
export const WELCOME_PHRASES = createPhraseSet(
  `حياكم, حياك, حياكن, يحييكم, يحييك, تفضلوا, تعالوا, نلتقي, ننتظركم, ننتظركن, ننتظرك, بانتظاركم, أنتظركم,
   يتشرف, تتشرف, نتشرف, أتشرف, تشرفونا, تشرفنا, شرفونا, تنورونا, نورونا, مستنيينكم, حضوركم, بحضوركم,
   حضوركن, بحضوركن, حضورك, بحضورك, وجودكم, بوجودكم, المعزومين, أنتي معزومة, أنت معزومة, تراك معزومة,
   العاقبة عندكم, لازم تجون, أبيكم تجون, كلكم تجون, أبغاكم تجون, أبيك تحضر, لازم تحضر, لازم تحضرون,
   لازم تجين, الكل مدعو, الجميع مدعو, لازم تجي, لا تتأخرون, فرحتنا, إلا فيكم, إلا بكم, إلا فيك,
   في انتظاركم, تفضل, تفضلي, تفضلن, اقربوا, أشوفكم, نشوفكم, هلا فيكم, هلا بكم, مرحبا بكم, مرحبا بالجميع,
   مشاركتكم, مشاركتنا, تشاركونا, تشاركوني, تشرفوني, تشرفني, تنوروني, تنورينا, نورينا, تنورنا, العشا عندي,
   العشا عندنا, العشاء عندي, الغدا عندي, الغدا عندنا, العزيمة عندي, العزيمة عندنا, سيقام بمشيئة,
   سيقام بإذن, سيقام حفل, يقام حفل, come to my, come to our, join me, join the celebration, الداعي,
   الداعون, الداعية, دعوة زفاف, دعوة زواج, دعوة خطوبة, دعوة عشاء, دعوة تخرج, دعوة عقد قران,
   بهذه المناسبة, بهالمناسبة, are getting engaged,
   wedding invitation, are getting married, we're getting married, rsvp, your presence, see you there,
   together with their families, come over, please come, hope you can, would love to, all welcome`,
  CONJUNCTION_PREFIXES,
);

/** The set phrases of a printed card. */
export const CARD_PHRASES = createPhraseSet(
  `بمشيئة الله, بإذن الله, وذلك, الموافق, بارك الله لهما, مودة ورحمة, بسم الله, اصطحاب الأطفال,
   جنة الأطفال, الزفة, يتشرف, تتشرف, بكل الحب, بكل الود, في تمام, المكان:, god willing, dress code,
   العاقبة عندكم, العقبى لكم, عقبال عندكم, دامت دياركم, &`,
  CONJUNCTION_PREFIXES,
);

export const AT_HOME_PHRASES = createPhraseSet('عندنا, عندي, our place, my place');
