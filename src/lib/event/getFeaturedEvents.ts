import { isDateInRange } from '../date/dateRange';
import { addDays, DAYS_PER_WEEK, toLocalDate } from '../date/localDate';
import { type DatedEvent, type Event, hasDate } from './Event';
import { getEventPhase, getStartInstant } from './eventTimeRange';

const MAX_CAROUSEL_EVENT_COUNT = 10;

interface FeaturedEvents {
  /** Started and not yet ended, including those that started before midnight. */
  ongoingEvents: DatedEvent[];
  /** Starting within seven days. */
  carouselEvents: DatedEvent[];
}

/** `sortedEvents` is in the order of `sortEvents`. */
export function getFeaturedEvents(sortedEvents: readonly Event[], now: Date): FeaturedEvents {
  const windowEnd = new Date(now);
  windowEnd.setDate(now.getDate() + DAYS_PER_WEEK);
  const range = { minDate: addDays(toLocalDate(now), -1), maxDate: toLocalDate(windowEnd) };
  const candidates = sortedEvents.filter(hasDate).filter((event) => isDateInRange(event.date, range));

  const isBeforeWindowEnd = (event: DatedEvent): boolean =>
    event.startTime === null ? event.date < range.maxDate : getStartInstant(event) < windowEnd;

  return {
    ongoingEvents: candidates.filter((event) => getEventPhase(event, now) === 'ongoing'),
    carouselEvents: candidates
      .filter((event) => getEventPhase(event, now) === 'upcoming' && isBeforeWindowEnd(event))
      .slice(0, MAX_CAROUSEL_EVENT_COUNT),
  };
}
