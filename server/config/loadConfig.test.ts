import { TEST_ENVIRONMENT } from '../../test/server/support/testEnvironment';
import { loadConfig } from './loadConfig';

it.each(Object.keys(TEST_ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...TEST_ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['KANNEL_URL', 'localhost:13013'],
  ['PORT', 'http'],
  ['CODES_PER_DAY', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...TEST_ENVIRONMENT, [name]: value })).toThrow(name);
});

it('trusts no proxy by default', () => {
  expect(loadConfig(TEST_ENVIRONMENT).trustedProxies).toEqual([]);
});

it('splits TRUSTED_PROXIES', () => {
  const config = loadConfig({ ...TEST_ENVIRONMENT, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});
