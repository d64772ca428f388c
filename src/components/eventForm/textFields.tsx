import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useEventFormField } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EventFormValues } from '@/lib/event/EventFormValues';

import { TextField, type TextFieldProps } from '../ui/TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: 'subjectName' | 'venueName' | 'venueMapUrl' | 'notes';
}

export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps): ReactNode {
  const { value, setValue, confirmValue, fieldProps } = useEventFormField(name);
  return (
    <TextField
      {...fieldProps}
      {...textFieldProps}
      value={value}
      onChangeText={setValue}
      onBlur={confirmValue}
    />
  );
}

export function SubjectNameField(): ReactNode {
  const { t } = useLocalizer();
  const occasionType = useWatch<EventFormValues, 'occasionType'>({ name: 'occasionType' });

  return (
    <FormTextField
      name="subjectName"
      label={t(`form.subjectName.${occasionType ?? 'unknown'}`)}
      placeholder={t('form.subjectNamePlaceholder')}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function MapUrlField(): ReactNode {
  const { t } = useLocalizer();
  return (
    <FormTextField
      name="venueMapUrl"
      label={t('form.venueMapUrl')}
      placeholder={t('form.mapUrlPlaceholder')}
      icon={Link}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      isLeftToRight
    />
  );
}

export function NotesField(): ReactNode {
  const { t } = useLocalizer();
  return (
    <FormTextField name="notes" label={t('form.notes')} placeholder={t('form.notesPlaceholder')} multiline />
  );
}
