import {
  addMonths,
  buildMonthGrid,
  type CalendarMonth,
  clampMonth,
  convertMonth,
  getMonthDateRange,
} from './calendarMonth';

const JANUARY: CalendarMonth = { system: 'gregorian', year: 2027, month: 1 };

describe('calendar months', () => {
  it('starts the weeks of a grid on Sunday', () => {
    expect(buildMonthGrid(JANUARY)[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  });

  it('follows Umm al-Qura for a Hijri month', () => {
    expect(getMonthDateRange({ system: 'hijri', year: 1448, month: 8 })).toEqual({
      minDate: '2027-01-09',
      maxDate: '2027-02-07',
    });
  });

  it('steps across the start of a year', () => {
    expect(addMonths(JANUARY, -1)).toMatchObject({ year: 2026, month: 12 });
  });

  it('clamps a month to the range', () => {
    expect(clampMonth(JANUARY, { minDate: '2027-03-20', maxDate: '2027-12-31' })).toMatchObject({ month: 3 });
  });

  it.each([
    ['2027-01-03', 7],
    ['2027-06-01', 8],
  ])('converts January with the anchor %s to Hijri month %i', (anchorDate, expectedMonth) => {
    expect(convertMonth(JANUARY, 'hijri', anchorDate).month).toBe(expectedMonth);
  });
});
