import { createLocalizer } from '@/i18n/createLocalizer';
import { toDateParts } from '@/lib/date/calendarSystem';
import { addDays, type LocalDate } from '@/lib/date/localDate';

export const SAMPLE_NAMES = ['wedding', 'aqeeqah', 'graduation', 'bankMessage'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

/** Returns a fictional message whose date is relative to `today`. `bankMessage` is not an invitation. */
export function buildSampleText(name: SampleName, today: LocalDate): string {
  const { formatFullDate, formatNumber, formatWeekday } = createLocalizer({ locale: 'ar', numerals: null });
  const weddingDate = addDays(today, 9);
  const hijri = toDateParts(weddingDate, 'hijri');

  const samples = {
    wedding: [
      'يتشرف سلمان بن راشد',
      'بدعوتكم لحضور حفل زواج ابنه',
      'مشعل',
      `وذلك مساء يوم ${formatWeekday(weddingDate)}`,
      `${formatNumber(`${hijri.year}/${hijri.month}/${hijri.day}`)} هـ`,
      `الموافق ${weddingDate.replaceAll('-', '/')}`,
      'الساعة التاسعة مساءً',
      'في قاعة الجوهرة',
    ],
    aqeeqah: [
      'يسرنا دعوتكم لحضور',
      'عقيقة مولودنا يوسف',
      `يوم ${formatFullDate(addDays(today, 12))}`,
      'بعد صلاة العشاء',
      'في استراحة النسيم',
    ],
    graduation: [
      'حياكم الله على حفل تخرج لمى',
      'بكرة الساعة ٨ مساءً',
      'في شاليه المرجان',
      'للتواصل 0501234567',
    ],
    bankMessage: ['حوالة واردة', 'المبلغ 1500 ريال', `التاريخ ${today}`, 'الرصيد 8200 ريال'],
  };
  return samples[name].join('\n');
}
