import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage as ICloud,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import { CloudQuotaError, type CloudStorage } from '../CloudStorage';

/** Uses iCloud's key-value store (1 MiB), because the library cannot list files that another phone has written. */
export function createICloudStorage(): CloudStorage {
  return {
    kind: 'live',
    isAvailable: () => ICloud.isCloudAvailable(),
    deleteSnapshot: (name) => CloudKVStorage.removeItem(name),

    async listSnapshots() {
      await CloudKVStorage.sync();
      return Object.entries(await CloudKVStorage.getAllItems()).map(([name, content]) => ({ name, content }));
    },

    async writeSnapshot({ name, content }) {
      try {
        await CloudKVStorage.setItem(name, content);
      } catch (error) {
        const isQuotaError =
          error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
        throw isQuotaError
          ? new CloudQuotaError(`Snapshot of ${content.length} characters exceeds the iCloud quota`)
          : error;
      }
    },

    subscribeToChanges(listener) {
      const handleChange = ({ reason }: CloudKVExternalChangeEvent): void =>
        listener(reason === CloudKVChangeReason.QuotaViolation ? 'quotaExceeded' : 'changed');
      CloudKVStorage.subscribeToExternalChanges(handleChange);
      return () => CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
    },
  };
}
