import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useEventFormField } from '@/hooks/useEventForm';
import { useEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getAllowedDateRange } from '@/lib/date/dateRange';
import { getDateShortcuts } from '@/lib/date/getDateShortcuts';
import { getWeekdayIndex, getYear, type LocalDate } from '@/lib/date/localDate';

import { DatePicker } from '../calendar/DatePicker';
import { useEventAnnotations } from '../calendar/useEventAnnotations';
import { ChipGrid, type ChipOption } from '../ui/ChipGrid';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';

interface DateSheetContentProps {
  value: LocalDate | null;
  onSelect(date: LocalDate | null): void;
}

function DateSheetContent({ value, onSelect }: DateSheetContentProps): ReactNode {
  const { t, formatRelativeDay, formatShortWeekday, formatWeekday } = useLocalizer();
  const today = useToday();
  const getAnnotation = useEventAnnotations(useEvents());
  const { relativeDates, weekendDates } = getDateShortcuts(today);

  const shortcuts: ChipOption<LocalDate | null>[] = [
    ...relativeDates.map((date) => ({ value: date, label: formatRelativeDay(date, today) })),
    ...weekendDates.map((date) => ({
      value: date,
      label: t('form.weekdayShortcut', {
        weekday: formatWeekday(date),
        shortWeekday: formatShortWeekday(getWeekdayIndex(date)),
      }),
    })),
    { value: null, label: t('event.noDate') },
  ];

  return (
    <>
      <ChipGrid
        label={t('form.dateShortcuts')}
        options={shortcuts}
        value={value ?? undefined}
        onChange={onSelect}
      />
      <DatePicker
        range={getAllowedDateRange(today)}
        selectedDate={value}
        getAnnotation={getAnnotation}
        onSelectDate={onSelect}
      />
    </>
  );
}

export function DateField({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t, formatDate, formatDayAndMonth, formatFullDate } = useLocalizer();
  const today = useToday();
  const { value, setValue, fieldProps } = useEventFormField('date');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleSelect = (date: LocalDate | null): void => {
    setValue(date);
    setIsSheetOpen(false);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('form.date')}
        icon={CalendarDays}
        placeholder={t('form.datePlaceholder')}
        value={value && (getYear(value) === getYear(today) ? formatDate(value) : formatFullDate(value))}
        detail={value && formatDayAndMonth(value, 'hijri')}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <Sheet title={t('form.date')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DateSheetContent value={value} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
