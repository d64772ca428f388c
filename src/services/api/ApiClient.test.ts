import { SERVER_ERROR, TRIBES } from '@test/factories/apiFixtures';
import { createFakeApi } from '@test/fakes/createFakeApi';
import { createFakeNetworkStatus } from '@test/fakes/createFakeNetworkStatus';

import { createApiClient } from './ApiClient';

function createClient() {
  const network = createFakeNetworkStatus();
  const transport = createFakeApi(network);
  return {
    network,
    transport,
    client: createApiClient({ transport, getInstallId: async () => 'install-1', getLocale: () => 'en' }),
  };
}

describe('ApiClient', () => {
  it('returns the response body', async () => {
    expect(await createClient().client.listTribes('SA')).toEqual({ ok: true, data: TRIBES });
  });

  it('sends the install id and the language', async () => {
    const { client, transport } = createClient();

    await client.listTribes('SA');

    expect(transport.listRequests()[0].headers).toEqual({
      'x-install-id': 'install-1',
      'accept-language': 'en',
    });
  });

  it('reports an unreachable server as offline', async () => {
    const { client, network } = createClient();
    network.setOnline(false);

    expect(await client.listTribes('SA')).toEqual({ ok: false, failure: { type: 'offline' } });
  });

  it('times out after 10 seconds', async () => {
    jest.useFakeTimers();
    const { client, transport } = createClient();
    transport.setUnresponsive('GET /tribes');

    const result = client.listTribes('SA');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ ok: false, failure: { type: 'timeout' } });
  });

  it.each([
    ['refused', { code: 'duplicate_entry', message: 'Already submitted' }],
    ['serverError', SERVER_ERROR],
  ] as const)('reports %s with the error of the server', async (type, error) => {
    const { client, transport } = createClient();
    transport.setError('GET /tribes', error);

    expect(await client.listTribes('SA')).toEqual({ ok: false, failure: { type, error } });
  });

  it.each([200, 403, 502])('reports an HTML page with status %i as a server error', async (status) => {
    const { client, transport } = createClient();
    jest.spyOn(transport, 'sendRequest').mockResolvedValue({ status, body: '<html>Wi-Fi sign-in</html>' });

    expect(await client.listTribes('SA')).toEqual({ ok: false, failure: { type: 'serverError' } });
  });
});
