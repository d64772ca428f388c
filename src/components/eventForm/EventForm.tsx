import { type ReactNode, useState } from 'react';
import { FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EventDetails } from '@/lib/event/Event';
import { type EventFormValues, toEventDetails } from '@/lib/event/EventFormValues';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { playSuccessHaptic } from '../ui/haptics';
import { LeaveGuard } from '../ui/LeaveGuard';
import { HostsField } from './HostsField';
import { OccasionField } from './OccasionField';
import { RemindersField } from './RemindersField';
import { ScheduleFields } from './ScheduleFields';
import { MapUrlField, NotesField, SubjectNameField } from './textFields';
import { TimeField } from './TimeField';
import { TitlePreview } from './TitlePreview';
import { VenueField } from './VenueField';

interface EventFormProps {
  title: string;
  /** The result of `useEventForm`. */
  form: UseFormReturn<EventFormValues>;
  eventId?: string;
  /** Replaces the title preview, the occasion and the subject name with another layout of them. */
  firstFields?: ReactNode;
  headerAction?: ReactNode;
  footerAction?: ReactNode;
  /** True once the user has chosen to discard the values, so that leaving does not ask again. */
  isDiscarding?: boolean;
  /** Stores `details` and leaves the screen. If it rejects, the form stays and shows the failure. */
  onSave(details: EventDetails): Promise<void>;
}

export function EventForm({
  title,
  form,
  eventId,
  firstFields,
  headerAction,
  footerAction,
  isDiscarding,
  onSave,
}: EventFormProps): ReactNode {
  const { t } = useLocalizer();
  const { isDirty, touchedFields } = useFormState({ control: form.control });
  // A parse result also makes the form dirty, but it is stored with the draft.
  const hasUserChanges = isDirty && Object.keys(touchedFields).length > 0;
  // The status stays 'saving' after a success, so that a tap during the transition cannot save again.
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');

  const saveValues = async (values: EventFormValues): Promise<void> => {
    setStatus('saving');
    await onSave(toEventDetails(values)).then(playSuccessHaptic, () => setStatus('failed'));
  };

  const handleSave = useExclusiveAction(() => {
    Keyboard.dismiss();
    return form.handleSubmit(saveValues)();
  });

  const footer = (
    <>
      {status === 'failed' && <Banner tone="danger" message={t('errors.saveFailed')} />}
      <View style={styles.actions}>
        <Button
          label={t('common.save')}
          isBusy={status === 'saving'}
          onPress={handleSave}
          style={styles.saveButton}
        />
        {footerAction}
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={title} trailing={headerAction} footer={footer}>
        {firstFields ?? (
          <>
            <TitlePreview />
            <OccasionField />
            <SubjectNameField />
          </>
        )}
        <HostsField />
        <ScheduleFields eventId={eventId} />
        <RemindersField />
        <VenueField />
        <MapUrlField />
        <TimeField name="endTime" />
        <NotesField />
      </FormScreen>
      <LeaveGuard isActive={hasUserChanges && status !== 'saving' && !isDiscarding} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  saveButton: { flex: 1 },
});
