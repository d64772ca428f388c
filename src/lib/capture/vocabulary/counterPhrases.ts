import { createLexicon, NOUN_PREFIXES } from './Lexicon';

const ADVERT_PHRASES = `احجز, احجزي, احجزوا, للحجز, خصم, خصومات, تخفيضات, عروض, عروضنا, عرض خاص, العرض ساري, باقات,
  باقة, أسعار, أسعارنا, سعر, اطلب, اطلبي, اطلبوا, للطلب, تسوق, تسوقي, كوبون, اربح, مجانا, مجاني, مجانية, تشكيلة,
  فرعنا, فروعنا, متجر, متجرنا, تأجير, للإيجار, للبيع, نوفر, خدماتنا, تذاكر, سجل الآن, اشترك, زفافك, زواجك, عرسك,
  للشخص, يوميا, لتجربة, لزيارة, للاستفادة, للتسجيل, التسجيل, للاشتراك, معرض, استمتع, استمتعوا, اكتشف, جناحنا,
  مصورة, مصور, متاحة, على الخاص, عبر الخاص, إيجار, مستأجر, weekly, every friday,
  بخدمتكم, لخدمتكم, بزيارتكم, تواصلكم, لجميع المناسبات, لكافة المناسبات, لشخصين, كل جمعة, كل خميس, تنسيق حفلات,
  كوشات, قهوجيين, نقدم لكم, لدينا, بأسعار, أفضل الأسعار, لفترة محدودة, مطعمنا, قاعاتنا, زبائننا, حجوزات, متوفر, متوفرة, نموذج, قالب, قابل للتعديل, فلان, grand opening, happy hour,
  تخرجك, مناسبتك, مناسباتكم, packages, package, discount, % off, offer, offers, sale, book now, book your, order now,
  shop, price, prices, promo, tickets, per person, per guest, register, subscribe, unsubscribe, your wedding`;

const TRANSACTION_PHRASES = `عميلنا, عزيزي العميل, عملاءنا, عملائنا, حسابك, حسابكم رقم,
  عبر حسابكم, في حسابكم, من حسابكم, حساب التوفير, حساب جاري,
  رصيد, رصيدك, مبلغ, فاتورة, سداد,
  حولت, تحويل, إيداع, شراء, إعانة, تم تأكيد, تم حجز, رقم الطلب, is confirmed, your table, your flight, your stay, check in,
  إقامتك, إقامتكم, غرفتك, رحلتك, نزلائنا, ضيفنا العزيز, أهلا بك في, اشتراكك, نقاطك, بطاقتك, delivery,
  حوالة, تمويل, قرض, قسط, عربون, سند قبض, طلبك, طلبكم, حجزك, حجزكم, رقم الحجز, تأكيد الحجز, شحنتك, توصيل, بياناتك,
  بياناتكم, رمز التحقق, توثيق, وثيقة, your order, your booking, your reservation, your account, booking confirmed,
  reservation confirmed, table for, dear customer, invoice, receipt, payment, transfer, deposit, balance,
  boarding, check-in, verification code`;

const APPOINTMENT_PHRASES = `موعدك, موعدكم, عيادة, فحص, عزيزي المراجع, محكمة, دعوى, مقابلة, اختبار, اختبارات, ورشة,
  لقاح, المستفيد, تعميم, عمادة, استلام, يجب, شروط, مؤتمر, منتدى, حملة, وظيفة, وظائف, conference, deadline,
  دورة, بعنوان, خطبة الجمعة, جلسة الصلح, بخصوص, لمناقشة, قاعة الاجتماعات, مواعيد العمل, ساعات العمل, أوقات العمل, مفتوح الآن,
  طلاق, إجازة الزواج, تمت الموافقة, google meet, review,
  ندوة, محاضرة, ويبينار, استبيان, الجمعية العمومية, الجمعية العامة, أولياء الأمور, ولي الأمر,
  مجلس الآباء, جدول الأعمال, طلب إجازة, إجازة زواج, تبرع, تطعيم, appointment, clinic, interview, webinar, workshop,
  meeting, zoom, teams, agenda, survey, linkedin, leave request`;

const REPLY_PHRASES = `أعتذر عن, أعتذر منك, اعذرني, اعذروني, ما أقدر, ما راح أقدر, ما بقدر, لن أتمكن, وصلتني, وصلتنا,
  شكر وتقدير, بخالص الشكر, بجزيل الشكر, بالشكر, شكرا على, شكرا لكل, شكرا لكم على, نشكر كل, نشكركم على, أشكركم, أشكرك,
  ما قصرتوا, وما قصرتوا, الماضي, الماضية,
  تكنسل, التغى, انلغى, ألغي, دعوتكم الكريمة, على دعوتكم, على دعوتك, على الدعوة, سامحني, سامحوني, المعذرة,
  مشكور, من شرفنا, من شاركنا, تهنئة, نهنئ, أجمل التهاني, أحر التهاني, أسمى آيات, نبارك, إلغاء,
  thank you for, thanks for, can't make, cannot attend, can't attend, won't be able, cancelled`;

const ARTICLE_PHRASES = `عاجل,
  عريسا, عروسا, خريجا, صحيفة, وكالة الأنباء, واس, إحصاء, دراسة تكشف, اقرأ المزيد, بالصور, بالفيديو, احتفل,
  صور من, فنانة, مواقع التواصل, جدول, مهام,
  أقام, أقامت, يرعى, حضر, أعلن, أعلنت, تعلن, officials, announced, according to,
  احتفلت, أقيم, أقيمت, رعى, شهد حفل, وسط حضور, فتوى, ما حكم, رواه, تفسير, طريقة, وصفة, مقادير, نصائح, أفكار, عبارات,
  مسلسل, حلقة, فيلم, مباراة, مواقيت, إمساكية, سعرات, قائمة, تجهيزات, ميزانية, breaking, read more, recipe, episode,
  budget, menu, checklist, to do, ideas, tips, how to, calories`;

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
      000, هدية, دوام, مستشفى, sar, aed, kwd, qar, was, were, last night, are you, gift, flight`,
    conversational: `ما, لا, مو, مب, بس, عشان, علشان, لأن, أبغى, أبغا, ودي, يمكن, إذا, لو, أمس, ترى, طيب, الحين, للحين, أنا, لك, لي,
      معك, معي, تقول, يقول, قال, قالت, نسيت, ذكرني, تذكير, لازم, سمعت, i, my, me, your, can't, don't, need, but, if, say,
      says, said, lol, reminder, مبروك, congratulations, congrats`,
  },
  NOUN_PREFIXES,
);
