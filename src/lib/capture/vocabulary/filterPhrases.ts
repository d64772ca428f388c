import { CONJUNCTION_PREFIXES, createLexicon, createPhraseSet, NOUN_PREFIXES } from './Lexicon';

/** Phrases that invite, but that other messages use too. */
export const WELCOME_PHRASES = createPhraseSet(
  `حياكم, حياك, حياكن, يحييكم, يحييك, تفضلوا, تعالوا, تعالي, نلتقي, ننتظركم, ننتظركن, ننتظرك, بانتظاركم, أنتظركم,
   نتشرف, أتشرف, تشرفونا, تشرفنا, شرفونا, تنورونا, نورونا, مستنيينكم, حضوركم, بحضوركم, حضوركن, بحضوركن, حضورك,
   بحضورك, وجودكم, بوجودكم, المعزومين, معزوم, معزومة, لازم تجون, لازم تجي, لا تتأخرون, فرحتنا, أفراح, rsvp,
   your presence, see you there, together with their families, come over, please come, hope you can,
   would love to, all welcome`,
  CONJUNCTION_PREFIXES,
);

/** The set phrases of a printed card. */
export const CARD_PHRASES = createPhraseSet(
  `بمشيئة الله, بإذن الله, وذلك, الموافق, بارك الله لهما, مودة ورحمة, بسم الله, اصطحاب الأطفال, جنة الأطفال, الزفة,
   god willing, dress code`,
  CONJUNCTION_PREFIXES,
);

const ADVERT_PHRASES = `احجز, احجزي, احجزوا, للحجز, خصم, خصومات, تخفيضات, عروض, عروضنا, عرض خاص, العرض ساري, باقات,
  باقة, أسعار, أسعارنا, سعر, اطلب, اطلبي, اطلبوا, للطلب, تسوق, تسوقي, كوبون, اربح, مجانا, مجاني, مجانية, تشكيلة,
  فرعنا, فروعنا, متجر, متجرنا, تأجير, للإيجار, للبيع, نوفر, خدماتنا, تذاكر, سجل الآن, اشترك, زفافك, زواجك, عرسك,
  تخرجك, مناسبتك, مناسباتكم, packages, package, discount, % off, offer, offers, sale, book now, book your, order now,
  shop, price, prices, promo, tickets, per person, per guest, register, subscribe, unsubscribe, your wedding`;

const TRANSACTION_PHRASES = `عميلنا, عزيزي العميل, عملاءنا, عملائنا, حسابك, حسابكم, رصيد, رصيدك, مبلغ, فاتورة, سداد,
  حوالة, تمويل, قرض, قسط, عربون, سند قبض, طلبك, طلبكم, حجزك, حجزكم, رقم الحجز, تأكيد الحجز, شحنتك, توصيل, بياناتك,
  بياناتكم, رمز التحقق, توثيق, وثيقة, your order, your booking, your reservation, your account, booking confirmed,
  reservation confirmed, table for, dear customer, invoice, receipt, payment, transfer, deposit, balance,
  boarding, check-in, verification code`;

const APPOINTMENT_PHRASES = `موعدك, موعدكم, عيادة, فحص, عزيزي المراجع, محكمة, دعوى, مقابلة, اختبار, اختبارات, ورشة,
  دورة تدريبية, ندوة, محاضرة, ويبينار, استبيان, الجمعية العمومية, الجمعية العامة, أولياء الأمور, ولي الأمر,
  مجلس الآباء, جدول الأعمال, طلب إجازة, إجازة زواج, تبرع, تطعيم, appointment, clinic, interview, webinar, workshop,
  meeting, zoom, teams, agenda, survey, linkedin, leave request`;

const REPLY_PHRASES = `أعتذر عن, أعتذر منك, اعذرني, اعذروني, ما أقدر, ما راح أقدر, ما بقدر, لن أتمكن, وصلتني, وصلتنا,
  شكر وتقدير, بخالص الشكر, بجزيل الشكر, بالشكر, شكرا على, شكرا لكل, شكرا لكم على, نشكر كل, نشكركم على, أشكركم, أشكرك,
  مشكور, من شرفنا, من شاركنا, تهنئة, نهنئ, أجمل التهاني, أحر التهاني, أسمى آيات, نبارك, مبروك, إلغاء, congratulations,
  congrats, thank you for, thanks for, can't make, cannot attend, can't attend, won't be able, cancelled`;

const ARTICLE_PHRASES = `عاجل, صحيفة, وكالة الأنباء, واس, إحصاء, دراسة تكشف, اقرأ المزيد, بالصور, بالفيديو, احتفل,
  احتفلت, أقيم, أقيمت, رعى, شهد حفل, وسط حضور, فتوى, ما حكم, رواه, تفسير, طريقة, وصفة, مقادير, نصائح, أفكار, عبارات,
  مسلسل, حلقة, فيلم, مباراة, مواقيت, إمساكية, سعرات, قائمة, تجهيزات, ميزانية, breaking, read more, recipe, episode,
  checklist, to do, ideas, tips, how to, calories`;

const CONDOLENCE_PHRASES = `عزاء, تعازي, إليه راجعون, وفاة, فقيد, فقيدة, فقيدها, فقيدهم, جنازة, مقبرة, دفن, انتقل إلى,
  انتقلت إلى, funeral, condolences, passed away`;

/** Evidence that a text only mentions an occasion. An invitation seldom has a `strong` phrase. */
export const COUNTER_PHRASES = createLexicon(
  {
    strong: [
      ADVERT_PHRASES,
      TRANSACTION_PHRASES,
      APPOINTMENT_PHRASES,
      REPLY_PHRASES,
      ARTICLE_PHRASES,
      CONDOLENCE_PHRASES,
    ].join(','),
    weak: `؟, ?, ريال, درهم, دينار, ر.س, د.ك, وش, ايش, شنو, شو, متى, وين, مين, كم, هل, كان, كانت, كنت, البارح, البارحة,
      رحت, رحنا, بروح, بتروح, بتروحين, نروح, عندي زواج, عندي عرس, عندي عزيمة, أنا معزوم, فستان, مكياج, صالون,
      هدية, دوام, مستشفى, sar, aed, kwd, qar, was, were, last night, are you, gift, flight`,
  },
  NOUN_PREFIXES,
);
