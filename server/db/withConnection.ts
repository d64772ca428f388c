import { Client } from 'pg';

export const CONNECTION_TIMEOUT_MS = 4000;

/**
 * pg emits a lost connection as an `error` event, which ends the process unless it has a listener. The same
 * failure rejects the connection's queries, and is reported there.
 */
export function ignoreConnectionError(): void {}

/** Runs `operation` on a connection of its own, which has no query timeout. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
