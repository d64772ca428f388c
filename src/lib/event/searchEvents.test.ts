import { buildEvents } from '@test/factories/buildEvent';

import { buildEventSearchIndex, searchEvents } from './searchEvents';

const INDEX = buildEventSearchIndex(
  buildEvents(
    {
      occasionType: 'aqeeqah',
      subjectName: 'عبدالله',
      hosts: ['أبو سالم'],
      venueName: 'Al-Reem Hall',
      notes: 'بوابة ٣',
    },
    { occasionType: 'wedding', subjectName: 'عَبْد الرحمن', venueName: 'قاعة 12' },
  ),
  'ar',
);
const findIds = (query: string) => searchEvents(INDEX, query).map(({ id }) => id);

describe('searchEvents', () => {
  it.each([
    ['ابو', 'event-1'],
    ['عقيقه', 'event-1'],
    ['عبد الله', 'event-1'],
    ['عبدالرحمن', 'event-2'],
    ['سَالِم', 'event-1'],
    ['بوابه 3', 'event-1'],
    ['١٢', 'event-2'],
    ['alreem', 'event-1'],
    ['  سالم   عقيقة ', 'event-1'],
  ])('finds "%s"', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  it('requires every word', () => {
    expect(findIds('زواج سالم')).toEqual([]);
  });
});
