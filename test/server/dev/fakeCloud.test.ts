import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Fastify, { type FastifyInstance } from 'fastify';

import { fakeCloudRoutes } from '../../../dev/server/fakeCloudRoutes';

let directory: string;
let app: FastifyInstance;

const putFile = (url: string, content = 'aGk=') => app.inject({ method: 'PUT', url, body: { content } });
const listFiles = async (account: string) => (await app.inject(`/${account}`)).json();

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'mawajeeb-cloud-'));
  app = Fastify();
  await app.register(fakeCloudRoutes, { directory });
  await putFile('/family/phone.zip');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('lists a stored file', async () => {
  expect(await listFiles('family')).toEqual([{ name: 'phone.zip', content: 'aGk=' }]);
});

it('stores the decoded content', () => {
  expect(readFileSync(path.join(directory, 'family/phone.zip'), 'utf8')).toBe('hi');
});

it('keeps accounts apart', async () => {
  expect(await listFiles('other')).toEqual([]);
});

it('deletes a file', async () => {
  await app.inject({ method: 'DELETE', url: '/family/phone.zip' });

  expect(await listFiles('family')).toEqual([]);
});

it.each(['/family/..%2Fphone.zip', '/.hidden/phone.zip'])('refuses the path %s', async (url) => {
  expect((await putFile(url)).statusCode).toBe(400);
});

it('refuses content that is not base64', async () => {
  expect((await putFile('/family/phone.zip', 'not base64!')).statusCode).toBe(400);
});

it.each([
  [25 * 1024 * 1024, 204],
  [25 * 1024 * 1024 + 1, 413],
])('answers a file of %i bytes with %i', async (byteCount, expectedStatus) => {
  const response = await putFile('/family/large.zip', Buffer.alloc(byteCount).toString('base64'));

  expect(response.statusCode).toBe(expectedStatus);
});
