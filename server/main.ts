import closeWithGrace from 'close-with-grace';

import { buildApp } from './buildApp';
import { loadConfig } from './config/loadConfig';
import { readEnvironment } from './config/readEnvironment';
import { openDatabase } from './db/openDatabase';
import { runMain } from './runMain';
import { createKannelSmsSender } from './sms/createKannelSmsSender';

const SHUTDOWN_TIMEOUT_MS = 15_000;

runMain(async () => {
  const config = loadConfig(readEnvironment());
  const database = openDatabase(config.databaseUrl);
  const app = await buildApp({ database, smsSender: createKannelSmsSender(config.kannel), config });

  // A keep-alive connection that is busy when shutdown begins would otherwise stay open until the timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
    else app.log.info({ signal }, 'Shutting down');
    await app.close();
    await database.close();
  });

  await app.listen({ host: config.host, port: config.port });
  await database.ensureMigrated().catch((error: unknown) => {
    app.log.error({ err: error }, 'Migrating DATABASE_URL failed; the next request that needs it retries');
  });
});
