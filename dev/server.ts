import path from 'node:path';

import cors from '@fastify/cors';

import { buildApp } from '../server/buildApp';
import { isDatabaseUnavailable } from '../server/db/databaseErrors';
import { runMain } from '../server/runMain';
import { createFakeSmsSender } from '../test/fakes/createFakeSmsSender';
import { DEV_CONFIG } from './server/devConfig';
import { fakeCloudRoutes } from './server/fakeCloudRoutes';
import { openDevDatabase } from './server/openDevDatabase';
import { TEST_REVIEWER } from './server/testReviewer';

const PORT = Number(process.env.PORT ?? 3000);
const DATABASE_NAME = process.env.DEV_DATABASE_NAME ?? 'mawajeeb_dev';
const CLOUD_DIRECTORY = process.env.DEV_CLOUD_DIRECTORY ?? path.join(__dirname, '.cloud');

runMain(async () => {
  const database = openDevDatabase(DATABASE_NAME);
  const smsSender = createFakeSmsSender(({ phoneE164 }) => {
    console.log(`SMS code for ${phoneE164}: ${smsSender.getLatestCode(phoneE164)}`);
  });

  const app = await buildApp({ database, smsSender, config: DEV_CONFIG });
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  await app.register(fakeCloudRoutes, { prefix: '/dev/cloud', directory: CLOUD_DIRECTORY });
  app.get('/dev/sms', async () => smsSender.messages);

  await database.ensureMigrated().catch((error: unknown) => {
    if (!isDatabaseUnavailable(error)) throw error;
    console.warn(
      'Cannot connect to PostgreSQL: start it or set DATABASE_URL. Until then, Tribes answers 503.',
    );
  });
  await app.listen({ host: '0.0.0.0', port: PORT });

  console.log(`Preview  http://localhost:8081
API      http://localhost:${PORT}
Console  http://localhost:${PORT}/console (username ${TEST_REVIEWER.username}, password ${TEST_REVIEWER.password})`);
});
