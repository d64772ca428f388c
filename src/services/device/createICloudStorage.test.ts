import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import { CloudQuotaError } from '../CloudStorage';
import { createICloudStorage } from './createICloudStorage';

const storage = createICloudStorage();

describe('createICloudStorage', () => {
  it('lists each key as a snapshot', async () => {
    jest.spyOn(CloudKVStorage, 'sync').mockResolvedValue(true);
    jest.spyOn(CloudKVStorage, 'getAllItems').mockResolvedValue({ 'phone.zip': 'UEsD' });

    expect(await storage.listSnapshots()).toEqual([{ name: 'phone.zip', content: 'UEsD' }]);
  });

  it('reports a full store as a quota error', async () => {
    jest
      .spyOn(CloudKVStorage, 'setItem')
      .mockRejectedValue(new CloudStorageError('Full', CloudStorageErrorCode.KV_QUOTA_EXCEEDED));

    await expect(storage.writeSnapshot({ name: 'phone.zip', content: 'UEsD' })).rejects.toBeInstanceOf(
      CloudQuotaError,
    );
  });

  it.each([
    [CloudKVChangeReason.InitialSync, 'changed'],
    [CloudKVChangeReason.ServerChange, 'changed'],
    [CloudKVChangeReason.AccountChange, 'changed'],
    [CloudKVChangeReason.QuotaViolation, 'quotaExceeded'],
  ])('reports the external change %s as %s', (reason, expectedChange) => {
    jest
      .spyOn(CloudKVStorage, 'subscribeToExternalChanges')
      .mockImplementation((handleChange) => handleChange({ reason, changedKeys: [] }));
    const listener = jest.fn();

    storage.subscribeToChanges?.(listener);

    expect(listener).toHaveBeenCalledWith(expectedChange);
  });
});
