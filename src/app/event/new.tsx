import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EventForm } from '@/components/eventForm/EventForm';
import { useEventForm } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePreference } from '@/hooks/usePreference';
import { useWorkflow } from '@/hooks/useWorkflow';
import { isLocalDate } from '@/lib/date/localDate';
import type { EventDetails } from '@/lib/event/Event';
import { toEventFormValues } from '@/lib/event/EventFormValues';
import { createManualEvent } from '@/workflows/events/eventMutations';

export default function NewEventScreen(): ReactNode {
  const { t } = useLocalizer();
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const reminders = usePreference('defaultReminders');
  const form = useEventForm(
    toEventFormValues({ occasionType: 'wedding', date: isLocalDate(date) ? date : null, reminders }),
  );
  const { mutateAsync: createEvent } = useWorkflow(createManualEvent);

  const handleSave = async (details: EventDetails): Promise<void> => {
    const event = await createEvent(details);
    router.replace(`/event/${event.id}`);
  };

  return <EventForm title={t('form.newTitle')} form={form} onSave={handleSave} />;
}
