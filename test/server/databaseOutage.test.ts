import { countOutcomes, getCalendar, getOutcome, sendCode, sendInParallel } from './support/apiRequests';
import { signInReviewer } from './support/createConsoleClient';
import { setUpTestServer, type TestServer } from './support/setUpTestServer';
import { type DatabaseProxy, startDatabaseProxy } from './support/startDatabaseProxy';

const fixture = setUpTestServer();
let proxy: DatabaseProxy;
let server: TestServer;

beforeEach(async () => {
  proxy = await startDatabaseProxy(await fixture.createDatabase());
  server = await fixture.startServer({ DATABASE_URL: proxy.databaseUrl });
});
afterEach(() => proxy.close());

describe.each([
  ['before the first migration', false],
  ['with open connections', true],
])('an outage %s', (_description, isConnected) => {
  beforeEach(async () => {
    if (isConnected) await getCalendar(server);
    proxy.startOutage();
  });

  it('gives 503 on the routes that need the database', async () => {
    const responses = [
      await sendCode(server),
      await getCalendar(server),
      await server.app.inject('/tribes?country=SA'),
      await server.app.inject('/health'),
    ];

    expect(countOutcomes(responses)).toEqual({ '503 database_unavailable': 4 });
  });

  it('does not affect /parse', async () => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/parse',
      body: { rawText: 'زواج فهد' },
    });

    expect(getOutcome(response)).toBe('200');
  });

  it('ends without a restart', async () => {
    await getCalendar(server);
    proxy.endOutage();

    expect(getOutcome(await getCalendar(server))).toBe('200');
  });
});

it('recovers after more transactions than the pool has connections fail at BEGIN', async () => {
  await server.database.ensureMigrated();
  proxy.disconnectOn('begin');
  await sendInParallel(12, () => sendCode(server));
  proxy.endOutage();

  expect(getOutcome(await sendCode(server))).toBe('200');
});

it('shows a signed-in reviewer an error page', async () => {
  await server.database.ensureMigrated();
  const client = await signInReviewer(server);
  proxy.startOutage();

  const response = await client.getPage('/console');

  expect(response.statusCode).toBe(503);
  expect(response.body).toContain('<p class="muted">The service is unavailable for the moment.');
});
