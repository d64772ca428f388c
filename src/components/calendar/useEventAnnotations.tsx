import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { groupBy } from '@/lib/collection/groupBy';
import type { Event } from '@/lib/event/Event';
import { RADII } from '@/theme/tokens';

import type { MonthGridProps } from './MonthGrid';

/** The most dots that fit in a day cell on a 320-point screen. */
const MAX_DOT_COUNT = 4;

/** Returns the `getAnnotation` of a calendar that shows a dot for each of `events`, in its occasion's colour. */
export function useEventAnnotations(events: readonly Event[]): MonthGridProps['getAnnotation'] {
  const { t } = useLocalizer();
  const { colors, occasionColors } = useTheme();
  const eventsByDate = groupBy(events, (event) => event.date);

  return (date, isSelected) => {
    const eventsOnDate = eventsByDate.get(date);
    if (!eventsOnDate) return null;

    const marker = eventsOnDate.slice(0, MAX_DOT_COUNT).map(({ occasionType }, index) => {
      const backgroundColor = isSelected ? colors.cardAccent : occasionColors[occasionType].tint;
      return <View key={index} style={[styles.dot, { backgroundColor }]} />;
    });
    return { marker, description: t('event.count', { count: eventsOnDate.length }) };
  };
}

const styles = StyleSheet.create({ dot: { width: 6, height: 6, borderRadius: RADII.pill } });
