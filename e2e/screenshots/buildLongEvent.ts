import { buildEvent } from '@test/factories/buildEvent';

import type { Locale } from '@/lib/settings/Preferences';

const LONG_TEXT = {
  ar: {
    subjectName: 'عبدالرحمن بن عبدالعزيز بن عبدالمحسن بن إبراهيم آل عبداللطيف',
    hosts: ['عبدالعزيز بن عبدالمحسن بن إبراهيم آل عبداللطيف وإخوانه وأبناؤه', 'أبو خالد'],
    venueName: 'قاعة اللؤلؤة الكبرى للاحتفالات والمؤتمرات، طريق الملك عبدالعزيز',
    notes: 'الدخول من البوابة الشمالية.\nنمر على الوالدة قبلها بنصف ساعة.',
  },
  en: {
    subjectName: 'Abdulrahman bin Abdulaziz bin Abdulmohsen Al Abdullatif Al Ali',
    hosts: ['Abdulaziz bin Abdulmohsen Al Abdullatif, his brothers and sons', 'Abu Khalid'],
    venueName: 'The Grand Pearl Celebration and Conference Hall, King Abdulaziz Road',
    notes: 'Use the north gate.\nPick up mother half an hour before.',
  },
};

export function buildLongEvent(locale: Locale) {
  return buildEvent({ ...LONG_TEXT[locale], occasionType: 'engagement', endTime: '01:00' });
}
