import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { DatedEvent } from '@/lib/event/Event';
import { SPACING } from '@/theme/tokens';

import { EVENT_CARD_WIDTH, EventCard } from './EventCard';

const CARD_GAP = SPACING.md;
/** The cards that fit on the screen; the rest render after the first frame. */
const INITIAL_CARD_COUNT = 2;

interface EventCarouselProps {
  events: DatedEvent[];
  conflictingIds: ReadonlySet<string>;
}

/** A ScrollView, because horizontal virtualised lists follow the system's direction instead of the app's. */
export function EventCarousel({ events, conflictingIds }: EventCarouselProps): ReactNode {
  const { t, direction } = useLocalizer();
  const cardCount = useDeferredValue(events.length, INITIAL_CARD_COUNT);
  // A content width that changed later would shift the scroll position in a right-to-left layout.
  const minWidth = events.length * (EVENT_CARD_WIDTH + CARD_GAP) - CARD_GAP + 2 * SPACING.lg;

  return (
    <ScrollView
      // A new instance starts at the first card; an existing one would keep its physical offset.
      key={direction}
      role="group"
      aria-label={t('home.carousel')}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={EVENT_CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={[styles.content, { minWidth }]}
    >
      {events.slice(0, cardCount).map((event) => (
        <EventCard key={event.id} event={event} hasConflict={conflictingIds.has(event.id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SPACING.lg },
});
