import { sql } from 'drizzle-orm';

import { getOutcome, listSubmissions, PHONE, postEntry, sendCode, verifyPhone } from './support/apiRequests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
const readLog = () => server.logLines.join('');

it('logs a registration without its phone number, code or tokens', async () => {
  const { submitToken, statusToken } = await verifyPhone(server);
  await postEntry(server, submitToken);
  await listSubmissions(server, statusToken);

  const code = server.smsSender.getLatestCode(PHONE);
  expect(readLog()).toContain('"route":"/submissions"');
  expect(readLog()).not.toMatch(new RegExp(`501234567|\\b${code}\\b|${submitToken}|${statusToken}`));
});

it.each(['{"rawText":"زواج فهد"}', '{"rawText": زواج فهد}'])('logs no text of the body %s', async (body) => {
  await server.app.inject({
    method: 'POST',
    url: '/parse',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(readLog()).toContain('"route":"/parse"');
  expect(readLog()).not.toContain('زواج');
});

it('logs no part of an unknown URL', async () => {
  await server.app.inject('/966501234567?phone=966501234567');

  expect(readLog()).toContain('"statusCode":404');
  expect(readLog()).not.toContain('501234567');
});

it('logs a gateway failure without the message that it quotes', async () => {
  server.smsSender.isFailing = true;

  await sendCode(server);

  expect(readLog()).toContain('"code":"sms_failed"');
  expect(readLog()).not.toMatch(/501234567|رمز/);
});

describe('when a query fails', () => {
  beforeEach(() =>
    server.database.orm.execute(sql`ALTER TABLE entries ADD CONSTRAINT failing CHECK (false)`),
  );
  afterEach(() => server.database.orm.execute(sql`ALTER TABLE entries DROP CONSTRAINT failing`));

  const submitEntry = async () => postEntry(server, (await verifyPhone(server)).submitToken);

  it('answers internal_error', async () => {
    expect(getOutcome(await submitEntry())).toBe('500 internal_error');
  });

  it('logs the SQLSTATE without the parameters or the row', async () => {
    await submitEntry();

    expect(readLog()).toContain('"code":"23514"');
    expect(readLog()).not.toMatch(/501234567|ناصر/);
  });
});
