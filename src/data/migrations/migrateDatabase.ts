import type { DatabaseConnection } from '@/services/DatabaseConnection';

import { createCaptureTable } from './createCaptureTable';
import { createEventTables } from './createEventTables';
import { createResponseCacheTable } from './createResponseCacheTable';
import { createSyncTable } from './createSyncTable';

/** The entry at index n upgrades `user_version` n to n + 1. Append only: a released entry never changes. */
const MIGRATIONS: readonly string[] = [
  createEventTables,
  createCaptureTable,
  createResponseCacheTable,
  createSyncTable,
];

export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Unsupported database user_version ${storedVersion}; expected at most ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
