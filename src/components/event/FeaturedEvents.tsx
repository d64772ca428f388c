import type { ReactNode } from 'react';

import { useNow } from '@/hooks/clockHooks';
import type { Event } from '@/lib/event/Event';
import { getFeaturedEvents } from '@/lib/event/getFeaturedEvents';

import { EventCarousel } from './EventCarousel';
import { OngoingEventBanner } from './OngoingEventBanner';

interface FeaturedEventsProps {
  events: readonly Event[];
  conflictingIds: ReadonlySet<string>;
}

/** The events in progress, then the carousel of the coming week. */
export function FeaturedEvents({ events, conflictingIds }: FeaturedEventsProps): ReactNode {
  const now = useNow();
  const { ongoingEvents, carouselEvents } = getFeaturedEvents(events, now);

  return (
    <>
      {ongoingEvents.map((event) => (
        <OngoingEventBanner key={event.id} event={event} />
      ))}
      {carouselEvents.length > 0 && <EventCarousel events={carouselEvents} conflictingIds={conflictingIds} />}
    </>
  );
}
