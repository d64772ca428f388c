import { groupBy } from '../collection/groupBy';
import { type Event, type EventSchedule, hasDate } from './Event';
import { getMinuteRange, type MinuteRange } from './eventTimeRange';

function hasOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the other events that are on the date of `target` and overlap its time range. */
export function findConflictingEvents(
  target: EventSchedule & { id?: string },
  events: readonly Event[],
): Event[] {
  if (!hasDate(target)) return [];
  const range = getMinuteRange(target);
  return events.filter(
    (event) =>
      event.date === target.date && event.id !== target.id && hasOverlap(range, getMinuteRange(event)),
  );
}

/** Returns the id of every event that has a conflict, with one sweep over each date: O(n log n). */
export function findConflictingEventIds(events: readonly Event[]): Set<string> {
  const conflictingIds = new Set<string>();
  for (const eventsOnDate of groupBy(events.filter(hasDate), (event) => event.date).values()) {
    const [firstRange, ...laterRanges] = eventsOnDate
      .map((event) => ({ id: event.id, ...getMinuteRange(event) }))
      .sort((first, second) => first.start - second.start);

    let latestEndingRange = firstRange;
    for (const range of laterRanges) {
      if (hasOverlap(latestEndingRange, range)) conflictingIds.add(latestEndingRange.id).add(range.id);
      if (range.end > latestEndingRange.end) latestEndingRange = range;
    }
  }
  return conflictingIds;
}
