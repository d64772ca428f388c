import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import type { Database } from './Database';
import { isDatabaseUnavailable } from './databaseErrors';
import { memoizeSuccess } from './memoizeSuccess';
import { migrateDatabase } from './migrateDatabase';
import { CONNECTION_TIMEOUT_MS, ignoreConnectionError } from './withConnection';

/** Short enough that the app, which waits 10 seconds, receives the 503. */
const QUERY_TIMEOUT_MS = 4000;
const ORM_OPTIONS = { casing: 'snake_case' } as const;

/** Connects on first use, so it succeeds while PostgreSQL is down. */
export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    orm: drizzle(pool, ORM_OPTIONS),
    ensureMigrated: memoizeSuccess(() => migrateDatabase(databaseUrl)),
    close: () => pool.end(),

    // Drizzle's transaction on a pool does not release its client when BEGIN fails, so outages drain the pool.
    async runTransaction(operation) {
      const client = await pool.connect();
      try {
        const result = await drizzle(client, ORM_OPTIONS).transaction(operation);
        client.release();
        return result;
      } catch (error) {
        const shouldDestroyClient = isDatabaseUnavailable(error);
        client.release(shouldDestroyClient);
        throw error;
      }
    },
  };
}
