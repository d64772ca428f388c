import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { addMonths, type CalendarMonth, isMonthInRange } from '@/lib/date/calendarMonth';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, useChevrons } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { MonthGrid, type MonthGridProps, WeekdayLabels } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { type PageStep, SwipePager } from './SwipePager';

interface MonthCalendarProps extends MonthGridProps {
  /** Shown instead of the days when the month's data is unavailable, so that they do not look free. */
  gridReplacement?: ReactNode;
  onMonthChange(month: CalendarMonth): void;
}

/** A month grid with three ways to change the month: arrows, a swipe, and a picker behind the title. */
export function MonthCalendar({
  gridReplacement,
  onMonthChange,
  ...gridProps
}: MonthCalendarProps): ReactNode {
  const { month, range } = gridProps;
  const { t, formatMonth, formatSpannedMonths } = useLocalizer();
  const chevrons = useChevrons();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasPreviousMonth = isMonthInRange(addMonths(month, -1), range);
  const hasNextMonth = isMonthInRange(addMonths(month, 1), range);
  const stepMonth = (step: PageStep): void => onMonthChange(addMonths(month, step));

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={t('date.chooseMonth', { month: formatMonth(month) })}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.titleButton}
        >
          <View style={styles.titleRow}>
            <AppText variant="heading" isCompact style={styles.title}>
              {formatMonth(month)}
            </AppText>
            <Icon icon={isPickerOpen ? ChevronUp : ChevronDown} color="textMuted" />
          </View>
          <AppText variant="caption" color="textMuted" isCompact>
            {formatSpannedMonths(month)}
          </AppText>
        </Touchable>
        <IconButton
          icon={chevrons.back}
          label={t('date.previousMonth')}
          variant="plain"
          isDisabled={!hasPreviousMonth}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon={chevrons.forward}
          label={t('date.nextMonth')}
          variant="plain"
          isDisabled={!hasNextMonth}
          onPress={() => stepMonth(1)}
        />
      </View>
      {isPickerOpen ? (
        <MonthPicker
          month={month}
          range={range}
          onChange={onMonthChange}
          onComplete={() => setIsPickerOpen(false)}
        />
      ) : (
        gridReplacement || (
          <>
            <WeekdayLabels />
            <SwipePager hasPreviousPage={hasPreviousMonth} hasNextPage={hasNextMonth} onStep={stepMonth}>
              <MonthGrid {...gridProps} />
            </SwipePager>
          </>
        )
      )}
    </View>
  );
}

export function MonthCalendarPanel(calendarProps: MonthCalendarProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      <MonthCalendar {...calendarProps} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.sm, paddingBottom: SPACING.xs },
  titleButton: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1, fontSize: 20 },
});
