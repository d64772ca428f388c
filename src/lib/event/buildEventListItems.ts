import { groupBy } from '../collection/groupBy';
import { type LocalDate, toYearMonth } from '../date/localDate';
import type { Event } from './Event';

export type EventListItem =
  | { type: 'header'; key: string; date: LocalDate | null; isPast: boolean }
  | { type: 'event'; key: string; event: Event; isFirst: boolean; isLast: boolean };

/** Flattens `events` into month headers and rows. The current month has a separate section for past dates. */
export function buildEventListItems(events: readonly Event[], today: LocalDate): EventListItem[] {
  const isPast = ({ date }: Event): boolean => date !== null && date < today;
  const sections = groupBy(events, (event) => `${event.date && toYearMonth(event.date)}:${isPast(event)}`);

  return [...sections].flatMap(([key, sectionEvents]): EventListItem[] => [
    { type: 'header', key, date: sectionEvents[0].date, isPast: isPast(sectionEvents[0]) },
    ...sectionEvents.map((event, index) => ({
      type: 'event' as const,
      key: event.id,
      event,
      isFirst: index === 0,
      isLast: index === sectionEvents.length - 1,
    })),
  ]);
}
