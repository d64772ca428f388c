import { REQUIRED_VARIABLES } from '../../test/server/support/testEnvironment';
import { loadConfig } from './loadConfig';

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['KANNEL_URL', 'localhost:13013'],
  ['PORT', 'http'],
  ['CODES_PER_DAY', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('trusts no proxy by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES).trustedProxies).toEqual([]);
});

it('splits TRUSTED_PROXIES', () => {
  const config = loadConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});
