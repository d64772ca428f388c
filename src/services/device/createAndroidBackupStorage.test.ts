import { File } from 'expo-file-system';

import { createAndroidBackupStorage } from './createAndroidBackupStorage';

const storage = createAndroidBackupStorage();
const SNAPSHOT = { name: 'phone.zip', content: btoa('first snapshot') };
const NEXT_SNAPSHOT = { name: 'phone.zip', content: btoa('second snapshot') };

describe('createAndroidBackupStorage', () => {
  beforeEach(() => storage.writeSnapshot(SNAPSHOT));

  it('replaces a snapshot', async () => {
    await storage.writeSnapshot(NEXT_SNAPSHOT);

    expect(await storage.listSnapshots()).toEqual([NEXT_SNAPSHOT]);
  });

  it('keeps the previous snapshot when a write stops halfway', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeHalf(this: File) {
      write.call(this, 'second sn');
      throw new Error('Killed');
    });

    await expect(storage.writeSnapshot(NEXT_SNAPSHOT)).rejects.toThrow('Killed');

    expect(await storage.listSnapshots()).toEqual([SNAPSHOT]);
  });

  it('deletes a snapshot', async () => {
    await storage.deleteSnapshot('phone.zip');

    expect(await storage.listSnapshots()).toEqual([]);
  });
});
