import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { buildEventTitle } from '@/lib/event/buildEventTitle';
import { type Event, hasDate } from '@/lib/event/Event';
import { getEventPhase } from '@/lib/event/eventTimeRange';
import { SPACING } from '@/theme/tokens';
import { updateEvent } from '@/workflows/events/eventMutations';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { InlineMessage } from '../ui/InlineMessage';

const ATTENDANCE_OPTIONS = [
  { attendance: 'attended', icon: Check },
  { attendance: 'skipped', icon: X },
] as const;

interface EventActionsProps {
  event: Event;
  hasDeleteError: boolean;
  onDelete(): void;
}

export function EventActions({ event, hasDeleteError, onDelete }: EventActionsProps): ReactNode {
  const { t, locale } = useLocalizer();
  const now = useNow();
  const updateMutation = useWorkflow(updateEvent);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const tense = hasDate(event) && getEventPhase(event, now) !== 'upcoming' ? 'past' : 'future';

  const handleConfirmDelete = (): void => {
    setIsConfirmingDelete(false);
    onDelete();
  };

  return (
    <View style={styles.container}>
      {(updateMutation.isError || hasDeleteError) && <InlineMessage message={t('errors.changeFailed')} />}
      <View style={styles.row}>
        {ATTENDANCE_OPTIONS.map(({ attendance, icon }) => (
          <Chip
            key={attendance}
            label={t(`event.attendance.${tense}.${attendance}`)}
            icon={icon}
            isSelected={event.attendance === attendance}
            onPress={() =>
              updateMutation.mutate({
                id: event.id,
                attendance: event.attendance === attendance ? 'unknown' : attendance,
              })
            }
            style={styles.action}
          />
        ))}
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="danger"
          isSmall
          onPress={() => setIsConfirmingDelete(true)}
          style={styles.action}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={t('detail.deleteDialog.title')}
        message={t('detail.deleteDialog.message', { title: buildEventTitle(event, locale) })}
        confirmLabel={t('detail.deleteDialog.confirm')}
        onConfirm={handleConfirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: 88, minHeight: 50, paddingHorizontal: SPACING.xs },
});
