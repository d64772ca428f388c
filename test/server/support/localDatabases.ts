import { escapeIdentifier } from 'pg';

import { withConnection } from '../../../server/db/withConnection';

/** Development, tests and benchmarks each create their own databases on this server. */
const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

export function ensureDatabaseExists(databaseName: string): Promise<void> {
  return withConnection(SERVER_URL, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 1) return;
    // A cluster that was initialised without a locale defaults to SQL_ASCII.
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await withConnection(SERVER_URL, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
