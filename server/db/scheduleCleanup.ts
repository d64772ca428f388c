import type { FastifyInstance } from 'fastify';

import type { Database } from './Database';
import { deleteExpiredRows } from './deleteExpiredRows';

const CLEANUP_INTERVAL_MS = 5 * 60_000;

/** Deletes expired rows periodically until `app` closes. */
export function scheduleCleanup(app: FastifyInstance, database: Database): void {
  const interval = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      app.log.warn({ err: error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  app.addHook('onClose', async () => clearInterval(interval));
}
