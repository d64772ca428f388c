import { buildEvents } from '@test/factories/buildEvent';
import fc from 'fast-check';

import { findConflictingEventIds, findConflictingEvents } from './conflicts';

describe('findConflictingEventIds', () => {
  it.each([
    ['a start inside the default three hours', { startTime: '20:00' }, { startTime: '22:59' }],
    ['an end after midnight', { startTime: '18:00', endTime: '01:00' }, { startTime: '23:30' }],
    ['one event without a time', { startTime: null }, { startTime: '09:00' }],
    ['two events without a time', { startTime: null }, { startTime: null }],
  ])('reports both events for %s', (_description, first, second) => {
    expect(findConflictingEventIds(buildEvents(first, second))).toEqual(new Set(['event-1', 'event-2']));
  });

  it.each([
    ['adjacent ranges', { startTime: '17:00', endTime: '20:00' }, { startTime: '20:00' }],
    ['different dates', { date: '2027-01-14' }, { date: '2027-01-15' }],
    ['undated events', { date: null, startTime: null }, { date: null, startTime: null }],
  ])('reports nothing for %s', (_description, first, second) => {
    expect(findConflictingEventIds(buildEvents(first, second))).toEqual(new Set());
  });

  it('agrees with the pairwise comparison', () => {
    const time = fc.constantFrom(null, '09:00', '12:00', '17:00', '20:00', '23:00');
    const schedule = fc.record({
      date: fc.constantFrom('2027-01-14', '2027-01-15'),
      startTime: time,
      endTime: time,
    });

    const property = fc.property(fc.array(schedule), (schedules) => {
      const events = buildEvents(...schedules);
      const expectedIds = events
        .filter((event) => findConflictingEvents(event, events).length > 0)
        .map(({ id }) => id);
      expect(findConflictingEventIds(events)).toEqual(new Set(expectedIds));
    });

    fc.assert(property, { seed: 1 });
  });
});
