import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useEventFormField, useEventFormSchedule } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { type LocalTime, MINUTES_PER_DAY } from '@/lib/date/localTime';
import { getMinuteRange } from '@/lib/event/eventTimeRange';

import { TimePicker } from '../calendar/TimePicker';
import { Button } from '../ui/Button';
import { ChipGrid, type ChipOption } from '../ui/ChipGrid';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';

const COMMON_TIMES = {
  startTime: ['19:00', '19:30', '20:00', '20:30', '21:00', '21:30', '22:00'],
  endTime: ['22:00', '22:30', '23:00', '23:30', '00:00', '01:00', '02:00'],
};

interface TimeFieldProps {
  name: 'startTime' | 'endTime';
  style?: StyleProp<ViewStyle>;
}

export function TimeField({ name, style }: TimeFieldProps): ReactNode {
  const { t, formatTime } = useLocalizer();
  const { value, setValue, fieldProps } = useEventFormField(name);
  const schedule = useEventFormSchedule();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const isOnNextDay = name === 'endTime' && value !== null && getMinuteRange(schedule).end > MINUTES_PER_DAY;

  const commonTimes: ChipOption<LocalTime | null>[] = [
    ...COMMON_TIMES[name].map((time) => ({ value: time, label: formatTime(time) })),
    { value: null, label: t('event.noTime') },
  ];

  const handleSelect = (time: LocalTime | null): void => {
    setValue(time);
    closeSheet();
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t(`form.${name}`)}
        icon={Clock}
        placeholder={t(`form.${name}Placeholder`)}
        value={value && formatTime(value)}
        detail={isOnNextDay && value !== schedule.startTime ? t('form.endsNextDay') : null}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <Sheet title={t(`form.${name}`)} isOpen={isSheetOpen} onClose={closeSheet}>
        <ChipGrid
          label={t('form.commonTimes')}
          options={commonTimes}
          columnCount={4}
          value={value ?? undefined}
          onChange={handleSelect}
        />
        <TimePicker value={value} onChange={setValue} onComplete={closeSheet} />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
