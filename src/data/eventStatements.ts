import type { Event, Tombstone } from '@/lib/event/Event';
import type { DatabaseConnection } from '@/services/DatabaseConnection';

const EVENT_COLUMNS = [
  'id',
  'occasionType',
  'subjectName',
  'hosts',
  'venueName',
  'venueMapUrl',
  'date',
  'startTime',
  'endTime',
  'notes',
  'source',
  'sourceImageLocalId',
  'rawText',
  'attendance',
  'createdAt',
  'updatedAt',
] satisfies (keyof Event)[];

/** `hosts` and `reminders` hold JSON. */
type EventRow = Omit<Event, 'hosts' | 'reminders'> & { hosts: string; reminders: string };

const SELECT_EVENTS = `
  SELECT events.*, (
    SELECT json_group_array(
      json_object('dayOffset', dayOffset, 'time', time, 'enabled', json(iif(enabled, 'true', 'false')))
      ORDER BY dayOffset, time
    )
    FROM reminders WHERE eventId = events.id
  ) AS reminders
  FROM events`;

// Each write takes one JSON array, so that its cost in native calls does not depend on the row count.
const REPLACE_EVENTS = `
  INSERT OR REPLACE INTO events (${EVENT_COLUMNS.join(', ')})
  SELECT ${EVENT_COLUMNS.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?)`;

const INSERT_REMINDERS = `
  INSERT INTO reminders (eventId, dayOffset, time, enabled)
  SELECT value ->> 'eventId', value ->> 'dayOffset', value ->> 'time', value ->> 'enabled' FROM json_each(?)`;

const REPLACE_TOMBSTONES = `
  INSERT OR REPLACE INTO tombstones (id, deletedAt)
  SELECT value ->> 'id', value ->> 'deletedAt' FROM json_each(?)`;

function toEvent(row: EventRow): Event {
  return { ...row, hosts: JSON.parse(row.hosts), reminders: JSON.parse(row.reminders) };
}

async function deleteRows(
  connection: DatabaseConnection,
  table: 'events' | 'tombstones',
  rows: readonly { id: string }[],
): Promise<void> {
  const ids = JSON.stringify(rows.map((row) => row.id));
  await connection.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [ids]);
}

export async function selectEvents(connection: DatabaseConnection): Promise<Event[]> {
  const rows = await connection.getAllAsync<EventRow>(SELECT_EVENTS, []);
  return rows.map(toEvent);
}

export async function selectEvent(connection: DatabaseConnection, id: string): Promise<Event | null> {
  const [row] = await connection.getAllAsync<EventRow>(`${SELECT_EVENTS} WHERE id = ?`, [id]);
  return row ? toEvent(row) : null;
}

/** Stores `events` with their reminders, replacing any event or tombstone that has the same id. */
export async function upsertEvents(connection: DatabaseConnection, events: readonly Event[]): Promise<void> {
  const reminders = events.flatMap((event) =>
    event.reminders.map((reminder) => ({ ...reminder, eventId: event.id })),
  );
  await connection.runAsync(REPLACE_EVENTS, [JSON.stringify(events)]);
  await connection.runAsync(INSERT_REMINDERS, [JSON.stringify(reminders)]);
  await deleteRows(connection, 'tombstones', events);
}

/** Stores `tombstones`, replacing any event or tombstone that has the same id. */
export async function upsertTombstones(
  connection: DatabaseConnection,
  tombstones: readonly Tombstone[],
): Promise<void> {
  await connection.runAsync(REPLACE_TOMBSTONES, [JSON.stringify(tombstones)]);
  await deleteRows(connection, 'events', tombstones);
}
