import { disableReviewer, resetPassword } from '../../../server/reviewers/reviewerAccounts';
import {
  type ConsoleClient,
  createConsoleClient,
  PASSWORD,
  signInReviewer,
} from '../support/createConsoleClient';
import { advanceClock } from '../support/fakeClock';
import { setUpTestServer } from '../support/setUpTestServer';

const ENTRY_URL = '/console/entries/00000000-0000-4000-8000-000000000000';

const server = setUpTestServer();
let client: ConsoleClient;
let cookies: Record<string, string>;

/** Replays the cookies of the sign-in, as a client that ignores their expiry and removal would. */
async function isSessionValid(app = server.app) {
  return (await app.inject({ url: '/console', cookies })).statusCode === 200;
}

beforeEach(async () => {
  client = await signInReviewer(server, 'noura');
  cookies = { ...client.cookies };
});

it.each(['/console', '/console/tribes', `${ENTRY_URL}/reject`])(
  'requires a session to open %s',
  async (url) => {
    expect((await server.app.inject(url)).headers.location).toBe('/console/sign-in');
  },
);

it.each(['/console/tribes', `${ENTRY_URL}/approve`, `${ENTRY_URL}/withdraw`])(
  'requires a session to post to %s',
  async (url) => {
    const anonymousClient = await createConsoleClient(server);

    expect((await anonymousClient.submitForm(url)).headers.location).toBe('/console/sign-in');
  },
);

it.each(['/console/tribes', '/console/sign-out', `${ENTRY_URL}/approve`, `${ENTRY_URL}/reject`])(
  'requires the CSRF token to post to %s',
  async (url) => {
    expect((await client.submitForm(url, { _csrf: 'incorrect' })).statusCode).toBe(403);
  },
);

it('shares a session between servers', async () => {
  expect(await isSessionValid((await server.startServer()).app)).toBe(true);
});

it('ends a session eight hours after sign-in, even if it is in use', async () => {
  advanceClock(8 * 3600 - 1);
  expect(await isSessionValid()).toBe(true);

  advanceClock(1);
  expect(await isSessionValid()).toBe(false);
});

it('ends a session at sign-out', async () => {
  await client.submitForm('/console/sign-out');

  expect(await isSessionValid()).toBe(false);
});

it('replaces the session at a second sign-in', async () => {
  const response = await client.submitForm('/console/sign-in', { username: 'noura', password: PASSWORD });

  expect((await client.followRedirect(response)).statusCode).toBe(200);
  expect(await isSessionValid()).toBe(false);
});

it('ends a session when the password is reset', async () => {
  await resetPassword(server.database, { username: 'noura', password: 'another long password' });

  expect(await isSessionValid()).toBe(false);
});

it('ends a session when the reviewer is disabled', async () => {
  await disableReviewer(server.database, 'noura');

  expect(await isSessionValid()).toBe(false);
});

it('refuses the password of a disabled reviewer', async () => {
  await disableReviewer(server.database, 'noura');

  expect(
    (await client.submitForm('/console/sign-in', { username: 'noura', password: PASSWORD })).statusCode,
  ).toBe(401);
});
