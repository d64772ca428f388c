import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore } from '../ImageStore';
import { excludeFromBackup } from './excludeFromBackup';

const IMAGE_DIRECTORY_NAME = 'images';

/** iOS reports the same file under both /var and /private/var. */
function toCanonicalUri(uri: string): string {
  return uri.replace('file:///private/', 'file:///');
}

/** The pickers and Android shares copy into the cache; the iOS share extension copies into the app group. */
function isTemporaryCopy(uri: string): boolean {
  const directories = [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
  return (
    !uri.includes('/../') &&
    directories.some((directory) => toCanonicalUri(uri).startsWith(toCanonicalUri(directory.uri)))
  );
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** For an image that is shared from memory, the iOS extension leaves a second file that it never reports. */
function deleteUnreportedShareCopies(): void {
  const entries = Object.values(Paths.appleSharedContainers).flatMap((directory) => directory.list());
  for (const entry of entries) {
    if (entry.name.startsWith('screenshot_')) entry.delete();
  }
}

/** An image id is a file name, because the absolute path of the app's directory changes with each iOS update. */
export function createDeviceImageStore(): ImageStore {
  const directory = new Directory(Paths.document, IMAGE_DIRECTORY_NAME);

  return {
    async saveImage(sourceUri, ownerId) {
      directory.create({ idempotent: true });
      await excludeFromBackup(directory.uri);
      const imageId = ownerId + (/\.[a-z0-9]{1,5}$/i.exec(sourceUri)?.[0] ?? '.jpg');
      await new File(sourceUri).copy(new File(directory, imageId), { overwrite: true });
      return imageId;
    },
    async getImageUri(imageId) {
      const file = new File(directory, imageId);
      return file.exists ? file.uri : null;
    },
    listImageIds: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    deleteImage: async (imageId) => deleteFile(new File(directory, imageId)),
    async deleteTemporaryCopy(uri) {
      if (isTemporaryCopy(uri)) deleteFile(new File(uri));
      deleteUnreportedShareCopies();
    },
  };
}
