import { addDays, findWeekdayOnOrAfter, type LocalDate } from './localDate';

const THURSDAY_INDEX = 4;
const FRIDAY_INDEX = 5;

interface DateShortcuts {
  relativeDates: LocalDate[];
  /** The coming Thursday and Friday, on which most Gulf weddings are held, unless in `relativeDates`. */
  weekendDates: LocalDate[];
}

export function getDateShortcuts(today: LocalDate): DateShortcuts {
  const relativeDates = [today, addDays(today, 1)];
  const weekendDates = [THURSDAY_INDEX, FRIDAY_INDEX]
    .map((weekdayIndex) => findWeekdayOnOrAfter(today, weekdayIndex))
    .filter((date) => !relativeDates.includes(date));
  return { relativeDates, weekendDates };
}
