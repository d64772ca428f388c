import { toLocalDate } from '@/lib/date/localDate';
import { toLocalTime } from '@/lib/date/localTime';

import type { FakeNotificationService } from './fakes/createFakeNotificationService';

/** Returns the local fire time of each scheduled notification as `YYYY-MM-DD HH:mm`, soonest first. */
export function getScheduledTimes({ notifications }: { notifications: FakeNotificationService }): string[] {
  return notifications.store.getState().scheduled.map(({ fireAt }) => {
    const instant = new Date(fireAt);
    return `${toLocalDate(instant)} ${toLocalTime(instant.getHours(), instant.getMinutes())}`;
  });
}
