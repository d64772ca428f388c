import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { type CalendarSystem, getOtherCalendarSystem, toDateParts } from '@/lib/date/calendarSystem';
import type { LocalDate } from '@/lib/date/localDate';
import { RADII } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { playSelectionHaptic } from '../ui/haptics';
import { Touchable } from '../ui/Touchable';

/** What a calendar shows under a day's number, and the same information for screen readers. */
export interface DayAnnotation {
  marker: ReactNode;
  description: string;
}

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  system: CalendarSystem;
  annotation: DayAnnotation | null;
  hasSecondaryDay: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(date: LocalDate): void;
}

export function DayCell({
  date,
  today,
  system,
  annotation,
  hasSecondaryDay,
  isSelected,
  isDisabled,
  onSelect,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const { t, formatDualDate, formatList, formatNumber } = useLocalizer();
  const isPast = date < today;
  const mutedColor = isSelected ? 'onPrimary' : 'textMuted';

  const handlePress = (): void => {
    playSelectionHaptic();
    onSelect(date);
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList([
        formatDualDate(date),
        date === today && t('date.today'),
        annotation?.description,
      ])}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.cell,
        date === today && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant={isPast ? 'body' : 'rowTitle'}
        color={isPast || isSelected ? mutedColor : 'text'}
        isCompact
        style={styles.day}
      >
        {formatNumber(toDateParts(date, system).day)}
      </AppText>
      {hasSecondaryDay && (
        <AppText variant="small" color={mutedColor} isCompact>
          {formatNumber(toDateParts(date, getOtherCalendarSystem(system)).day)}
        </AppText>
      )}
      {annotation && <View style={styles.marker}>{annotation.marker}</View>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', paddingTop: 2, paddingBottom: 10, borderRadius: RADII.control },
  today: {
    backgroundColor: colors.selectedBackground,
    boxShadow: `inset 0 0 0 1px ${colors.selectedBorder}`,
  },
  selected: { backgroundColor: colors.primary, boxShadow: 'none' },
  disabled: { opacity: 0.3 },
  day: { fontSize: 17, lineHeight: 22 },
  marker: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2 },
}));
