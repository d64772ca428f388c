import { reviewers } from '../../server/db/schema';
import { decideEntry } from '../../server/entries/decideEntry';
import type { EntryRequest } from '../../src/lib/api/schemas';
import { getCalendar, getOutcome, postEntry, verifyPhone } from './support/apiRequests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
let submitToken: string;

async function publishEntry(fields: Partial<EntryRequest> = {}): Promise<string> {
  const entryId = (await postEntry(server, submitToken, fields)).json().id;
  await decideEntry(server.database.orm, { entryId, action: 'approve', username: 'noura' });
  return entryId;
}

beforeEach(async () => {
  await server.database.orm.insert(reviewers).values({ username: 'noura' });
  ({ submitToken } = await verifyPhone(server));
});

it('returns only the public fields of an approved entry', async () => {
  const id = await publishEntry();

  expect((await getCalendar(server)).json()).toEqual([
    { id, date: '2027-02-04', familyNames: 'آل ناصر وآل حمد', city: 'الرياض' },
  ]);
});

it('answers with the JSON content type', async () => {
  expect((await getCalendar(server)).headers['content-type']).toBe('application/json; charset=utf-8');
});

it('keeps quotes and backslashes in a text', async () => {
  await publishEntry({ city: 'a"},\\b' });

  expect((await getCalendar(server)).json()).toMatchObject([{ city: 'a"},\\b' }]);
});

it('omits a pending entry', async () => {
  await postEntry(server, submitToken);

  expect((await getCalendar(server)).json()).toEqual([]);
});

it('omits the entries of other tribes', async () => {
  await publishEntry({ tribeId: 'kw-otaibah' });

  expect((await getCalendar(server)).json()).toEqual([]);
});

it('covers the first to the last day of the month, in date order', async () => {
  for (const date of ['2027-03-01', '2027-02-28', '2027-02-01', '2027-01-31']) await publishEntry({ date });

  expect((await getCalendar(server)).json()).toMatchObject([{ date: '2027-02-01' }, { date: '2027-02-28' }]);
});

it.each(['2027-13', '2027-2', '2027-02-01', ''])('refuses the month %j', async (month) => {
  expect(getOutcome(await getCalendar(server, month))).toBe('400 invalid_request');
});
