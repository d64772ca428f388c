import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { toDateParts } from '@/lib/date/calendarSystem';
import { getWeekdayIndex } from '@/lib/date/localDate';
import type { Event } from '@/lib/event/Event';
import { ICON_SIZES, RADII } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { ICON_STROKE_WIDTH } from '../ui/Icon';
import { OCCASION_ICONS } from './occasionIcons';

/** The day and weekday in the occasion's colour, or the occasion's icon if there is no date. */
export function DateTile({ date, occasionType }: Pick<Event, 'date' | 'occasionType'>): ReactNode {
  const { formatNumber, formatShortWeekday } = useLocalizer();
  const { tint, surface } = useTheme().occasionColors[occasionType];
  const OccasionIcon = OCCASION_ICONS[occasionType];
  const textStyle = { color: tint };

  return (
    <View style={[styles.tile, { backgroundColor: surface }]}>
      {date === null ? (
        <OccasionIcon size={ICON_SIZES.lg} color={tint} strokeWidth={ICON_STROKE_WIDTH} />
      ) : (
        <>
          <AppText variant="dayNumber" isCompact style={textStyle}>
            {formatNumber(toDateParts(date, 'gregorian').day)}
          </AppText>
          <AppText variant="smallStrong" isCompact style={textStyle}>
            {formatShortWeekday(getWeekdayIndex(date))}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
