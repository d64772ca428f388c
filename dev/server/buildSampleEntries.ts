import type { entries } from '../../server/db/schema';
import { joinFamilyNames } from '../../server/entries/joinFamilyNames';
import { identifyPhone } from '../../server/otp/identifyPhone';
import { addSeconds, SECONDS_PER_HOUR } from '../../server/time/durations';
import { createRange } from '../../src/lib/collection/createRange';
import { addMonths, type CalendarMonth, getCalendarMonth } from '../../src/lib/date/calendarMonth';
import { fromDateParts } from '../../src/lib/date/calendarSystem';
import type { LocalDate } from '../../src/lib/date/localDate';
import { DEV_CONFIG } from './devConfig';
import { TEST_REVIEWER } from './testReviewer';

type EntryRow = typeof entries.$inferInsert;

interface SampleCalendar {
  tribeId: string;
  status: 'approved' | 'pending';
  cities: string[];
  /** The number of weddings by day of the month. */
  countsByDay: Record<number, number>;
}

const FAMILY_NAMES = [
  'آل ناصر',
  'آل حمد',
  'آل سلطان',
  'آل فهيد',
  'آل مساعد',
  'آل راشد',
  'آل تركي',
  'آل ماجد',
  'آل عايض',
  'آل بندر',
  'آل مشعل',
];
const SAUDI_CITIES = ['الرياض', 'الطائف', 'الدوادمي', 'جدة', 'عفيف'];

const SAMPLE_CALENDARS: SampleCalendar[] = [
  {
    tribeId: 'sa-otaibah',
    status: 'approved',
    cities: SAUDI_CITIES,
    countsByDay: { 1: 1, 7: 2, 8: 1, 14: 3, 15: 2, 19: 1, 21: 5, 22: 4, 28: 2 },
  },
  { tribeId: 'sa-otaibah', status: 'pending', cities: SAUDI_CITIES, countsByDay: { 21: 1, 27: 1 } },
  { tribeId: 'sa-qahtan', status: 'approved', cities: ['أبها', 'الرياض'], countsByDay: { 11: 1, 25: 2 } },
  { tribeId: 'ae-bani-yas', status: 'approved', cities: ['أبوظبي', 'العين'], countsByDay: { 16: 2 } },
  { tribeId: 'kw-awazim', status: 'pending', cities: ['الأحمدي'], countsByDay: { 26: 1 } },
];

function buildMonthEntries(
  { tribeId, status, cities, countsByDay }: SampleCalendar,
  month: CalendarMonth,
): EntryRow[] {
  const now = new Date();
  const approval = status === 'approved' ? { approvedBy: TEST_REVIEWER.username, approvedAt: now } : {};
  const getFamilyName = (index: number): string => FAMILY_NAMES[index % FAMILY_NAMES.length];

  return Object.entries(countsByDay).flatMap(([day, count]) =>
    createRange(1, count).map((ordinal) => {
      const date = fromDateParts({ ...month, day: Number(day) }, 'gregorian');
      const seed = month.month + Number(day) + ordinal;
      return {
        tribeId,
        date,
        status,
        familyNames: joinFamilyNames(getFamilyName(seed), getFamilyName(seed + 5)),
        city: cities[seed % cities.length],
        ...identifyPhone(DEV_CONFIG.secret, `+9665000009${String(seed).padStart(2, '0')}`),
        idempotencyKey: `sample-${tribeId}-${status}-${date}`,
        submittedAt: addSeconds(now, -seed * SECONDS_PER_HOUR),
        ...approval,
      };
    }),
  );
}

/** Returns weddings for this month and the next. Their idempotency keys are stable, so a rerun adds no row twice. */
export function buildSampleEntries(today: LocalDate): EntryRow[] {
  const currentMonth = getCalendarMonth(today, 'gregorian');
  return [currentMonth, addMonths(currentMonth, 1)].flatMap((month) =>
    SAMPLE_CALENDARS.flatMap((calendar) => buildMonthEntries(calendar, month)),
  );
}
