import { type ReactNode, useState } from 'react';

import { useEventFormField } from '@/hooks/useEventForm';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { OCCASION_TYPES, type OccasionType } from '@/lib/event/Event';

import { OCCASION_ICONS } from '../event/occasionIcons';
import { ChipGrid } from '../ui/ChipGrid';
import { Field } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';

interface OccasionChipsProps {
  value: OccasionType | null;
  onChange(occasionType: OccasionType): void;
}

function OccasionChips({ value, onChange }: OccasionChipsProps): ReactNode {
  const { t } = useLocalizer();
  const columnCount = useIsNarrowWindow() ? 2 : 3;
  const options = OCCASION_TYPES.map((type) => ({
    value: type,
    label: t(`event.occasion.${type}`),
    icon: OCCASION_ICONS[type],
  }));
  return (
    <ChipGrid
      label={t('form.occasion')}
      options={options}
      columnCount={columnCount}
      value={value ?? undefined}
      onChange={onChange}
    />
  );
}

export function OccasionField(): ReactNode {
  const { value, setValue, fieldProps } = useEventFormField('occasionType');
  return (
    <Field {...fieldProps}>
      <OccasionChips value={value} onChange={setValue} />
    </Field>
  );
}

/** The same choice behind one narrow field. */
export function CompactOccasionField(): ReactNode {
  const { t } = useLocalizer();
  const { value, setValue, fieldProps } = useEventFormField('occasionType');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleChange = (occasionType: OccasionType): void => {
    setValue(occasionType);
    setIsSheetOpen(false);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('form.occasion')}
        icon={value ? OCCASION_ICONS[value] : undefined}
        placeholder={t('form.occasionPlaceholder')}
        value={value && t(`event.occasion.${value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('form.occasion')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <OccasionChips value={value} onChange={handleChange} />
      </Sheet>
    </>
  );
}
