import { today } from '@internationalized/date';

import type { LocalDate } from '../../src/lib/date/localDate';

/** The Gulf's western time zone: a date has passed here only when it has passed in all six countries. */
export const GULF_TIME_ZONE = 'Asia/Riyadh';

export function getGulfToday(): LocalDate {
  return today(GULF_TIME_ZONE).toString();
}
