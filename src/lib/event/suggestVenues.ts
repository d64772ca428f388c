import { buildSearchKey } from '../text/search';
import type { Event } from './Event';

const MAX_SUGGESTION_COUNT = 3;

export interface Venue {
  name: string;
  searchKey: string;
  mapUrl: string | null;
}

/** Returns each distinct venue of `events`, most recently edited first, with its most recent link. */
export function collectVenues(events: readonly Event[]): Venue[] {
  const venues = new Map<string, Venue>();
  const recentEvents = [...events].sort((first, second) => second.updatedAt - first.updatedAt);
  for (const { venueName, venueMapUrl } of recentEvents) {
    if (venueName === null) continue;
    const searchKey = buildSearchKey([venueName]);
    const venue = venues.get(searchKey) ?? { name: venueName, searchKey, mapUrl: null };
    venues.set(searchKey, { ...venue, mapUrl: venue.mapUrl ?? venueMapUrl });
  }
  return [...venues.values()];
}

/** Returns the link for the form after `venue` is chosen. It keeps `typedMapUrl` unless that is another venue's. */
export function selectMapUrl(venue: Venue, typedMapUrl: string, venues: readonly Venue[]): string {
  const isOwnLink = typedMapUrl !== '' && !venues.some((other) => other.mapUrl === typedMapUrl);
  return isOwnLink ? typedMapUrl : (venue.mapUrl ?? '');
}

/** Returns the venues that contain the typed name and would add something to what the form already holds. */
export function suggestVenues(venues: readonly Venue[], typed: { name: string; mapUrl: string }): Venue[] {
  const query = buildSearchKey([typed.name]);
  return venues
    .filter((venue) => venue.searchKey.includes(query))
    .filter((venue) => venue.searchKey !== query || (venue.mapUrl !== null && typed.mapUrl === ''))
    .slice(0, MAX_SUGGESTION_COUNT);
}
