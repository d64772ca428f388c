import type { Event } from './Event';

function compareWithNullLast(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}

/** Returns `events` soonest first. Untimed events end their date, and undated events end the list. */
export function sortEvents(events: readonly Event[]): Event[] {
  return [...events].sort(
    (first, second) =>
      compareWithNullLast(first.date, second.date) ||
      compareWithNullLast(first.startTime, second.startTime) ||
      second.createdAt - first.createdAt,
  );
}
