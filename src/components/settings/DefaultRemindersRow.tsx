import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { usePreference } from '@/hooks/usePreference';
import { useWorkflow } from '@/hooks/useWorkflow';
import { formatReminderSummary } from '@/i18n/formatReminder';
import { hasDuplicateReminders, type Reminder, sortReminders } from '@/lib/reminder/Reminder';
import { updatePreferences } from '@/workflows/updatePreferences';

import { ReminderEditor } from '../reminder/ReminderEditor';
import { InlineMessage } from '../ui/InlineMessage';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Stores every valid change at once, so that closing the sheet in any way loses nothing. */
function DefaultRemindersEditor({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useLocalizer();
  const [reminders, setReminders] = useState(usePreference('defaultReminders'));
  const { mutate: savePreferences, isError } = useWorkflow(updatePreferences);

  const handleChange = (nextReminders: Reminder[]): void => {
    setReminders(nextReminders);
    if (!hasDuplicateReminders(nextReminders))
      savePreferences({ defaultReminders: sortReminders(nextReminders) });
  };

  return (
    <>
      {isError && <InlineMessage message={t('errors.changeFailed')} />}
      <ReminderEditor
        description={t('settings.defaultRemindersHint')}
        reminders={reminders}
        onChange={handleChange}
        onDone={onDone}
      />
    </>
  );
}

export function DefaultRemindersRow(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const reminders = usePreference('defaultReminders');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={Bell}
        title={t('settings.defaultReminders')}
        subtitle={formatReminderSummary(reminders, null, localizer) || t('reminders.count', { count: 0 })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('settings.defaultReminders')} isOpen={isSheetOpen} onClose={closeSheet}>
        <DefaultRemindersEditor onDone={closeSheet} />
      </Sheet>
    </>
  );
}
