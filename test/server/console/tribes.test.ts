import type { Tribe } from '../../../src/lib/api/schemas';
import { getOutcome, postEntry, verifyPhone } from '../support/apiRequests';
import { type ConsoleClient, signInReviewer } from '../support/createConsoleClient';
import { setUpTestServer } from '../support/setUpTestServer';

const TRIBES_URL = '/console/tribes?country=KW';

const server = setUpTestServer();
let client: ConsoleClient;

async function findTribe(nameEn: string) {
  const response = await server.app.inject('/tribes?country=KW');
  return response.json<Tribe[]>().find((tribe) => tribe.nameEn === nameEn);
}

beforeEach(async () => {
  client = await signInReviewer(server);
});

it('adds a tribe', async () => {
  await client.submitForm(TRIBES_URL, { nameAr: ' عدوان ', nameEn: 'Adwan' });

  expect(await findTribe('Adwan')).toMatchObject({ countryCode: 'KW', nameAr: 'عدوان' });
});

it('accepts a wedding for an added tribe', async () => {
  await client.submitForm(TRIBES_URL, { nameAr: 'زعب', nameEn: 'Zaab' });
  const { submitToken } = await verifyPhone(server);

  expect(getOutcome(await postEntry(server, submitToken, { tribeId: (await findTribe('Zaab'))?.id }))).toBe(
    '201',
  );
});

it('renames a tribe and keeps its id', async () => {
  await client.submitForm(`${TRIBES_URL}&tribeId=kw-mutair`, { nameAr: 'مطير', nameEn: 'Mutayr' });

  expect((await findTribe('Mutayr'))?.id).toBe('kw-mutair');
});

it.each([
  [{ nameAr: 'حرب', nameEn: 'Other' }, 409],
  [{ nameAr: 'أخرى', nameEn: 'HARB' }, 409],
  [{ nameAr: ' ', nameEn: 'Other' }, 400],
])('refuses %j with status %i and keeps the form', async (names, statusCode) => {
  expect(await client.submitForm(TRIBES_URL, names)).toMatchObject({
    statusCode,
    body: expect.stringContaining(`value="${names.nameEn}"`),
  });
});

it('answers a rename of an unknown tribe with 404', async () => {
  const response = await client.submitForm(`${TRIBES_URL}&tribeId=unknown`, {
    nameAr: 'أخرى',
    nameEn: 'Other',
  });

  expect(response.statusCode).toBe(404);
});
