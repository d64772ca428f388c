import { useMemo } from 'react';

import type { Event } from '@/lib/event/Event';
import { partitionEvents } from '@/lib/event/partitionEvents';
import { buildEventSearchIndex, searchEvents } from '@/lib/event/searchEvents';

import { useToday } from './clockHooks';
import { useEvents } from './useEvents';
import { useLocalizer } from './useLocalizer';

/** Returns the matches for `query` in the order of the All tab, and none for an empty query. */
export function useEventSearch(query: string): Event[] {
  const { locale } = useLocalizer();
  const events = useEvents();
  const today = useToday();
  const index = useMemo(
    () => buildEventSearchIndex(partitionEvents(events, today).all, locale),
    [events, today, locale],
  );
  return query === '' ? [] : searchEvents(index, query);
}
