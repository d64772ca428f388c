import type { VerificationTokens } from '../../../src/lib/api/schemas';
import { getCalendar, getOutcome, listSubmissions, postEntry, verifyPhone } from '../support/apiRequests';
import { type ConsoleClient, signInReviewer } from '../support/createConsoleClient';
import { advanceClock } from '../support/fakeClock';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let noura: ConsoleClient;
let salem: ConsoleClient;
let tokens: VerificationTokens;
let entryUrl: string;

const getSubmission = async () => (await listSubmissions(server, tokens.statusToken))[0];
const approveEntry = () => noura.submitForm(`${entryUrl}/approve`);
const rejectEntry = (reason = 'الطلب مكرر') => salem.submitForm(`${entryUrl}/reject`, { reason });

beforeEach(async () => {
  noura = await signInReviewer(server, 'noura');
  salem = await signInReviewer(server, 'salem');
  tokens = await verifyPhone(server);
  entryUrl = `/console/entries/${(await postEntry(server, tokens.submitToken)).json().id}`;
});

it('publishes an approved entry', async () => {
  await approveEntry();

  expect((await getCalendar(server)).json()).toMatchObject([{ familyNames: 'آل ناصر وآل حمد' }]);
});

it('answers a decision on an unknown entry with 404', async () => {
  const response = await noura.submitForm('/console/entries/00000000-0000-4000-8000-000000000000/approve');

  expect(response.statusCode).toBe(404);
});

describe('rejection', () => {
  it('shows the host the reason', async () => {
    await rejectEntry();

    expect(await getSubmission()).toMatchObject({ status: 'rejected', rejectReason: 'الطلب مكرر' });
  });

  it('requires a reason', async () => {
    expect((await rejectEntry(' \u0000')).body).toContain('Write a reason for the host.');
    expect((await getSubmission()).status).toBe('pending');
  });

  it('lets the host submit the date again', async () => {
    await rejectEntry();

    expect(getOutcome(await postEntry(server, tokens.submitToken))).toBe('201');
  });
});

describe('withdrawal', () => {
  beforeEach(async () => {
    await approveEntry();
    advanceClock(3600);
    await salem.submitForm(`${entryUrl}/withdraw`, { reason: 'تأجل الزواج' });
  });

  it('removes the entry from the calendar', async () => {
    expect((await getCalendar(server)).json()).toEqual([]);
  });

  it('appears to the host as a rejection', async () => {
    expect(await getSubmission()).toMatchObject({ status: 'rejected', rejectReason: 'تأجل الزواج' });
  });

  it('keeps who made each decision and when', async () => {
    const { body } = await noura.getPage('/console?status=rejected');

    expect(body).toContain('Approved by noura on 12 Jan 2027, 12:00');
    expect(body).toContain('Withdrawn by salem on 12 Jan 2027, 13:00');
  });
});

describe('two reviewers', () => {
  it('applies exactly one of two simultaneous decisions', async () => {
    const responses = await Promise.all([approveEntry(), rejectEntry()]);

    expect(responses.filter(({ headers }) => headers.location?.includes('notice='))).toHaveLength(1);
  });

  it('keeps the first decision', async () => {
    await approveEntry();
    await rejectEntry();

    expect((await getSubmission()).status).toBe('approved');
  });

  it('tells the second reviewer who decided first', async () => {
    await approveEntry();

    const { body } = await salem.followRedirect(await rejectEntry());

    expect(body).toMatch(/your decision was not recorded.*Approved by noura/s);
  });

  it('does not open the rejection form of a decided entry', async () => {
    await approveEntry();

    expect((await salem.getPage(`${entryUrl}/reject`)).headers.location).toContain('conflictId=');
  });
});
