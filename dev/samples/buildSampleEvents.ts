import { buildEvent } from '@test/factories/buildEvent';

import { addDays, type LocalDate } from '@/lib/date/localDate';
import type { Event, OccasionType } from '@/lib/event/Event';
import type { Locale } from '@/lib/settings/Preferences';

type SampleNames = [subjectName: string, host: string, venueName: string];
type Sample = [
  occasionType: OccasionType,
  dayOffset: number | null,
  startTime: string | null,
  ar: SampleNames,
  en: SampleNames,
];

// prettier-ignore
const SAMPLES: Sample[] = [
  ['wedding', 0, '20:00', ['فهد', 'سعد بن محمد', 'قاعة الريم'], ['Fahad', 'Saad bin Mohammed', 'Al Reem Hall']],
  ['aqeeqah', 2, '20:00', ['سالم', 'أبو سالم', 'استراحة الوادي'], ['Salem', 'Abu Salem', 'Al Wadi']],
  ['wedding', 2, '21:00', ['عبدالله', 'ناصر بن سعد', 'قصر النخيل'], ['Abdullah', 'Nasser bin Saad', 'Al Nakheel']],
  ['graduation', 4, '19:30', ['نورة', 'أم خالد', 'منزل العائلة'], ['Noura', 'Umm Khalid', 'Family home']],
  ['engagement', 9, '20:30', ['ريم', 'أم ريم', 'فندق الواحة'], ['Reem', 'Umm Reem', 'Al Waha Hotel']],
  ['wedding', 10, '21:00', ['تركي', 'حمد بن علي', 'قاعة اللؤلؤة'], ['Turki', 'Hamad bin Ali', 'Pearl Hall']],
  ['dinner', 16, '20:00', ['أبو خالد', 'راشد بن فهد', 'مجلس العائلة'], ['Abu Khalid', 'Rashid bin Fahad', 'Family majlis']],
  ['wedding', 23, null, ['ماجد', 'عبدالعزيز بن صالح', 'قصر النخيل'], ['Majed', 'Abdulaziz bin Saleh', 'Al Nakheel']],
  ['other', 40, '16:30', ['افتتاح المجلس', 'أبو تركي', 'حي الياسمين'], ['Majlis opening', 'Abu Turki', 'Al Yasmin']],
  ['engagement', null, null, ['سلطان', 'أبو سلطان', 'منزل العائلة'], ['Sultan', 'Abu Sultan', 'Family home']],
  ['dinner', -5, '20:30', ['أبو فيصل', 'مبارك بن حمد', 'استراحة السدرة'], ['Abu Faisal', 'Mubarak bin Hamad', 'Al Sidra']],
  ['wedding', -11, '20:00', ['خالد', 'محمد بن ناصر', 'قاعة الريم'], ['Khalid', 'Mohammed bin Nasser', 'Al Reem Hall']],
];

/** Returns a season of fictional events around `today`, with the ids `sample-0` to `sample-11`. */
export function buildSampleEvents(today: LocalDate, locale: Locale): Event[] {
  return SAMPLES.map(([occasionType, dayOffset, startTime, ar, en], index) => {
    const [subjectName, host, venueName] = locale === 'ar' ? ar : en;
    return buildEvent({
      id: `sample-${index}`,
      occasionType,
      subjectName,
      hosts: [host],
      venueName,
      venueMapUrl: occasionType === 'wedding' ? 'https://maps.apple.com/?ll=24.7136,46.6753' : null,
      date: dayOffset === null ? null : addDays(today, dayOffset),
      startTime,
      updatedAt: Date.now(),
    });
  });
}
