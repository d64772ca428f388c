import type { LocalDate } from '../date/localDate';
import { type Event, hasDate } from './Event';

export const EVENT_FILTERS = ['upcoming', 'past', 'undated', 'all'] as const;
export type EventFilter = (typeof EVENT_FILTERS)[number];

/** Returns the events of each filter in display order. `sortedEvents` is in the order of `sortEvents`. */
export function partitionEvents(
  sortedEvents: readonly Event[],
  today: LocalDate,
): Record<EventFilter, Event[]> {
  const upcoming = sortedEvents.filter((event) => hasDate(event) && event.date >= today);
  const past = sortedEvents.filter((event) => hasDate(event) && event.date < today).reverse();
  const undated = sortedEvents.filter((event) => !hasDate(event));
  return { upcoming, past, undated, all: [...upcoming, ...undated, ...past] };
}
