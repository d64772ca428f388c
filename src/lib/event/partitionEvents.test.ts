import { buildEvents } from '@test/factories/buildEvent';

import { type EventFilter, partitionEvents } from './partitionEvents';
import { sortEvents } from './sortEvents';

const EVENTS = buildEvents(
  { id: 'last-month', date: '2026-12-01' },
  { id: 'undated', date: null, startTime: null },
  { id: 'tomorrow', date: '2027-01-13' },
  { id: 'today-untimed', date: '2027-01-12', startTime: null },
  { id: 'yesterday', date: '2027-01-11' },
  { id: 'today', date: '2027-01-12', startTime: '08:00' },
);

describe('partitionEvents', () => {
  it.each<[EventFilter, string[]]>([
    ['upcoming', ['today', 'today-untimed', 'tomorrow']],
    ['past', ['yesterday', 'last-month']],
    ['undated', ['undated']],
    ['all', ['today', 'today-untimed', 'tomorrow', 'undated', 'yesterday', 'last-month']],
  ])('orders the %s events', (filter, expectedIds) => {
    const events = partitionEvents(sortEvents(EVENTS), '2027-01-12')[filter];

    expect(events.map(({ id }) => id)).toEqual(expectedIds);
  });
});
