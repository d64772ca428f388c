import { type ReactNode, useState } from 'react';
import { FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EventDetails } from '@/lib/event/Event';
import { type EventFormValues, toEventDetails } from '@/lib/event/EventFormValues';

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
  /** Stores `details` and leaves the screen. If it rejects, the form stays and shows the failure. */
  onSave(details: EventDetails): Promise<void>;
}

export function EventForm({ title, form, eventId, onSave }: EventFormProps): ReactNode {
  const { t } = useLocalizer();
  const { isDirty } = useFormState({ control: form.control });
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
      <Button label={t('common.save')} isBusy={status === 'saving'} onPress={handleSave} />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={title} footer={footer}>
        <TitlePreview />
        <OccasionField />
        <SubjectNameField />
        <HostsField />
        <ScheduleFields eventId={eventId} />
        <RemindersField />
        <VenueField />
        <MapUrlField />
        <TimeField name="endTime" />
        <NotesField />
      </FormScreen>
      <LeaveGuard isActive={isDirty && status !== 'saving'} />
    </FormProvider>
  );
}
