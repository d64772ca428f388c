import { type ReactNode, useState } from 'react';

import { useToday } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { type CalendarMonth, convertMonth, getCalendarMonth } from '@/lib/date/calendarMonth';
import { CALENDAR_SYSTEMS } from '@/lib/date/calendarSystem';
import { isDateInRange } from '@/lib/date/dateRange';

import { SegmentedControl } from '../ui/SegmentedControl';
import { MonthCalendar } from './MonthCalendar';
import type { MonthGridProps } from './MonthGrid';

/** Chooses a date in the Gregorian or the Hijri calendar. */
export function DatePicker(gridProps: Omit<MonthGridProps, 'month'>): ReactNode {
  const { selectedDate, range } = gridProps;
  const { t } = useLocalizer();
  const today = useToday();
  const anchorDate = selectedDate !== null && isDateInRange(selectedDate, range) ? selectedDate : today;
  const [month, setMonth] = useState<CalendarMonth>(() => getCalendarMonth(anchorDate, 'gregorian'));

  return (
    <>
      <SegmentedControl
        label={t('date.calendarSystem')}
        segments={CALENDAR_SYSTEMS.map((system) => ({ value: system, label: t(`date.system.${system}`) }))}
        value={month.system}
        onChange={(system) => setMonth(convertMonth(month, system, anchorDate))}
      />
      <MonthCalendar {...gridProps} month={month} onMonthChange={setMonth} />
    </>
  );
}
