import { useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { findConflictingEventIds } from '@/lib/event/conflicts';
import type { Event } from '@/lib/event/Event';
import { getEventsQuery } from '@/workflows/events/eventCache';

import { useAppContext } from './useAppContext';

const NO_EVENTS: Event[] = [];

/** Returns all saved events, soonest first. `StartupGate` loads them before any screen renders. */
export function useEvents(): Event[] {
  const { data } = useQuery({ ...getEventsQuery(useAppContext()), throwOnError: true });
  return data ?? NO_EVENTS;
}

/** For a screen that lies under the form: after a save it updates once the visible screen has. */
export function useDeferredEvents(): Event[] {
  return useDeferredValue(useEvents());
}

export function useConflictingEventIds(): ReadonlySet<string> {
  const events = useDeferredEvents();
  return findConflictingEventIds(events);
}

export function useEvent(id: string): Event | undefined {
  return useEvents().find((event) => event.id === id);
}
