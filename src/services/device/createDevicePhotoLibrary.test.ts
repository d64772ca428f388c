import { launchImageLibraryAsync } from 'expo-image-picker';
import { Album, getPermissionsAsync } from 'expo-media-library';
import { getAssetsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { createDevicePhotoLibrary } from './createDevicePhotoLibrary';

jest.mock('expo-media-library', () => jest.requireActual('@test/setup/mockMediaLibrary'));
jest.mock('expo-media-library/legacy', () => ({ getAssetsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const photoLibrary = createDevicePhotoLibrary();

describe('createDevicePhotoLibrary', () => {
  it('counts limited access as denied', async () => {
    jest
      .mocked(getPermissionsAsync)
      .mockResolvedValueOnce({ granted: true, accessPrivileges: 'limited' } as never);

    expect(await photoLibrary.getPermission()).toBe('denied');
  });

  it('returns no image from a cancelled picker', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await photoLibrary.pickImages()).toEqual([]);
  });

  if (Platform.OS === 'ios') {
    it('reads every page of new screenshots', async () => {
      jest
        .mocked(getAssetsAsync)
        .mockResolvedValueOnce({
          assets: [{ id: 'a', uri: 'ph://a', creationTime: 2000 }],
          hasNextPage: true,
          endCursor: 'a',
        } as never)
        .mockResolvedValueOnce({
          assets: [{ id: 'b', uri: 'ph://b', creationTime: 3000 }],
          hasNextPage: false,
          endCursor: 'b',
        } as never);

      expect(await photoLibrary.listScreenshots(1000)).toMatchObject([
        { assetId: 'ph://a' },
        { assetId: 'ph://b' },
      ]);
      expect(getAssetsAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ mediaSubtypes: ['screenshot'], createdAfter: 1000, after: 'a' }),
      );
    });
  } else {
    it('reads only the new images of every screenshot album', async () => {
      const buildAlbum = (title: string, id: string, modificationTime = 2000, mediaType = 'image') => ({
        getTitle: async () => title,
        assets: [{ id, modificationTime, mediaType }],
      });
      jest
        .mocked(Album.getAll)
        .mockResolvedValueOnce([
          buildAlbum('Screenshots', 'first'),
          buildAlbum('Screenshots', 'old', 999),
          buildAlbum('Screenshots', 'recording', 2000, 'video'),
          buildAlbum('Camera', 'photo'),
          { getTitle: () => Promise.reject(new Error('Album has no name')) },
          buildAlbum('screenshot', 'second'),
        ] as never);

      const screenshots = await photoLibrary.listScreenshots(1000);

      expect(screenshots.map(({ assetId }) => assetId)).toEqual(['first', 'second']);
    });
  }
});
