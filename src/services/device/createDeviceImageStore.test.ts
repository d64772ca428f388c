import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceImageStore } from './createDeviceImageStore';
import { textRecognitionModule } from './textRecognitionModule';

jest.mock('./textRecognitionModule');

const imageStore = createDeviceImageStore();

function createFile(directory = Paths.cache) {
  const file = new File(directory, 'card.png');
  file.write('image bytes');
  return file;
}

describe('createDeviceImageStore', () => {
  it('copies an image under the id of its owner', async () => {
    const imageId = await imageStore.saveImage(createFile().uri, 'job-1');

    expect(imageId).toBe('job-1.png');
    expect(await new File((await imageStore.getImageUri(imageId))!).text()).toBe('image bytes');
  });

  it('excludes its directory from iCloud backups', async () => {
    await imageStore.saveImage(createFile().uri, 'job-1');

    expect(jest.mocked(textRecognitionModule.excludeFromBackup).mock.calls.length > 0).toBe(
      Platform.OS === 'ios',
    );
  });

  it('has no URI for a deleted image', async () => {
    const imageId = await imageStore.saveImage(createFile().uri, 'job-1');

    await imageStore.deleteImage(imageId);

    expect(await imageStore.getImageUri(imageId)).toBeNull();
  });

  it.each([
    ['cache', false],
    ['document', true],
  ] as const)(
    'after deleteTemporaryCopy, a file in the %s directory exists: %s',
    async (directoryName, expectedExistence) => {
      const file = createFile(Paths[directoryName]);

      await imageStore.deleteTemporaryCopy(file.uri);

      expect(file.exists).toBe(expectedExistence);
    },
  );
});
