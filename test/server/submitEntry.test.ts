import type { VerificationTokens } from '../../src/lib/api/schemas';
import { addDays } from '../../src/lib/date/localDate';
import {
  countOutcomes,
  getOutcome,
  listSubmissions,
  OTHER_PHONE,
  postEntry,
  sendInParallel,
  verifyPhone,
} from './support/apiRequests';
import { advanceClock } from './support/fakeClock';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let tokens: VerificationTokens;

const submitEntry = (fields?: Parameters<typeof postEntry>[2]) =>
  postEntry(server, tokens.submitToken, fields);

beforeEach(async () => {
  tokens = await verifyPhone(server);
});

it('returns a pending submission', async () => {
  const response = await submitEntry();

  expect(response.statusCode).toBe(201);
  expect(response.json()).toEqual({
    id: expect.any(String),
    tribeId: 'sa-otaibah',
    countryCode: 'SA',
    date: '2027-02-04',
    familyNames: 'آل ناصر وآل حمد',
    city: 'الرياض',
    status: 'pending',
    rejectReason: null,
    submittedAt: '2027-01-12T09:00:00.000Z',
  });
});

describe('validation', () => {
  it.each([
    [{ date: '2027-01-11' }, '400 invalid_date'],
    [{ date: '2027-01-12' }, '201'],
    [{ date: '2029-12-31' }, '201'],
    [{ date: '2030-01-01' }, '400 invalid_date'],
    [{ date: '2027-02-30' }, '400 invalid_request'],
    [{ tribeId: 'sa-unknown' }, '404 not_found'],
    [{ tribeId: 'sa-\u0000' }, '400 invalid_request'],
    [{ groomFamilyName: ' \u200f ' }, '400 invalid_request'],
    [{ brideFamilyName: '\u0000' }, '400 invalid_request'],
    [{ city: 'a'.repeat(61) }, '400 invalid_request'],
  ])('answers %j with %s', async (fields, expectedOutcome) => {
    expect(getOutcome(await submitEntry(fields))).toBe(expectedOutcome);
  });

  it.each([
    ['\u202eحفر\u0000\nالباطن\ud800', 'حفر الباطن'],
    [`'); DROP TABLE entries; --`, `'); DROP TABLE entries; --`],
  ])('stores the city %j as %j', async (city, expectedCity) => {
    expect((await submitEntry({ city })).json().city).toBe(expectedCity);
  });
});

describe('authorisation', () => {
  it('refuses a malformed token', async () => {
    expect(getOutcome(await postEntry(server, 'not-a-token'))).toBe('401 unauthorized');
  });

  it('refuses the status token', async () => {
    expect(getOutcome(await postEntry(server, tokens.statusToken))).toBe('401 unauthorized');
  });

  it('refuses a number that the token was not issued for', async () => {
    expect(getOutcome(await submitEntry({ phoneE164: OTHER_PHONE }))).toBe('401 unauthorized');
  });

  it('refuses the token after 15 minutes', async () => {
    advanceClock(15 * 60 + 1);

    expect(getOutcome(await submitEntry())).toBe('401 unauthorized');
  });
});

describe('repeated submissions', () => {
  it('stores one entry for 20 parallel submissions to two servers', async () => {
    const servers = [server, await server.startServer()];

    const responses = await sendInParallel(20, (index) => postEntry(servers[index % 2], tokens.submitToken));

    expect(countOutcomes(responses)).toEqual({ 201: 1, '409 duplicate_entry': 19 });
    expect(await listSubmissions(server, tokens.statusToken)).toHaveLength(1);
  });

  it('returns one entry to 20 parallel submissions with the same idempotency key', async () => {
    const responses = await sendInParallel(20, () => submitEntry({ idempotencyKey: 'key-1' }));

    expect(countOutcomes(responses)).toEqual({ 201: 20 });
    expect(new Set(responses.map((response) => response.json().id)).size).toBe(1);
  });

  it('scopes an idempotency key to its phone', async () => {
    await submitEntry({ idempotencyKey: 'key-1' });
    const { submitToken } = await verifyPhone(server, OTHER_PHONE);

    const response = await postEntry(server, submitToken, {
      idempotencyKey: 'key-1',
      phoneE164: OTHER_PHONE,
      city: 'دبي',
    });

    expect(response.json().city).toBe('دبي');
  });

  it('limits a phone to ten entries a day', async () => {
    const responses = await sendInParallel(12, (index) =>
      submitEntry({ date: addDays('2027-02-01', index) }),
    );

    expect(countOutcomes(responses)).toEqual({ 201: 10, '429 rate_limited': 2 });
    expect(await listSubmissions(server, tokens.statusToken)).toHaveLength(10);
  });
});
