import stringify from 'safe-stable-stringify';

import type { Event } from '../event/Event';
import {
  type EventRecord,
  type EventRecords,
  getRecordTimestamp,
  indexRecords,
  isTombstone,
} from './SyncState';

/** The later record wins. A tie goes to the edit, then to the greater JSON, so that every device agrees. */
function isNewerRecord(candidate: EventRecord, current: EventRecord): boolean {
  const difference = getRecordTimestamp(candidate) - getRecordTimestamp(current);
  if (difference !== 0) return difference > 0;
  if (isTombstone(candidate) !== isTombstone(current)) return isTombstone(current);
  return stringify(candidate) > stringify(current);
}

/** Returns the merged `resetAt`, and the records of `remotes` that `local` must store. Absence never deletes. */
export function findRecordChanges(local: EventRecords, remotes: readonly EventRecords[]): EventRecords {
  const resetAt = Math.max(local.resetAt, ...remotes.map((remote) => remote.resetAt));
  const localRecords = indexRecords(local);
  const changedRecords = new Map<string, EventRecord>();

  for (const record of remotes.flatMap(({ events, tombstones }) => [...events, ...tombstones])) {
    const current = changedRecords.get(record.id) ?? localRecords.get(record.id);
    if (getRecordTimestamp(record) > resetAt && (!current || isNewerRecord(record, current)))
      changedRecords.set(record.id, record);
  }

  const records = [...changedRecords.values()];
  return {
    resetAt,
    events: records.filter((record): record is Event => !isTombstone(record)),
    tombstones: records.filter(isTombstone),
  };
}
