import { createFakeKeyValueStorage } from '@test/fakes/createFakeKeyValueStorage';

import { createPersistedStore } from './createPersistedStore';

describe('createPersistedStore', () => {
  it('loads stored values over the defaults of a later release', async () => {
    const storage = createFakeKeyValueStorage();
    await createPersistedStore(storage, 'key', { count: 0 }).updateState({ count: 1 });
    const store = createPersistedStore(storage, 'key', { count: 0, isEnabled: true });

    await store.loadState();

    expect(store.getState()).toEqual({ count: 1, isEnabled: true });
  });

  it('keeps its state when the write fails', async () => {
    const storage = { ...createFakeKeyValueStorage(), setItem: () => Promise.reject(new Error('Disk full')) };
    const store = createPersistedStore(storage, 'key', { count: 0 });

    await expect(store.updateState({ count: 1 })).rejects.toThrow('Disk full');

    expect(store.getState()).toEqual({ count: 0 });
  });
});
