import { getNextTimestamp } from '@/lib/date/getNextTimestamp';
import type { Event, NewEvent, Tombstone } from '@/lib/event/Event';
import type { Reminder } from '@/lib/reminder/Reminder';
import type { DatabaseConnection } from '@/services/DatabaseConnection';

import { insertRows, type InsertTarget } from './insertRows';

const EVENTS: InsertTarget<Event> = {
  table: 'events',
  // prettier-ignore
  columns: [
    'id', 'occasionType', 'subjectName', 'hosts', 'venueName', 'venueMapUrl', 'date', 'startTime', 'endTime',
    'notes', 'source', 'sourceImageLocalId', 'rawText', 'attendance', 'createdAt', 'updatedAt',
  ],
  onConflict: 'REPLACE',
};

const REMINDERS: InsertTarget<Reminder & { eventId: string }> = {
  table: 'reminders',
  columns: ['eventId', 'dayOffset', 'time', 'enabled'],
  onConflict: 'ABORT',
};

const TOMBSTONES: InsertTarget<Tombstone> = {
  table: 'tombstones',
  columns: ['id', 'deletedAt'],
  onConflict: 'REPLACE',
};

const EVENT_JSON_MEMBERS = EVENTS.columns.map(
  (column) => `'${column}', ${column === 'hosts' ? 'json(hosts)' : column}`,
);

/** One JSON text for each event crosses to JavaScript faster than seventeen separate values. */
const SELECT_EVENTS = `
  SELECT json_object(${EVENT_JSON_MEMBERS.join(', ')}, 'reminders', json((
    SELECT json_group_array(
      json_object('dayOffset', dayOffset, 'time', time, 'enabled', json(iif(enabled, 'true', 'false')))
      ORDER BY dayOffset, time
    )
    FROM reminders WHERE eventId = events.id
  ))) AS json
  FROM events`;

/** Returns the time of the latest "delete all data". Every stored record must be dated after it. */
export async function selectResetAt(connection: DatabaseConnection): Promise<number> {
  const [{ resetAt }] = await connection.getAllAsync<{ resetAt: number }>(
    'SELECT resetAt FROM syncMetadata',
    [],
  );
  return resetAt;
}

export async function selectEvents(connection: DatabaseConnection): Promise<Event[]> {
  const rows = await connection.getAllAsync<{ json: string }>(SELECT_EVENTS, []);
  return rows.map(({ json }) => JSON.parse(json));
}

export async function selectEvent(connection: DatabaseConnection, id: string): Promise<Event | null> {
  const [row] = await connection.getAllAsync<{ json: string }>(`${SELECT_EVENTS} WHERE id = ?`, [id]);
  return row ? JSON.parse(row.json) : null;
}

/** Stores `events` with their reminders, replacing any event or tombstone that has the same id. */
export async function upsertEvents(connection: DatabaseConnection, events: readonly Event[]): Promise<void> {
  const reminders = events.flatMap((event) =>
    event.reminders.map((reminder) => ({ ...reminder, eventId: event.id })),
  );
  await insertRows(connection, EVENTS, events);
  await insertRows(connection, REMINDERS, reminders);
}

export async function insertNewEvent(
  connection: DatabaseConnection,
  newEvent: NewEvent,
  now: Date,
): Promise<Event> {
  const updatedAt = getNextTimestamp(await selectResetAt(connection), now);
  const event: Event = { ...newEvent, attendance: 'unknown', createdAt: now.getTime(), updatedAt };
  await upsertEvents(connection, [event]);
  return event;
}

/** Stores `tombstones`, replacing any event or tombstone that has the same id. */
export async function upsertTombstones(
  connection: DatabaseConnection,
  tombstones: readonly Tombstone[],
): Promise<void> {
  await insertRows(connection, TOMBSTONES, tombstones);
}
