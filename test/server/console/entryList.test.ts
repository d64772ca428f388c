import { entries } from '../../../server/db/schema';
import { createRange } from '../../../src/lib/collection/createRange';
import { buildPhone } from '../support/apiRequests';
import { type ConsoleClient, signInReviewer } from '../support/createConsoleClient';
import { setUpTestServer } from '../support/setUpTestServer';

type EntryRow = typeof entries.$inferInsert;

const server = setUpTestServer();
let client: ConsoleClient;

function insertEntry(index: number, fields: Partial<EntryRow> = {}) {
  return server.database.orm.insert(entries).values({
    tribeId: 'sa-otaibah',
    date: '2027-02-04',
    familyNames: `Family ${index}`,
    city: 'Riyadh',
    phoneE164: buildPhone(index),
    phoneHash: `hash-${index}`,
    idempotencyKey: 'key',
    submittedAt: new Date(Date.now() + index),
    ...fields,
  });
}

async function listFamilyNames(url: string) {
  return (await client.getPage(url)).body.match(/Family \d+/g);
}

beforeEach(async () => {
  client = await signInReviewer(server, 'noura');
});

it('escapes the text of a submission', async () => {
  await insertEntry(1, { familyNames: '<b>name</b>', city: '<b>city</b>' });

  expect((await client.getPage('/console')).body).toMatch(/&lt;b&gt;name.*&lt;b&gt;city/s);
});

it.each([
  ['/console/unknown', 404],
  ['/console?status=unknown', 400],
  ['/console?page=0', 400],
  ['/console/entries/not-an-id/reject', 400],
])('answers %s with an error page and status %i', async (url, statusCode) => {
  expect(await client.getPage(url)).toMatchObject({
    statusCode,
    body: expect.stringContaining('Back to the console'),
  });
});

describe('with a pending and an approved entry on one date', () => {
  beforeEach(async () => {
    await insertEntry(1);
    await insertEntry(2, { status: 'approved', approvedBy: 'noura', approvedAt: new Date() });
  });

  it.each([
    ['/console', ['Family 1']],
    ['/console?status=approved', ['Family 2']],
  ])('lists one status at %s', async (url, expectedNames) => {
    expect(await listFamilyNames(url)).toEqual(expectedNames);
  });

  it('shows how many weddings the date already has', async () => {
    expect((await client.getPage('/console')).body).toContain('1 approved that night');
  });
});

describe('with 27 pending entries', () => {
  beforeEach(() => Promise.all(createRange(1, 27).map((index) => insertEntry(index))));

  it('puts the two newest on the second page', async () => {
    expect(await listFamilyNames('/console?page=2')).toEqual(['Family 26', 'Family 27']);
  });

  it('shows the last page for a page number past the end', async () => {
    expect((await client.getPage('/console?page=9')).body).toContain('Page 2 of 2');
  });
});
