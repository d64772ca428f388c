import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createRange } from '@/lib/collection/createRange';
import type { EventSchedule } from '@/lib/event/Event';
import { MIN_DAY_OFFSET, type Reminder } from '@/lib/reminder/Reminder';

import { TimePicker } from '../calendar/TimePicker';
import { Button } from '../ui/Button';
import { ChipGrid } from '../ui/ChipGrid';
import { Panel } from '../ui/Panel';
import { ReminderRow } from './ReminderRow';

const DAY_OFFSETS = createRange(MIN_DAY_OFFSET, 0).reverse();

interface ReminderTimeEditorProps {
  reminder: Reminder;
  schedule?: EventSchedule;
  onChange(reminder: Reminder): void;
  onDone(): void;
}

export function ReminderTimeEditor({
  reminder,
  schedule,
  onChange,
  onDone,
}: ReminderTimeEditorProps): ReactNode {
  const { t } = useLocalizer();

  return (
    <>
      <Panel>
        <ReminderRow reminder={reminder} schedule={schedule} />
      </Panel>
      <ChipGrid
        label={t('reminders.day')}
        isLabelVisible
        columnCount={4}
        options={DAY_OFFSETS.map((value) => ({
          value,
          label: t('reminders.dayCount', { count: Math.abs(value) }),
        }))}
        value={reminder.dayOffset}
        onChange={(dayOffset) => onChange({ ...reminder, dayOffset })}
      />
      <TimePicker value={reminder.time} onChange={(time) => onChange({ ...reminder, time })} />
      <Button label={t('reminders.confirmTime')} onPress={onDone} />
    </>
  );
}
