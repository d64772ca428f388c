import type { Tombstone } from '@/lib/event/Event';
import { findRecordChanges } from '@/lib/sync/findRecordChanges';
import type { EventRecords } from '@/lib/sync/SyncState';
import type { DatabaseConnection } from '@/services/DatabaseConnection';

import type { Database } from './Database';
import { selectEvents, selectResetAt, upsertEvents, upsertTombstones } from './eventStatements';

export interface SyncMetadata {
  /** The name of this installation's snapshot; null before its first write. */
  snapshotName: string | null;
  /** Describes the phone's data and the cloud at the end of the last sync that left nothing to do. */
  fingerprint: string | null;
  resetAt: number;
  /** True from "delete all data" on this phone until the other snapshots have been deleted from the cloud. */
  isPurgePending: boolean;
}

export interface SyncRepository {
  readMetadata(): Promise<SyncMetadata>;
  setSnapshotName(name: string): Promise<void>;
  setFingerprint(fingerprint: string): Promise<void>;
  /** Returns a text that changes with every addition, edit, deletion and reset. */
  readRecordsVersion(): Promise<string>;
  /** Does nothing if another reset has happened since `resetAt`. */
  completePurge(resetAt: number): Promise<void>;
  readRecords(): Promise<EventRecords>;
  /** Reads, merges and writes in one transaction, so that no edit is lost. Returns whether anything changed. */
  mergeRecords(remotes: readonly EventRecords[]): Promise<boolean>;
  /** Deletes all content and records a reset at `minResetAt` or at the newest record, whichever is later. */
  resetDatabase(minResetAt: number): Promise<void>;
}

/** Every change raises a timestamp or adds one, so it also changes one of these sums. */
const SELECT_RECORDS_VERSION = `
  SELECT json_array(resetAt, (SELECT sum(updatedAt) FROM events), (SELECT sum(deletedAt) FROM tombstones)) AS version
  FROM syncMetadata`;

const RECORD_RESET = `
  UPDATE syncMetadata SET isPurgePending = TRUE, resetAt = max(
    ?, resetAt + 1, (SELECT ifnull(max(updatedAt), 0) FROM events), (SELECT ifnull(max(deletedAt), 0) FROM tombstones)
  )`;

async function selectRecords(connection: DatabaseConnection): Promise<EventRecords> {
  return {
    resetAt: await selectResetAt(connection),
    events: await selectEvents(connection),
    tombstones: await connection.getAllAsync<Tombstone>('SELECT id, deletedAt FROM tombstones', []),
  };
}

async function mergeRecords(
  connection: DatabaseConnection,
  remotes: readonly EventRecords[],
): Promise<boolean> {
  const local = await selectRecords(connection);
  const { resetAt, events, tombstones } = findRecordChanges(local, remotes);
  if (resetAt === local.resetAt && events.length === 0 && tombstones.length === 0) return false;

  await connection.runAsync('UPDATE syncMetadata SET resetAt = ?', [resetAt]);
  await connection.runAsync('DELETE FROM events WHERE updatedAt <= ?', [resetAt]);
  await connection.runAsync('DELETE FROM tombstones WHERE deletedAt <= ?', [resetAt]);
  await upsertEvents(connection, events);
  await upsertTombstones(connection, tombstones);
  return true;
}

export function createSyncRepository(database: Database): SyncRepository {
  return {
    async readMetadata() {
      const [row] = await database.selectRows<SyncMetadata>('SELECT * FROM syncMetadata');
      return { ...row, isPurgePending: Boolean(row.isPurgePending) };
    },
    setSnapshotName: (name) => database.runStatement('UPDATE syncMetadata SET snapshotName = ?', [name]),
    setFingerprint: (fingerprint) =>
      database.runStatement('UPDATE syncMetadata SET fingerprint = ?', [fingerprint]),
    readRecordsVersion: async () =>
      (await database.selectRows<{ version: string }>(SELECT_RECORDS_VERSION))[0].version,
    completePurge: (resetAt) =>
      database.runStatement('UPDATE syncMetadata SET isPurgePending = FALSE WHERE resetAt = ?', [resetAt]),
    readRecords: () => database.runQuery(selectRecords),
    mergeRecords: (remotes) => database.runTransaction((connection) => mergeRecords(connection, remotes)),
    resetDatabase: (minResetAt) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync(RECORD_RESET, [minResetAt]);
        await connection.execAsync(
          'DELETE FROM events; DELETE FROM tombstones; DELETE FROM captureJobs; DELETE FROM responseCache',
        );
      }),
  };
}
