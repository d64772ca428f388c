import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { Tribe } from '@/lib/api/schemas';
import type { LocalDate } from '@/lib/date/localDate';
import { createRegistrationSchema, type RegistrationValues } from '@/lib/tribes/createRegistrationSchema';
import { submitEntry } from '@/workflows/tribes/submissions';

import { useToday } from './clockHooks';
import { useAppContext } from './useAppContext';
import { type PhoneVerificationControls, usePhoneVerification } from './usePhoneVerification';

interface Registration {
  control: Control<RegistrationValues>;
  verification: PhoneVerificationControls;
  submitForm(): void;
}

export function useRegistration(tribe: Tribe, initialDate: LocalDate): Registration {
  const context = useAppContext();
  const today = useToday();
  const verification = usePhoneVerification();
  // One key for each distinct entry, so that a retry after a timeout returns the entry that was created.
  const [idempotencyKeys] = useState(() => new Map<string, string>());
  const { control, handleSubmit } = useForm<RegistrationValues>({
    defaultValues: { date: initialDate, groomFamilyName: '', brideFamilyName: '', city: '', phone: '' },
    resolver: yupResolver(createRegistrationSchema(today, tribe.countryCode)),
  });

  const submitValues = ({ phone: phoneE164, ...values }: RegistrationValues): Promise<void> => {
    const entry = { ...values, phoneE164, tribeId: tribe.id };
    const entryJson = JSON.stringify(entry);
    const idempotencyKey = idempotencyKeys.get(entryJson) ?? context.services.createUuid();
    idempotencyKeys.set(entryJson, idempotencyKey);

    return verification.submitForm(phoneE164, (submitToken) =>
      submitEntry(context, { entry, submitToken, idempotencyKey }),
    );
  };

  return { control, verification, submitForm: () => void handleSubmit(submitValues)() };
}
