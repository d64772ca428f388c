import { ERROR_MESSAGES } from '../../server/http/errorMessages';
import { countOutcomes, getOutcome, sendCode, sendInParallel } from './support/apiRequests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

it.each([
  [{}, 'لم نجد ما تبحث عنه.'],
  [{ 'accept-language': 'fr' }, 'لم نجد ما تبحث عنه.'],
  [{ 'accept-language': 'en;q=0.5, ar-SA' }, 'لم نجد ما تبحث عنه.'],
  [{ 'accept-language': 'en-GB' }, 'We couldn’t find what you’re looking for.'],
])('chooses the language of the message for the headers %j', async (headers, message) => {
  expect((await server.app.inject({ url: '/unknown', headers })).json()).toEqual({
    code: 'not_found',
    message,
  });
});

it('has no digit in any message', () => {
  expect(JSON.stringify(ERROR_MESSAGES)).not.toMatch(/\p{Nd}/u);
});

it('answers a malformed URL with an API error', async () => {
  expect(getOutcome(await server.app.inject('/%zz'))).toBe('400 invalid_request');
});

it('refuses a body over the limit', async () => {
  expect(getOutcome(await sendCode(server, '5'.repeat(20_000)))).toBe('413 payload_too_large');
});

describe('the limit per IP address', () => {
  async function sendForwardedRequests(trustedProxies: string) {
    const { app } = await server.startServer({
      REQUESTS_PER_IP_PER_MINUTE: '2',
      TRUSTED_PROXIES: trustedProxies,
    });
    return sendInParallel(3, (index) =>
      app.inject({ url: '/health', headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
    );
  }

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    expect(countOutcomes(await sendForwardedRequests(''))).toEqual({ 200: 2, '429 rate_limited': 1 });
  });

  it('counts the clients of a trusted proxy separately', async () => {
    expect(countOutcomes(await sendForwardedRequests('127.0.0.1'))).toEqual({ 200: 3 });
  });

  it('says how long to wait', async () => {
    const refusal = (await sendForwardedRequests('')).find(({ statusCode }) => statusCode === 429);

    expect(refusal?.json().retryAfterSeconds).toBe(60);
  });
});
