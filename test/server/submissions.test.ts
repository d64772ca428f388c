import type { VerificationTokens } from '../../src/lib/api/schemas';
import {
  getOutcome,
  listSubmissions,
  OTHER_PHONE,
  PHONE,
  postEntry,
  verifyPhone,
} from './support/apiRequests';
import { advanceClock } from './support/fakeClock';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let tokens: VerificationTokens;

beforeEach(async () => {
  tokens = await verifyPhone(server);
  await postEntry(server, tokens.submitToken, { date: '2027-02-04' });
});

it('lists the newest submission first', async () => {
  advanceClock(1);
  await postEntry(server, tokens.submitToken, { date: '2027-03-01' });

  expect(await listSubmissions(server, tokens.statusToken)).toMatchObject([
    { date: '2027-03-01' },
    { date: '2027-02-04' },
  ]);
});

it('omits the submissions of other phones', async () => {
  const { statusToken } = await verifyPhone(server, OTHER_PHONE);

  expect(await listSubmissions(server, statusToken)).toEqual([]);
});

it('accepts the status token two years later', async () => {
  jest.setSystemTime(new Date('2029-01-12'));

  expect(await listSubmissions(server, tokens.statusToken)).toHaveLength(1);
});

it('lists earlier submissions after the phone is verified again', async () => {
  advanceClock(60);
  const { statusToken } = await verifyPhone(server);

  expect(await listSubmissions(server, statusToken)).toHaveLength(1);
});

it('refuses the submit token', async () => {
  expect(await listSubmissions(server, tokens.submitToken)).toMatchObject({ code: 'unauthorized' });
});

it('refuses a token that was signed with another secret', async () => {
  const otherServer = await server.startServer({ SERVER_SECRET: 'x'.repeat(32) });

  expect(await listSubmissions(otherServer, tokens.statusToken)).toMatchObject({ code: 'unauthorized' });
});

it('refuses a phone number and install id without a token', async () => {
  const response = await server.app.inject({
    url: '/submissions',
    query: { phoneE164: PHONE },
    headers: { 'x-install-id': 'install-1' },
  });

  expect(getOutcome(response)).toBe('401 unauthorized');
});
