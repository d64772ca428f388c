import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { formatReminder } from '@/i18n/formatReminder';
import { createRange } from '@/lib/collection/createRange';
import type { EventSchedule } from '@/lib/event/Event';
import { MIN_DAY_OFFSET, type Reminder } from '@/lib/reminder/Reminder';
import { getFireDate } from '@/lib/reminder/reminderTiming';

import { TimePicker } from '../calendar/TimePicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipGrid } from '../ui/ChipGrid';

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
  const localizer = useLocalizer();
  const { t, formatDate, formatList } = localizer;

  return (
    <>
      <AppText variant="bodyStrong" color="accent">
        {formatList([
          formatReminder(reminder, localizer),
          schedule?.date && formatDate(getFireDate(reminder, schedule.date)),
        ])}
      </AppText>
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
