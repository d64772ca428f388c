import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createRange } from '@/lib/collection/createRange';
import { buildMonthGrid, type CalendarMonth } from '@/lib/date/calendarMonth';
import { type DateRange, isDateInRange } from '@/lib/date/dateRange';
import { DAYS_PER_WEEK, type LocalDate } from '@/lib/date/localDate';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { type DayAnnotation, DayCell } from './DayCell';

const WEEKDAY_INDEXES = createRange(0, DAYS_PER_WEEK - 1);

export function WeekdayLabels(): ReactNode {
  const { formatShortWeekday } = useLocalizer();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INDEXES.map((weekdayIndex) => (
        <AppText
          key={weekdayIndex}
          variant="smallStrong"
          color="textMuted"
          isCentered
          isCompact
          style={styles.cell}
        >
          {formatShortWeekday(weekdayIndex)}
        </AppText>
      ))}
    </View>
  );
}

export interface MonthGridProps {
  month: CalendarMonth;
  /** Dates outside it are disabled, and months outside it cannot be reached. */
  range: DateRange;
  selectedDate: LocalDate | null;
  /** Whether each day also shows its number in the other calendar. Default: true. */
  hasSecondaryDay?: boolean;
  /** Dims and disables the days while their annotations load, so that they do not look free. */
  isLoading?: boolean;
  getAnnotation(date: LocalDate, isSelected: boolean): DayAnnotation | null;
  onSelectDate(date: LocalDate): void;
}

export function MonthGrid({
  month,
  range,
  selectedDate,
  hasSecondaryDay = true,
  isLoading = false,
  getAnnotation,
  onSelectDate,
}: MonthGridProps): ReactNode {
  const today = useToday();
  const { formatMonth } = useLocalizer();

  const renderCell = (date: LocalDate | null, columnIndex: number): ReactNode =>
    date === null ? (
      <View key={columnIndex} style={styles.cell} />
    ) : (
      <DayCell
        key={columnIndex}
        date={date}
        today={today}
        system={month.system}
        annotation={getAnnotation(date, date === selectedDate)}
        hasSecondaryDay={hasSecondaryDay}
        isSelected={date === selectedDate}
        isDisabled={isLoading || !isDateInRange(date, range)}
        onSelect={onSelectDate}
      />
    );

  return (
    <View role="radiogroup" aria-label={formatMonth(month)}>
      {buildMonthGrid(month).map((week, rowIndex) => (
        <View key={rowIndex} style={hasSecondaryDay ? styles.week : styles.shortWeek}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  week: { minHeight: 52, flexDirection: 'row' },
  shortWeek: { minHeight: 48, flexDirection: 'row' },
  cell: { flex: 1 },
});
