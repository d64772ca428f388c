import type { Tribe } from '../../src/lib/api/schemas';
import { getOutcome } from './support/apiRequests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

async function getTribes(country: string, language = 'ar'): Promise<Tribe[]> {
  const response = await server.app.inject({
    url: `/tribes?country=${country}`,
    headers: { 'accept-language': language },
  });
  return response.json();
}

it.each(['SA', 'AE', 'KW', 'QA', 'BH', 'OM'])('lists the tribes of %s and no others', async (country) => {
  const tribes = await getTribes(country);

  expect(new Set(tribes.map((tribe) => tribe.countryCode))).toEqual(new Set([country]));
});

it('names a tribe in both languages', async () => {
  expect(await getTribes('SA')).toContainEqual({
    id: 'sa-otaibah',
    countryCode: 'SA',
    nameAr: 'عتيبة',
    nameEn: 'Otaibah',
  });
});

it.each([
  ['ar', ['sa-mutair', 'sa-hudhail', 'sa-yam']],
  ['en', ['sa-thaqeef', 'sa-yam', 'sa-zahran']],
])('sorts alphabetically in %s', async (language, expectedLastIds) => {
  const tribes = await getTribes('SA', language);

  expect(tribes.slice(-3).map((tribe) => tribe.id)).toEqual(expectedLastIds);
});

it.each(['/tribes', '/tribes?country=EG'])('refuses %s', async (url) => {
  expect(getOutcome(await server.app.inject(url))).toBe('400 invalid_request');
});
