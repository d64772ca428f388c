import { buildEventTitle } from './buildEventTitle';
import type { OccasionType } from './Event';

type TitleCase = [OccasionType, string, string];

describe('buildEventTitle in Arabic', () => {
  it.each<TitleCase>([
    ['wedding', 'فهد', 'زواج فهد'],
    ['aqeeqah', 'عقيقة سالم', 'عقيقة سالم'],
    ['aqeeqah', 'عقيقه  عقيقة سالم', 'عقيقة سالم'],
    ['wedding', 'حفل زفاف فهد', 'زواج فهد'],
    ['wedding', 'دعوة حفل الزواج فهد', 'زواج فهد'],
    ['wedding', 'زواج آل ناصر', 'زواج آل ناصر'],
    ['wedding', 'زواج/ فهد', 'زواج فهد'],
    ['wedding', 'زواج:فهد', 'زواج فهد'],
    ['wedding', '🎉 *زواج* فهد', 'زواج فهد'],
    ['wedding', 'دعوة لحفل زفاف فهد', 'زواج فهد'],
    ['wedding', 'خطوبة فهد', 'زواج فهد'],
    ['wedding', 'Wedding of فهد', 'زواج فهد'],
    ['engagement', 'عقد قران ريم', 'خطوبة ريم'],
    ['graduation', 'تخـرّج نورة', 'تخرج نورة'],
    ['dinner', 'مادبه أبو خالد', 'عشاء أبو خالد'],
  ])('gives %s with the subject "%s" one occasion word', (occasionType, subjectName, expectedTitle) => {
    expect(buildEventTitle({ occasionType, subjectName }, 'ar')).toBe(expectedTitle);
  });

  it('strips whole words only', () => {
    expect(buildEventTitle({ occasionType: 'wedding', subjectName: 'عرسان آل ناصر' }, 'ar')).toBe(
      'زواج عرسان آل ناصر',
    );
  });

  it.each<TitleCase>([
    ['engagement', 'ملكة ريم', 'خطوبة ريم'],
    ['engagement', 'ملكة', 'خطوبة ملكة'],
    ['graduation', 'ملكة بنت سعد', 'تخرج ملكة بنت سعد'],
  ])(
    'treats ملكة as an occasion only before the name in an engagement: %s, %s',
    (occasionType, subjectName, expectedTitle) => {
      expect(buildEventTitle({ occasionType, subjectName }, 'ar')).toBe(expectedTitle);
    },
  );

  it('uses the first host when nothing of the subject remains', () => {
    expect(
      buildEventTitle({ occasionType: 'dinner', subjectName: 'عشاء', hosts: ['أبو خالد', 'سعد'] }, 'ar'),
    ).toBe('عشاء أبو خالد');
  });

  it('is the occasion word without a subject or a host', () => {
    expect(buildEventTitle({ occasionType: 'other', subjectName: ' ', hosts: [] }, 'ar')).toBe('مناسبة');
  });
});

describe('buildEventTitle in English', () => {
  it.each<TitleCase>([
    ['wedding', 'WEDDING of Fahad', 'Wedding of Fahad'],
    ['wedding', 'The Wedding of Al-Saad', 'Wedding of Al-Saad'],
    ['dinner', 'Fahad', 'Dinner for Fahad'],
    ['other', 'Majlis opening', 'Event: Majlis opening'],
  ])('joins %s and "%s"', (occasionType, subjectName, expectedTitle) => {
    expect(buildEventTitle({ occasionType, subjectName }, 'en')).toBe(expectedTitle);
  });

  it('names a host as the host', () => {
    expect(buildEventTitle({ occasionType: 'wedding', hosts: ['Nasser'] }, 'en')).toBe(
      'Wedding hosted by Nasser',
    );
  });
});
