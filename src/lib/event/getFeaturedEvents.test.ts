import { buildEvent, buildEvents } from '@test/factories/buildEvent';
import { TEST_NOW } from '@test/testTime';

import { getFeaturedEvents } from './getFeaturedEvents';

describe('getFeaturedEvents', () => {
  it.each([
    ['2027-01-12', '15:59', 0],
    ['2027-01-12', '16:00', 1],
    ['2027-01-19', '15:59', 1],
    ['2027-01-19', '16:00', 0],
    ['2027-01-11', null, 0],
    ['2027-01-12', null, 1],
    ['2027-01-18', null, 1],
    ['2027-01-19', null, 0],
  ])('gives an event on %s at %s %i cards', (date, startTime, expectedCount) => {
    expect(getFeaturedEvents([buildEvent({ date, startTime })], TEST_NOW).carouselEvents).toHaveLength(
      expectedCount,
    );
  });

  it('limits the carousel to ten events', () => {
    const events = buildEvents(...Array(12).fill({}));

    expect(getFeaturedEvents(events, TEST_NOW).carouselEvents).toHaveLength(10);
  });

  it.each([
    ['2027-01-15T00:59', 1],
    ['2027-01-15T01:00', 0],
  ])('keeps an event ongoing past midnight until it ends: %s', (now, expectedCount) => {
    const event = buildEvent({ date: '2027-01-14', startTime: '22:00' });

    expect(getFeaturedEvents([event], new Date(now)).ongoingEvents).toHaveLength(expectedCount);
  });
});
