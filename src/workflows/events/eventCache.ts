import type { Event } from '@/lib/event/Event';
import { sortEvents } from '@/lib/event/sortEvents';

import type { AppContext } from '../AppContext';

const EVENTS_QUERY_KEY = ['events'];

interface EventsQuery {
  queryKey: string[];
  queryFn(): Promise<Event[]>;
  structuralSharing: boolean;
}

/** The one query for all saved events, in the order of `sortEvents`. Every screen derives its view from it. */
export function getEventsQuery({ eventRepository }: AppContext): EventsQuery {
  return {
    queryKey: EVENTS_QUERY_KEY,
    queryFn: async () => sortEvents(await eventRepository.listEvents()),
    // Structural sharing compares by index, so one insertion would copy every later event.
    structuralSharing: false,
  };
}

/** Returns the cached events, reading the database only if they are missing or invalidated. */
export function loadEvents(context: AppContext): Promise<Event[]> {
  return context.queryClient.fetchQuery(getEventsQuery(context));
}

/** Discards the cache after a change to many stored events. */
export function invalidateEvents({ queryClient }: AppContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY });
}

/** Applies one stored change to the cache without reading every event again. A null `event` removes it. */
export async function replaceCachedEvent(
  context: AppContext,
  id: string,
  event: Event | null,
): Promise<void> {
  // A read that started before the change would otherwise overwrite it.
  await loadEvents(context);
  context.queryClient.setQueryData<Event[]>(EVENTS_QUERY_KEY, (events = []) => {
    const otherEvents = events.filter((other) => other.id !== id);
    return event ? sortEvents([...otherEvents, event]) : otherEvents;
  });
}
