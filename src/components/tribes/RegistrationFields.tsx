import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useMonthEntries } from '@/hooks/tribeHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { registration } from '@/i18n/en';
import { MAX_ENTRY_TEXT_LENGTH } from '@/lib/api/constants';
import type { LocalDate } from '@/lib/date/localDate';
import { getRegistrationDateRange, type RegistrationValues } from '@/lib/tribes/createRegistrationSchema';
import { SPACING } from '@/theme/tokens';

import { DatePicker } from '../calendar/DatePicker';
import { AppText } from '../ui/AppText';
import type { FieldProps } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { PhoneField } from './PhoneField';
import { TribeField } from './TribeSelector';

interface RegistrationFieldsProps {
  control: Control<RegistrationValues>;
  tribeId: string;
}

interface BoundFieldProps extends Pick<FieldProps, 'ref' | 'error'> {
  value: string;
  onChangeText(text: string): void;
}

function useRegistrationField(
  control: Control<RegistrationValues>,
  name: keyof RegistrationValues,
): BoundFieldProps {
  const { t } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const errorKey = fieldState.error?.message as keyof typeof registration.errors | undefined;
  return {
    ref,
    value,
    onChangeText: onChange,
    error: errorKey && t(`registration.errors.${errorKey}`, { maxLength: MAX_ENTRY_TEXT_LENGTH }),
  };
}

function WeddingDateField({ control, tribeId }: RegistrationFieldsProps): ReactNode {
  const { t, formatDayAndMonth, formatFullDate } = useLocalizer();
  const today = useToday();
  const { value: date, onChangeText: setDate, ...fieldProps } = useRegistrationField(control, 'date');
  const entries = useMonthEntries(tribeId, date).response?.data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleSelect = (selectedDate: LocalDate): void => {
    setDate(selectedDate);
    setIsSheetOpen(false);
  };

  return (
    <View style={styles.dateField}>
      <PickerField
        {...fieldProps}
        label={t('form.date')}
        icon={CalendarDays}
        value={formatFullDate(date)}
        detail={formatDayAndMonth(date, 'hijri')}
        onPress={() => setIsSheetOpen(true)}
      />
      {entries && (
        <AppText variant="caption" color="textMuted">
          {t('tribes.entryCount', { count: entries.filter((entry) => entry.date === date).length })}
        </AppText>
      )}
      <Sheet title={t('form.date')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DatePicker
          range={getRegistrationDateRange(today)}
          selectedDate={date}
          getAnnotation={() => null}
          onSelectDate={handleSelect}
        />
      </Sheet>
    </View>
  );
}

export function RegistrationFields({ control, tribeId }: RegistrationFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const groomFamilyName = useRegistrationField(control, 'groomFamilyName');
  const brideFamilyName = useRegistrationField(control, 'brideFamilyName');
  const city = useRegistrationField(control, 'city');
  const phone = useRegistrationField(control, 'phone');
  const nameProps = {
    placeholder: t('registration.familyPlaceholder'),
    autoCapitalize: 'words',
    autoCorrect: false,
    style: styles.nameField,
  } as const;

  return (
    <>
      <TribeField />
      <WeddingDateField control={control} tribeId={tribeId} />
      <View style={styles.row}>
        <TextField {...groomFamilyName} {...nameProps} label={t('registration.groomFamilyName')} />
        <TextField {...brideFamilyName} {...nameProps} label={t('registration.brideFamilyName')} />
      </View>
      <TextField {...city} label={t('registration.city')} icon={MapPin} autoCapitalize="words" />
      <PhoneField {...phone} />
    </>
  );
}

const styles = StyleSheet.create({
  dateField: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
  nameField: { flexGrow: 1, flexBasis: 160 },
});
