import { otpCodes, quotaUses } from '../../server/db/schema';
import {
  buildPhone,
  countOutcomes,
  getOutcome,
  OTHER_PHONE,
  PHONE,
  receiveCode,
  sendCode,
  sendInParallel,
  verifyCode,
} from './support/apiRequests';
import { advanceClock } from './support/fakeClock';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

it('reports when the code expires and when it can be resent', async () => {
  expect((await sendCode(server)).json()).toEqual({ expiresInSeconds: 300, resendAfterSeconds: 60 });
});

it.each([
  ['ar', /^رمز التحقق في مواجيب: \d{6}\nلا تشاركه مع أحد\.$/],
  ['en', /^Your Mawajeeb code is \d{6}\nDo not share it with anyone\.$/],
])('sends six ASCII digits in a message in %s', async (language, expectedText) => {
  await sendCode(server, PHONE, { headers: { 'accept-language': language } });

  expect(server.smsSender.messages).toMatchObject([
    { phoneE164: PHONE, text: expect.stringMatching(expectedText) },
  ]);
});

it('sends different codes', async () => {
  await sendInParallel(5, (index) => sendCode(server, buildPhone(index)));

  expect(new Set(server.smsSender.messages.map(({ text }) => text)).size).toBeGreaterThan(1);
});

it.each(['+201001234567', '+966112345678', '+96650', '', '+966501234567\u0000'])(
  'refuses the number %j',
  async (phone) => {
    expect(getOutcome(await sendCode(server, phone))).toBe('400 invalid_phone');
  },
);

it('stores neither the number nor the code', async () => {
  const code = await receiveCode(server);

  const { orm } = server.database;
  const rows = [...(await orm.select().from(otpCodes)), ...(await orm.select().from(quotaUses))];
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`501234567|\\b${code}\\b`));
});

describe('limits', () => {
  it('refuses a resend within a minute and says how long to wait', async () => {
    await sendCode(server);
    advanceClock(45);

    const response = await sendCode(server);

    expect(response.statusCode).toBe(429);
    expect(response.json()).toMatchObject({ code: 'resend_too_soon', retryAfterSeconds: 15 });
  });

  it('counts two spellings of a number as one phone', async () => {
    await sendCode(server);

    expect(getOutcome(await sendCode(server, '٠٠٩٦٦ ٥٠ ١٢٣ ٤٥٦٧'))).toBe('429 resend_too_soon');
  });

  it('sends one code for 20 parallel requests to two servers', async () => {
    const servers = [server, await server.startServer()];

    const responses = await sendInParallel(20, (index) => sendCode(servers[index % 2]));

    expect(countOutcomes(responses)).toEqual({ 200: 1, '429 resend_too_soon': 19 });
  });

  it('refuses the sixth code of an hour', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) {
      await sendCode(server);
      advanceClock(60);
    }

    expect((await sendCode(server)).json()).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 3300 });
    expect(server.smsSender.messages).toHaveLength(5);
  });

  it('limits one install across phones', async () => {
    const responses = await sendInParallel(12, (index) =>
      sendCode(server, buildPhone(index), { headers: { 'x-install-id': 'install-1' } }),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 10, '429 rate_limited': 2 });
  });

  it('limits one IP address across installs', async () => {
    const limitedServer = await server.startServer({ CODES_PER_IP_PER_HOUR: '3' });

    const responses = await sendInParallel(5, (index) =>
      sendCode(limitedServer, buildPhone(index), { headers: { 'x-install-id': `install-${index}` } }),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 3, '429 rate_limited': 2 });
  });

  it('limits the daily total across IP addresses', async () => {
    const limitedServer = await server.startServer({ CODES_PER_DAY: '3' });

    const responses = await sendInParallel(5, (index) =>
      sendCode(limitedServer, buildPhone(index), { remoteAddress: `192.0.2.${index}` }),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 3, '429 rate_limited': 2 });
  });

  it('does not count a refused request towards the daily total', async () => {
    const limitedServer = await server.startServer({ CODES_PER_DAY: '2' });
    await sendInParallel(5, () => sendCode(limitedServer));

    expect(getOutcome(await sendCode(limitedServer, OTHER_PHONE))).toBe('200');
  });
});

describe('when the gateway fails', () => {
  async function sendCodeWithFailure() {
    server.smsSender.isFailing = true;
    const response = await sendCode(server);
    server.smsSender.isFailing = false;
    return response;
  }

  it('answers sms_failed', async () => {
    expect(getOutcome(await sendCodeWithFailure())).toBe('502 sms_failed');
  });

  it('allows an immediate resend', async () => {
    await sendCodeWithFailure();

    expect(getOutcome(await sendCode(server))).toBe('200');
  });

  it('keeps the previous code valid', async () => {
    const code = await receiveCode(server);
    advanceClock(60);
    await sendCodeWithFailure();

    expect(getOutcome(await verifyCode(server, code))).toBe('200');
  });
});
