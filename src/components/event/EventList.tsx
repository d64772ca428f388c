import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getCalendarMonth } from '@/lib/date/calendarMonth';
import type { LocalDate } from '@/lib/date/localDate';
import { buildEventListItems, type EventListItem } from '@/lib/event/buildEventListItems';
import type { Event } from '@/lib/event/Event';
import { SPACING } from '@/theme/tokens';

import { SectionLabel } from '../ui/SectionLabel';
import { EventRow } from './EventRow';

function MonthLabel({ date, isPast }: { date: LocalDate | null; isPast: boolean }): ReactNode {
  const { t, formatMonth } = useLocalizer();
  const month = date === null ? t('event.noDate') : formatMonth(getCalendarMonth(date, 'gregorian'));
  return (
    <View style={styles.monthLabel}>
      <SectionLabel>{isPast ? t('home.pastMonth', { month }) : month}</SectionLabel>
    </View>
  );
}

/** FlashList cannot stretch its empty state, so this part of the window stands for the free space. */
const EMPTY_STATE_HEIGHT_RATIO = 0.58;

const LIST_OPTIONS: Partial<FlashListProps<EventListItem>> = {
  keyExtractor: (item) => item.key,
  getItemType: (item) => item.type,
  // The list would otherwise scroll to follow a row when the filter or the query changes.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
};

interface EventListProps {
  events: readonly Event[];
  conflictingIds: ReadonlySet<string>;
  header?: ReactNode;
  emptyState: ReactNode;
  bottomPadding: number;
}

/** A virtualised list of events, grouped by month. */
export function EventList({
  events,
  conflictingIds,
  header,
  emptyState,
  bottomPadding,
}: EventListProps): ReactNode {
  const today = useToday();
  const windowHeight = useWindowDimensions().height;
  const items = buildEventListItems(events, today);

  const renderItem = ({ item }: { item: EventListItem }): ReactElement =>
    item.type === 'header' ? (
      <MonthLabel date={item.date} isPast={item.isPast} />
    ) : (
      <View style={styles.section}>
        <EventRow
          event={item.event}
          hasConflict={conflictingIds.has(item.event.id)}
          isFirst={item.isFirst}
          isLast={item.isLast}
        />
      </View>
    );

  return (
    <FlashList
      {...LIST_OPTIONS}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListEmptyComponent={
        <View style={[styles.section, { minHeight: windowHeight * EMPTY_STATE_HEIGHT_RATIO }]}>
          {emptyState}
        </View>
      }
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  monthLabel: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
