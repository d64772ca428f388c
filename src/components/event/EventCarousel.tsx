import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { DatedEvent } from '@/lib/event/Event';
import { SPACING } from '@/theme/tokens';

import { EVENT_CARD_WIDTH, EventCard } from './EventCard';

const CARD_GAP = SPACING.md;

interface EventCarouselProps {
  events: DatedEvent[];
  conflictingIds: ReadonlySet<string>;
}

/** A ScrollView, because horizontal virtualised lists follow the system's direction instead of the app's. */
export function EventCarousel({ events, conflictingIds }: EventCarouselProps): ReactNode {
  const { t, direction } = useLocalizer();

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
      contentContainerStyle={styles.content}
    >
      {events.map((event) => (
        <EventCard key={event.id} event={event} hasConflict={conflictingIds.has(event.id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SPACING.lg },
});
