import { TEST_NOW } from '@test/testTime';

import { DEFAULT_REMINDERS } from './Reminder';
import { addFallbackReminder, suggestFallbackReminder, suggestNewReminder } from './suggestReminder';

const suggestFallback = (date: string, startTime: string | null) =>
  suggestFallbackReminder(DEFAULT_REMINDERS, { date, startTime, endTime: null }, TEST_NOW);

describe('suggestFallbackReminder', () => {
  it.each([
    ['21:00', '19:00'],
    ['16:45', '16:15'],
    [null, '18:00'],
  ])('suggests a time before a start today at %s', (startTime, expectedTime) => {
    expect(suggestFallback('2027-01-12', startTime)).toEqual({
      dayOffset: 0,
      time: expectedTime,
      enabled: true,
    });
  });

  it('suggests nothing while a reminder is pending', () => {
    expect(suggestFallback('2027-01-13', '20:00')).toBeNull();
  });

  it('suggests nothing after the start', () => {
    expect(suggestFallback('2027-01-12', '15:00')).toBeNull();
  });
});

describe('addFallbackReminder', () => {
  it('replaces the earliest reminder of a full list', () => {
    const reminders = [-5, -4, -3, -2, -1].map((dayOffset) => ({ dayOffset, time: '09:00', enabled: true }));

    const result = addFallbackReminder(reminders, { dayOffset: 0, time: '18:00', enabled: true });

    expect(result.map(({ dayOffset }) => dayOffset)).toEqual([-4, -3, -2, -1, 0]);
  });
});

describe('suggestNewReminder', () => {
  it('suggests a reminder that the list does not have', () => {
    expect(suggestNewReminder(DEFAULT_REMINDERS)).toEqual({ dayOffset: -3, time: '17:00', enabled: true });
  });
});
