import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createRange } from '@/lib/collection/createRange';
import { type CalendarMonth, clampMonth, getCalendarMonth, MONTHS_PER_YEAR } from '@/lib/date/calendarMonth';
import type { DateRange } from '@/lib/date/dateRange';
import { SPACING } from '@/theme/tokens';

import { ChipGrid } from '../ui/ChipGrid';

const MONTH_NUMBERS = createRange(1, MONTHS_PER_YEAR);
const MAX_YEAR_COLUMN_COUNT = 5;

interface MonthPickerProps {
  month: CalendarMonth;
  range: DateRange;
  onChange(month: CalendarMonth): void;
  /** Called after a month, rather than a year, is chosen. */
  onComplete(): void;
}

export function MonthPicker({ month, range, onChange, onComplete }: MonthPickerProps): ReactNode {
  const { t, formatMonthName, formatNumber } = useLocalizer();
  const years = createRange(
    getCalendarMonth(range.minDate, month.system).year,
    getCalendarMonth(range.maxDate, month.system).year,
  );

  const handleMonthChange = (monthNumber: number): void => {
    onChange(clampMonth({ ...month, month: monthNumber }, range));
    onComplete();
  };

  return (
    <View style={styles.picker}>
      <ChipGrid
        label={t('date.yearLabel')}
        isLabelVisible
        columnCount={Math.min(years.length, MAX_YEAR_COLUMN_COUNT)}
        options={years.map((year) => ({ value: year, label: formatNumber(year) }))}
        value={month.year}
        onChange={(year) => onChange(clampMonth({ ...month, year }, range))}
      />
      <ChipGrid
        label={t('date.monthLabel')}
        isLabelVisible
        columnCount={3}
        options={MONTH_NUMBERS.map((value) => ({
          value,
          label: formatMonthName({ ...month, month: value }),
        }))}
        value={month.month}
        onChange={handleMonthChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the weekday labels and the grid that the picker replaces.
  picker: { minHeight: 338, gap: SPACING.md, padding: SPACING.sm },
});
