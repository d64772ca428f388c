import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '@/hooks/clockHooks';
import { useEventFormField, useEventFormSchedule } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatReminderSummary } from '@/i18n/formatReminder';
import { getReminderStatus } from '@/lib/reminder/reminderTiming';
import { addFallbackReminder, suggestFallbackReminder } from '@/lib/reminder/suggestReminder';
import { SPACING } from '@/theme/tokens';

import { ReminderEditor } from '../reminder/ReminderEditor';
import { ReminderRow } from '../reminder/ReminderRow';
import { Banner } from '../ui/Banner';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';

/** One summary row, then a row for each reminder that has passed or falls after the start. */
export function RemindersField(): ReactNode {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const now = useNow();
  const schedule = useEventFormSchedule();
  const { value: reminders, setValue, fieldProps } = useEventFormField('reminders');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  const enabledReminders = reminders.filter((reminder) => reminder.enabled);
  const flaggedReminders = enabledReminders.filter((reminder) =>
    ['passed', 'afterStart'].includes(getReminderStatus(reminder, schedule, now)),
  );
  const unflaggedReminders = enabledReminders.filter((reminder) => !flaggedReminders.includes(reminder));
  const fallback = suggestFallbackReminder(reminders, schedule, now);

  return (
    <Field {...fieldProps} style={styles.field}>
      <Panel>
        <ListRow
          icon={enabledReminders.length > 0 ? Bell : BellOff}
          title={t('reminders.count', { count: enabledReminders.length })}
          subtitle={formatReminderSummary(unflaggedReminders, schedule.date, localizer)}
          onPress={() => setIsSheetOpen(true)}
        />
        {flaggedReminders.map((reminder, index) => (
          <ReminderRow key={index} reminder={reminder} schedule={schedule} />
        ))}
      </Panel>
      {fallback && (
        <Banner
          message={t('reminders.fallback')}
          action={{
            label: t('reminders.addFallback', { time: formatTime(fallback.time) }),
            onPress: () => setValue(addFallbackReminder(reminders, fallback)),
          }}
        />
      )}
      <Sheet title={t('reminders.title')} isOpen={isSheetOpen} onClose={closeSheet}>
        <ReminderEditor
          description={t('reminders.description')}
          reminders={reminders}
          schedule={schedule}
          onChange={setValue}
          onDone={closeSheet}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.md } });
