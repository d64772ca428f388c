import type { ReactNode } from 'react';

import { useEventFormField } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { OCCASION_TYPES } from '@/lib/event/Event';

import { OCCASION_ICONS } from '../event/occasionIcons';
import { ChipGrid } from '../ui/ChipGrid';
import { Field } from '../ui/Field';

export function OccasionField(): ReactNode {
  const { t } = useLocalizer();
  const { value, setValue, fieldProps } = useEventFormField('occasionType');
  const options = OCCASION_TYPES.map((type) => ({
    value: type,
    label: t(`event.occasion.${type}`),
    icon: OCCASION_ICONS[type],
  }));

  return (
    <Field {...fieldProps}>
      <ChipGrid
        label={t('form.occasion')}
        options={options}
        columnCount={3}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}
