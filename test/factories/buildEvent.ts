import type { Event } from '@/lib/event/Event';
import { DEFAULT_REMINDERS } from '@/lib/reminder/Reminder';

const CREATION_TIMESTAMP = Date.UTC(2027, 0, 1);

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: 'event-1',
    occasionType: 'wedding',
    subjectName: 'فهد',
    hosts: [],
    venueName: null,
    venueMapUrl: null,
    date: '2027-01-14',
    startTime: '20:00',
    endTime: null,
    notes: '',
    reminders: DEFAULT_REMINDERS,
    source: 'manual',
    sourceImageLocalId: null,
    rawText: '',
    attendance: 'unknown',
    createdAt: CREATION_TIMESTAMP,
    updatedAt: CREATION_TIMESTAMP,
    ...overrides,
  };
}

/** Returns one event for each entry, with the ids `event-1`, `event-2` and so on. */
export function buildEvents(...overridesList: Partial<Event>[]): Event[] {
  return overridesList.map((overrides, index) => buildEvent({ id: `event-${index + 1}`, ...overrides }));
}
