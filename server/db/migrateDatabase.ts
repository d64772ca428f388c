import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { resolveServerPath } from '../config/resolveServerPath';
import { withConnection } from './withConnection';

/** An advisory lock, held until the connection closes, serialises processes that start together. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    await client.query(`SELECT pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: resolveServerPath('db/migrations') });
  });
}
