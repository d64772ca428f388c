import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { TextField, type TextFieldProps } from '../ui/TextField';

export function PhoneField(textFieldProps: TextFieldProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <TextField
      label={t('registration.phone')}
      placeholder={t('registration.phonePlaceholder')}
      icon={Smartphone}
      inputMode="tel"
      autoComplete="tel"
      isLeftToRight
      {...textFieldProps}
    />
  );
}
