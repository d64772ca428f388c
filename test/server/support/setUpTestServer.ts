import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { buildApp } from '../../../server/buildApp';
import { loadConfig } from '../../../server/config/loadConfig';
import type { Database } from '../../../server/db/Database';
import { openDatabase } from '../../../server/db/openDatabase';
import { entries, otpCodes, quotaUses, reviewers, reviewerSessions } from '../../../server/db/schema';
import { createFakeSmsSender, type FakeSmsSender } from '../../fakes/createFakeSmsSender';
import { setUpFakeClock } from './fakeClock';
import { dropDatabase, ensureDatabaseExists, getDatabaseUrl } from './localDatabases';
import { TEST_ENVIRONMENT } from './testEnvironment';

export interface TestServer {
  app: FastifyInstance;
  database: Database;
  databaseUrl: string;
  smsSender: FakeSmsSender;
  logLines: string[];
}

interface TestServerFixture extends TestServer {
  /** Starts another server, on the same database unless `environment` names one. It stops after the test. */
  startServer(environment?: Record<string, string>): Promise<TestServer>;
  /** Returns the URL of a new database without tables, which is dropped after the last test. */
  createDatabase(): Promise<string>;
}

/** Gives each test of a file a fixed clock and a new server, whose database holds only the tribes. */
export function setUpTestServer(): TestServerFixture {
  const databaseNames: string[] = [];
  const servers: TestServer[] = [];

  async function createDatabase() {
    const databaseName = `mawajeeb_test_${randomUUID()}`;
    await ensureDatabaseExists(databaseName);
    databaseNames.push(databaseName);
    return getDatabaseUrl(databaseName);
  }

  async function startServer(environment = {}) {
    const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: fixture.databaseUrl, ...environment });
    const logLines: string[] = [];
    const log = { level: 'trace', stream: { write: (line: string) => logLines.push(line) } };
    const database = openDatabase(config.databaseUrl);
    const smsSender = createFakeSmsSender();
    const app = await buildApp({ database, smsSender, config: { ...config, log } });

    const server = { app, database, databaseUrl: config.databaseUrl, smsSender, logLines };
    servers.push(server);
    return server;
  }

  const fixture = { startServer, createDatabase } as TestServerFixture;

  setUpFakeClock();
  beforeAll(async () => {
    fixture.databaseUrl = await createDatabase();
  });
  beforeEach(async () => {
    Object.assign(fixture, await startServer());
    await fixture.database.ensureMigrated();
    for (const table of [entries, otpCodes, quotaUses, reviewerSessions, reviewers]) {
      await fixture.database.orm.delete(table);
    }
  });
  afterEach(async () => {
    for (const { app, database } of servers.splice(0)) {
      await app.close();
      await database.close();
    }
  });
  afterAll(() => Promise.all(databaseNames.map(dropDatabase)));

  return fixture;
}
