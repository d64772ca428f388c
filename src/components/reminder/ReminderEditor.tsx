import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { formatReminder } from '@/i18n/formatReminder';
import type { EventSchedule } from '@/lib/event/Event';
import {
  hasDuplicateReminders,
  MAX_REMINDER_COUNT,
  type Reminder,
  sortReminders,
} from '@/lib/reminder/Reminder';
import { suggestNewReminder } from '@/lib/reminder/suggestReminder';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { InlineMessage } from '../ui/InlineMessage';
import { Panel } from '../ui/Panel';
import { SwitchControl } from '../ui/SwitchControl';
import { ReminderRow } from './ReminderRow';
import { ReminderTimeEditor } from './ReminderTimeEditor';

interface ReminderEditorProps {
  description: string;
  reminders: Reminder[];
  schedule?: EventSchedule;
  /** Receives every change, including one that makes two reminders equal. */
  onChange(reminders: Reminder[]): void;
  onDone(): void;
}

/** The content of a sheet that lists reminders and edits one at a time. */
export function ReminderEditor({
  description,
  reminders,
  schedule,
  onChange,
  onDone,
}: ReminderEditorProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const hasDuplicates = hasDuplicateReminders(reminders);

  const replaceReminder = (targetIndex: number, replacement: Reminder): void =>
    onChange(reminders.map((reminder, index) => (index === targetIndex ? replacement : reminder)));

  const addReminder = (): void => {
    onChange([...reminders, suggestNewReminder(reminders)]);
    setEditedIndex(reminders.length);
  };

  const finishEditing = (): void => {
    setEditedIndex(null);
    onChange(sortReminders(reminders));
  };

  // The sheet's portal delivers `reminders` one render after `editedIndex` changes.
  if (editedIndex !== null && editedIndex < reminders.length) {
    return (
      <ReminderTimeEditor
        reminder={reminders[editedIndex]}
        schedule={schedule}
        onChange={(reminder) => replaceReminder(editedIndex, reminder)}
        onDone={finishEditing}
      />
    );
  }

  const renderControls = (reminder: Reminder, index: number): ReactNode => {
    const label = formatReminder(reminder, localizer);
    return (
      <>
        <IconButton
          icon={Trash}
          label={t('reminders.remove', { reminder: label })}
          variant="plain"
          onPress={() => onChange(reminders.filter((_, otherIndex) => otherIndex !== index))}
        />
        <SwitchControl
          label={label}
          isOn={reminder.enabled}
          onChange={(enabled) => replaceReminder(index, { ...reminder, enabled })}
        />
      </>
    );
  };

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {description}
      </AppText>
      <Panel>
        {reminders.map((reminder, index) => (
          <ReminderRow
            key={index}
            reminder={reminder}
            schedule={schedule}
            onPress={() => setEditedIndex(index)}
            trailing={renderControls(reminder, index)}
          />
        ))}
      </Panel>
      {hasDuplicates && <InlineMessage message={t('validation.duplicateReminder')} />}
      <Button
        label={t('reminders.add')}
        detail={t('common.progress', { current: reminders.length, total: MAX_REMINDER_COUNT })}
        icon={Plus}
        variant="secondary"
        isDisabled={reminders.length >= MAX_REMINDER_COUNT}
        onPress={addReminder}
      />
      <Button label={t('common.done')} isDisabled={hasDuplicates} onPress={onDone} />
    </>
  );
}
