import { CloudQuotaError, type CloudStorage } from '@/services/CloudStorage';

import { createBufferedEmitter } from './createBufferedEmitter';

export interface FakeCloudStorage extends CloudStorage {
  /** The content of each file name. Phones that share this map share a cloud account. */
  files: Map<string, string>;
  /** The limit on the total length of the contents. */
  quota: number;
  emitChange(change: 'changed' | 'quotaExceeded'): void;
}

export function createFakeCloudStorage(): FakeCloudStorage {
  const changes = createBufferedEmitter<'changed' | 'quotaExceeded'>();

  const cloud: FakeCloudStorage = {
    kind: 'live',
    files: new Map(),
    quota: Infinity,
    emitChange: changes.emitValue,
    subscribeToChanges: changes.addListener,
    isAvailable: async () => true,
    listSnapshots: async () => [...cloud.files].map(([name, content]) => ({ name, content })),
    deleteSnapshot: async (name) => void cloud.files.delete(name),

    async writeSnapshot({ name, content }) {
      const totalLength = [...new Map(cloud.files).set(name, content).values()].join('').length;
      if (totalLength > cloud.quota)
        throw new CloudQuotaError(`Total length ${totalLength} exceeds ${cloud.quota}`);
      cloud.files.set(name, content);
    },
  };
  return cloud;
}
