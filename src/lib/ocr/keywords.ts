import { normalizeText } from '../text/normalizeText';

const KEYWORDS = `
  الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت
  يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر
  محرم صفر ربيع جمادى رجب شعبان رمضان شوال ذو ذي القعدة الحجة الأول الأولى الآخر الآخرة الثاني الثانية
  يوم الموافق بتاريخ الساعة تمام مساء صباحاً ظهراً عصراً إلى حتى م هـ ص
  يتشرف تتشرف بدعوتكم لحضور حفل زواج زفاف خطوبة عقيقة تخرج عشاء قاعة فندق صالة استراحة`
  .trim()
  .split(/\s+/);

/** The only words taken from the digits model, which reads letters roughly, by normalised spelling. */
export const KEYWORD_SPELLINGS = new Map(KEYWORDS.map((keyword) => [normalizeText(keyword), keyword]));
