import type { CloudStorage } from '@/services/CloudStorage';
import type { NetworkStatus } from '@/services/NetworkStatus';

const POLL_INTERVAL_MS = 3000;

/** A cloud whose snapshots the dev server keeps in a directory. Apps with the same `account` sync with each other. */
export function createDevCloudStorage(
  apiUrl: string,
  network: NetworkStatus,
  account = 'household',
): CloudStorage {
  async function sendRequest(method: string, path: string, body?: object): Promise<string> {
    if (!(await network.isOnline())) throw new TypeError('Simulated network failure');
    const bodyOptions = body && {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${apiUrl}/dev/cloud/${account}${path}`, { method, ...bodyOptions });
    if (!response.ok) throw new Error(`${method} /dev/cloud/${account}${path} returned ${response.status}`);
    return response.text();
  }

  let lastListing = '';

  return {
    kind: 'live',
    isAvailable: async () => true,
    writeSnapshot: async ({ name, content }) => void (await sendRequest('PUT', `/${name}`, { content })),
    deleteSnapshot: async (name) => void (await sendRequest('DELETE', `/${name}`)),

    async listSnapshots() {
      lastListing = await sendRequest('GET', '');
      return JSON.parse(lastListing);
    },

    subscribeToChanges(listener) {
      const timer = setInterval(async () => {
        const listing = await sendRequest('GET', '').catch(() => lastListing);
        if (listing !== lastListing) listener('changed');
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
