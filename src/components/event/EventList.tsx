import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/clockHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getCalendarMonth } from '@/lib/date/calendarMonth';
import type { LocalDate } from '@/lib/date/localDate';
import { buildEventListItems, type EventListItem } from '@/lib/event/buildEventListItems';
import type { Event } from '@/lib/event/Event';
import { SPACING } from '@/theme/tokens';

import { SectionLabel } from '../ui/SectionLabel';
import { EventRow } from './EventRow';

/** The items that fit under the carousel; the rest render after the first frame. */
const INITIAL_ITEM_COUNT = 6;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

function MonthLabel({ date, isPast }: { date: LocalDate | null; isPast: boolean }): ReactNode {
  const { t, formatMonth } = useLocalizer();
  const month = date === null ? t('event.noDate') : formatMonth(getCalendarMonth(date, 'gregorian'));
  return (
    <View style={styles.monthLabel}>
      <SectionLabel>{isPast ? t('home.pastMonth', { month }) : month}</SectionLabel>
    </View>
  );
}

interface EventListProps {
  events: readonly Event[];
  conflictingIds: ReadonlySet<string>;
  header?: ReactNode;
  emptyState: ReactElement;
  bottomPadding: number;
}

/** A virtualised list of events, grouped by month. FlashList would render every row while its screen is hidden. */
export function EventList({
  events,
  conflictingIds,
  header,
  emptyState,
  bottomPadding,
}: EventListProps): ReactNode {
  const today = useToday();
  const items = buildEventListItems(events, today);

  const renderItem = ({ item }: { item: EventListItem }): ReactElement =>
    item.type === 'header' ? (
      <MonthLabel date={item.date} isPast={item.isPast} />
    ) : (
      <EventRow
        event={item.event}
        hasConflict={conflictingIds.has(item.event.id)}
        isFirst={item.isFirst}
        isLast={item.isLast}
      />
    );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ITEM_COUNT}
      maxToRenderPerBatch={INITIAL_ITEM_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.lg },
  monthLabel: { paddingTop: SPACING.lg },
});
