import type { Locale } from '../settings/Preferences';
import { buildSearchKey, createSearchMatcher } from '../text/search';
import { buildEventTitle } from './buildEventTitle';
import type { Event } from './Event';

export type EventSearchIndex = { event: Event; searchKey: string }[];

export function buildEventSearchIndex(events: readonly Event[], locale: Locale): EventSearchIndex {
  return events.map((event) => ({
    event,
    searchKey: buildSearchKey([
      buildEventTitle(event, locale),
      event.subjectName,
      ...event.hosts,
      event.venueName,
      event.notes,
    ]),
  }));
}

/** Returns the events that contain every word of `query`, in the order of `index`. */
export function searchEvents(index: EventSearchIndex, query: string): Event[] {
  const isMatch = createSearchMatcher(query);
  return index.filter(({ searchKey }) => isMatch(searchKey)).map(({ event }) => event);
}
