import { createReviewer } from '../../../server/reviewers/reviewerAccounts';
import { sendInParallel } from '../support/apiRequests';
import { type ConsoleClient, createConsoleClient, PASSWORD } from '../support/createConsoleClient';
import { advanceClock } from '../support/fakeClock';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let client: ConsoleClient;

const signIn = (fields = {}) =>
  client.submitForm('/console/sign-in', { username: 'noura', password: PASSWORD, ...fields });
const sendGuesses = (count: number) => sendInParallel(count, () => signIn({ password: 'incorrect' }));

beforeEach(async () => {
  await createReviewer(server.database, { username: 'noura', password: PASSWORD });
  client = await createConsoleClient(server);
});

it('opens the pending entries after sign-in', async () => {
  expect((await client.followRedirect(await signIn({ username: ' Noura ' }))).body).toContain(
    'لا طلبات تنتظر',
  );
});

it.each([{ password: 'incorrect' }, { username: 'unknown' }, { username: 'noura\u0000' }])(
  'gives one message for %j',
  async (fields) => {
    const response = await signIn(fields);

    expect(response.statusCode).toBe(401);
    expect(response.body).toContain('اسم المستخدم أو كلمة المرور غير صحيحة.');
  },
);

it('escapes the username that it shows again', async () => {
  expect((await signIn({ username: '"><b>' })).body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it('refuses a form without its CSRF token', async () => {
  expect((await signIn({ _csrf: '' })).statusCode).toBe(403);
});

it('sets a Secure, HttpOnly session cookie behind an HTTPS proxy', async () => {
  const proxiedServer = await server.startServer({ TRUSTED_PROXIES: '127.0.0.1' });
  client = await createConsoleClient(proxiedServer, { 'x-forwarded-proto': 'https' });

  expect((await signIn()).cookies).toMatchObject([
    { name: 'sessionId', secure: true, httpOnly: true, sameSite: 'Lax' },
  ]);
});

it('is in Arabic whatever the language of the browser', async () => {
  const response = await server.app.inject({ url: '/console/sign-in', headers: { 'accept-language': 'en' } });

  expect(response.body).toContain('<html lang="ar" dir="rtl">');
});

it('serves every stylesheet and icon that the page links', async () => {
  const { body } = await client.getPage('/console/sign-in');
  const urls = [...body.matchAll(/<link .*href="(.+?)"/g)].map((match) => match[1]);

  const responses = await Promise.all(urls.map(client.getPage));

  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});

describe('throttling', () => {
  it('checks ten of 20 parallel guesses for a username', async () => {
    client = await createConsoleClient(await server.startServer({ SIGN_INS_PER_IP_PER_MINUTE: '100' }));

    const responses = await sendGuesses(20);

    expect(responses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
  });

  it.each([
    [14, 429],
    [15, 303],
  ])(
    'answers the correct password %i minutes after ten failures with %i',
    async (minutes, expectedStatus) => {
      await sendGuesses(10);
      advanceClock(minutes * 60);

      expect((await signIn()).statusCode).toBe(expectedStatus);
    },
  );

  it('limits one IP address across usernames', async () => {
    await sendInParallel(10, (index) => signIn({ username: `user${index}` }));

    expect((await signIn()).statusCode).toBe(429);
  });
});
