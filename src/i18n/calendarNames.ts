import type { CalendarSystem } from '@/lib/date/calendarSystem';
import type { DayPeriod } from '@/lib/date/localTime';
import type { Locale } from '@/lib/settings/Preferences';

interface CalendarNames {
  /** Sunday first. */
  weekdays: string[];
  shortWeekdays: string[];
  periods: Record<DayPeriod, string>;
  months: Record<CalendarSystem, string[]>;
}

/** `Intl.DateTimeFormat` on Hermes differs between platforms, so the names come from this table. */
// prettier-ignore
export const CALENDAR_NAMES: Record<Locale, CalendarNames> = {
  ar: {
    periods: { am: 'ص', pm: 'م' },
    weekdays: ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'],
    shortWeekdays: ['أحد', 'اثنين', 'ثلاثاء', 'أربعاء', 'خميس', 'جمعة', 'سبت'],
    months: {
      gregorian: [
        'يناير', 'فبراير', 'مارس', 'أبريل', 'مايو', 'يونيو',
        'يوليو', 'أغسطس', 'سبتمبر', 'أكتوبر', 'نوفمبر', 'ديسمبر',
      ],
      hijri: [
        'محرم', 'صفر', 'ربيع الأول', 'ربيع الآخر', 'جمادى الأولى', 'جمادى الآخرة',
        'رجب', 'شعبان', 'رمضان', 'شوال', 'ذو القعدة', 'ذو الحجة',
      ],
    },
  },
  en: {
    periods: { am: 'AM', pm: 'PM' },
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    months: {
      gregorian: [
        'January', 'February', 'March', 'April', 'May', 'June',
        'July', 'August', 'September', 'October', 'November', 'December',
      ],
      hijri: [
        'Muharram', 'Safar', 'Rabi I', 'Rabi II', 'Jumada I', 'Jumada II',
        'Rajab', 'Shaban', 'Ramadan', 'Shawwal', 'Dhul Qadah', 'Dhul Hijjah',
      ],
    },
  },
};
