import { Directory, File, Paths } from 'expo-file-system';

import type { CloudStorage } from '../CloudStorage';

/** plugins/withSnapshotBackup.js includes this directory, and nothing else, in Android's Auto Backup. */
const SNAPSHOT_DIRECTORY_NAME = 'snapshots';

export function createAndroidBackupStorage(): CloudStorage {
  const directory = new Directory(Paths.document, SNAPSHOT_DIRECTORY_NAME);

  return {
    kind: 'deviceBackup',
    isAvailable: async () => true,
    deleteSnapshot: async (name) => new File(directory, name).delete(),

    async listSnapshots() {
      const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
      return Promise.all(files.map(async (file) => ({ name: file.name, content: await file.base64() })));
    },

    async writeSnapshot({ name, content }) {
      // The file is completed outside the directory, so that a kill cannot leave half a snapshot in the backup.
      const temporaryFile = new File(Paths.cache, name);
      temporaryFile.write(content, { encoding: 'base64' });
      directory.create({ idempotent: true });
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },
  };
}
