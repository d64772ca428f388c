import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { useNow } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatReminder } from '@/i18n/formatReminder';
import type { EventSchedule } from '@/lib/event/Event';
import type { Reminder } from '@/lib/reminder/Reminder';
import { getFireDate, getReminderStatus, type ReminderStatus } from '@/lib/reminder/reminderTiming';

import { ListRow, type ListRowProps } from '../ui/ListRow';

function getReminderIcon({ time, enabled }: Reminder, status: ReminderStatus | undefined): LucideIcon {
  if (!enabled || status === 'passed') return BellOff;
  return time >= '06:00' && time < '18:00' ? Sun : Moon;
}

interface ReminderRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  reminder: Reminder;
  /** Absent for the default reminders, which belong to no event. */
  schedule?: EventSchedule;
}

export function ReminderRow({ reminder, schedule, ...rowProps }: ReminderRowProps): ReactNode {
  const localizer = useLocalizer();
  const now = useNow();
  const status = schedule && getReminderStatus(reminder, schedule, now);
  const date = schedule?.date && localizer.formatDate(getFireDate(reminder, schedule.date));

  return (
    <ListRow
      icon={getReminderIcon(reminder, status)}
      tone={status === 'afterStart' ? 'warning' : 'accent'}
      title={formatReminder(reminder, localizer)}
      subtitle={status && localizer.t(`reminders.status.${status}`, { date })}
      {...rowProps}
    />
  );
}
