import { getNextTimestamp } from '@/lib/date/getNextTimestamp';
import type { Event, EventChanges, NewEvent } from '@/lib/event/Event';

import type { Database } from './Database';
import { insertNewEvent, selectEvent, selectEvents, upsertEvents, upsertTombstones } from './eventStatements';

export interface EventRepository {
  listEvents(): Promise<Event[]>;
  createEvent(newEvent: NewEvent, now: Date): Promise<Event>;
  /** Rejects if no event has `id`. */
  updateEvent(id: string, changes: EventChanges, now: Date): Promise<Event>;
  /** Replaces the event with a tombstone. Does nothing if no event has `id`. */
  deleteEvent(id: string, now: Date): Promise<void>;
}

export function createEventRepository(database: Database): EventRepository {
  return {
    listEvents: () => database.runQuery(selectEvents),

    createEvent: (newEvent, now) =>
      database.runTransaction((connection) => insertNewEvent(connection, newEvent, now)),

    updateEvent: (id, changes, now) =>
      database.runTransaction(async (connection) => {
        const storedEvent = await selectEvent(connection, id);
        if (!storedEvent) throw new Error(`No event has id ${id}`);
        const event = { ...storedEvent, ...changes, updatedAt: getNextTimestamp(storedEvent.updatedAt, now) };
        await upsertEvents(connection, [event]);
        return event;
      }),

    deleteEvent: (id, now) =>
      database.runTransaction(async (connection) => {
        const storedEvent = await selectEvent(connection, id);
        if (!storedEvent) return;
        await upsertTombstones(connection, [{ id, deletedAt: getNextTimestamp(storedEvent.updatedAt, now) }]);
      }),
  };
}
