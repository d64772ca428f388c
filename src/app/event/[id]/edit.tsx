import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EventNotFound } from '@/components/event/EventNotFound';
import { EventForm } from '@/components/eventForm/EventForm';
import { navigateBack } from '@/components/ui/navigateBack';
import { useEventForm } from '@/hooks/useEventForm';
import { useEvent } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import type { Event, EventDetails } from '@/lib/event/Event';
import { toEventFormValues } from '@/lib/event/EventFormValues';
import { updateEvent } from '@/workflows/events/eventMutations';

function EventEditor({ event }: { event: Event }): ReactNode {
  const { t } = useLocalizer();
  const form = useEventForm(toEventFormValues(event), event.date);
  const { mutateAsync: saveChanges } = useWorkflow(updateEvent);

  const handleSave = async (details: EventDetails): Promise<void> => {
    await saveChanges({ ...details, id: event.id });
    navigateBack();
  };

  return <EventForm title={t('form.editTitle')} form={form} eventId={event.id} onSave={handleSave} />;
}

export default function EditEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useEvent(id);
  return event ? <EventEditor event={event} /> : <EventNotFound />;
}
