import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { PARSED_FIELDS } from '@/lib/api/constants';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { type EventFormValues, toEventFormValues } from '@/lib/event/EventFormValues';

import { useEventForm } from './useEventForm';
import { usePreference } from './usePreference';

/** Returns the form of a draft. A parse result that arrives later fills only the fields the user has not edited. */
export function useDraftForm({ parsedInvitation }: CaptureJob): UseFormReturn<EventFormValues> {
  const reminders = usePreference('defaultReminders');
  const form = useEventForm(toEventFormValues({ ...parsedInvitation, reminders }));
  const { getFieldState, setValue } = form;

  useEffect(() => {
    if (parsedInvitation === null) return;
    const values = toEventFormValues(parsedInvitation);
    for (const name of [...PARSED_FIELDS, 'notes'] as const) {
      const { isTouched, invalid } = getFieldState(name);
      if (!isTouched) setValue(name, values[name], { shouldValidate: invalid });
    }
  }, [getFieldState, setValue, parsedInvitation]);

  return form;
}
