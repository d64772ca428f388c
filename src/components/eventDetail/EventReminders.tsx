import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Event } from '@/lib/event/Event';
import { getReminderKey } from '@/lib/reminder/Reminder';

import { ReminderRow } from '../reminder/ReminderRow';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface EventRemindersProps {
  event: Event;
  onEdit(): void;
}

export function EventReminders({ event, onEdit }: EventRemindersProps): ReactNode {
  const { t } = useLocalizer();

  return (
    <Panel>
      {event.reminders.length === 0 && (
        <ListRow icon={BellPlus} title={t('reminders.add')} onPress={onEdit} />
      )}
      {event.reminders.map((reminder) => (
        <ReminderRow key={getReminderKey(reminder)} reminder={reminder} schedule={event} />
      ))}
    </Panel>
  );
}
