import stringify from 'safe-stable-stringify';

import type { Event, Tombstone } from '../event/Event';
import { DEFAULT_PREFERENCES, type TimestampedPreferences } from '../settings/Preferences';

/** The events of one device, with what is needed to merge them with another's. */
export interface EventRecords {
  /** The time of the latest "delete all data". No record at or before it exists. */
  resetAt: number;
  events: Event[];
  tombstones: Tombstone[];
}

/** Everything that syncs. */
export interface SyncState extends EventRecords {
  preferences: TimestampedPreferences;
}

export const EMPTY_SYNC_STATE: SyncState = {
  resetAt: 0,
  events: [],
  tombstones: [],
  preferences: { ...DEFAULT_PREFERENCES, updatedAt: {} },
};

export type EventRecord = Event | Tombstone;

export function isTombstone(record: EventRecord): record is Tombstone {
  return 'deletedAt' in record;
}

export function getRecordTimestamp(record: EventRecord): number {
  return isTombstone(record) ? record.deletedAt : record.updatedAt;
}

export function indexRecords({ events, tombstones }: EventRecords): Map<string, EventRecord> {
  return new Map([...events, ...tombstones].map((record) => [record.id, record]));
}

function sortById<Item extends EventRecord>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Returns JSON that is identical for equal states, whatever the order of their records and keys. */
export function serializeSyncState(state: SyncState): string {
  const sortedState: SyncState = {
    ...state,
    events: sortById(state.events),
    tombstones: sortById(state.tombstones),
  };
  return stringify(sortedState);
}
