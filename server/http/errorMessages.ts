import type { ApiErrorCode } from '../../src/lib/api/constants';
import type { Locale } from '../../src/lib/settings/Preferences';

/** The app shows these as they are. They hold no digits, because the numeral style is a setting of the app. */
export const ERROR_MESSAGES: Record<Locale, Record<ApiErrorCode, string>> = {
  ar: {
    invalid_request: 'بعض البيانات ناقصة أو غير صحيحة. راجعها وحاول مرة أخرى.',
    invalid_phone: 'تأكد من رقم الجوال. نقبل أرقام جوالات دول الخليج فقط.',
    invalid_date: 'اختر تاريخًا من اليوم فصاعدًا، في هذه السنة أو السنتين القادمتين.',
    code_incorrect: 'الرمز غير صحيح. تأكد منه وحاول مرة أخرى.',
    code_expired: 'انتهت صلاحية الرمز. اطلب رمزًا جديدًا.',
    code_attempts_exhausted: 'انتهت محاولات هذا الرمز. اطلب رمزًا جديدًا.',
    unauthorized: 'نحتاج إلى تأكيد رقمك من جديد. اطلب رمزًا جديدًا.',
    not_found: 'لم نجد ما تبحث عنه.',
    duplicate_entry: 'لديك طلب لهذه الليلة، وما زال قيد المراجعة.',
    payload_too_large: 'النص أطول مما نستطيع قراءته. اختصره وحاول مرة أخرى.',
    resend_too_soon: 'أرسلنا لك رمزًا قبل لحظات. انتظر قليلًا قبل طلب رمز آخر.',
    rate_limited: 'وصلتنا محاولات كثيرة. أمهلنا بعض الوقت ثم حاول مرة أخرى.',
    internal_error: 'حدث خلل من جهتنا. حاول مرة أخرى بعد قليل.',
    sms_failed: 'لم نتمكن من إرسال الرمز إلى جوالك. حاول مرة أخرى.',
    database_unavailable: 'الخدمة متوقفة مؤقتًا. حاول مرة أخرى بعد قليل.',
  },
  en: {
    invalid_request: 'Some details are missing or incorrect. Check them and try again.',
    invalid_phone: 'Check the number. We accept mobile numbers from the Gulf countries only.',
    invalid_date: 'Choose a date from today onwards, in this year or the next two.',
    code_incorrect: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_attempts_exhausted: 'No tries are left for this code. Ask for a new one.',
    unauthorized: 'We need to confirm your number again. Ask for a new code.',
    not_found: 'We couldn’t find what you’re looking for.',
    duplicate_entry: 'You already have a submission for this night, and it’s still in review.',
    payload_too_large: 'That text is too long for us to read. Shorten it and try again.',
    resend_too_soon: 'We sent you a code a moment ago. Wait a little before asking for another.',
    rate_limited: 'There have been too many tries. Please wait a while and try again.',
    internal_error: 'Something went wrong on our side. Try again shortly.',
    sms_failed: 'We couldn’t send the code to your phone. Please try again.',
    database_unavailable: 'The service is unavailable for the moment. Try again shortly.',
  },
};
