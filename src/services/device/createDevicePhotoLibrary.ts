import { launchImageLibraryAsync } from 'expo-image-picker';
import {
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  type PermissionResponse,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
// Only the legacy API can filter by media subtype, and it throws when imported from the package's root.
import { getAssetsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../PermissionStatus';
import type { PhotoLibrary, Screenshot } from '../PhotoLibrary';
import { toPermissionStatus } from './toPermissionStatus';

const PAGE_SIZE = 100;
const MAX_PICKED_IMAGE_COUNT = 20;
const SCREENSHOT_ALBUM_TITLE = /^screenshots?$/i;

function toPhotoPermissionStatus(response: PermissionResponse): PermissionStatus {
  return response.accessPrivileges === 'limited' ? 'denied' : toPermissionStatus(response);
}

async function listIosScreenshots(sinceTimestamp: number): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  let cursor: string | undefined;
  do {
    const page = await getAssetsAsync({
      mediaType: 'photo',
      mediaSubtypes: ['screenshot'],
      createdAfter: sinceTimestamp,
      sortBy: [['creationTime', true]],
      first: PAGE_SIZE,
      after: cursor,
    });
    // `Asset` takes the ph:// URI; the legacy id lacks that prefix.
    screenshots.push(
      ...page.assets.map(({ uri, creationTime }) => ({ assetId: uri, createdAt: creationTime })),
    );
    cursor = page.hasNextPage ? page.endCursor : undefined;
  } while (cursor !== undefined);
  return screenshots;
}

/** Android has no screenshot subtype, can have several screenshot albums, and can omit the creation time. */
async function listAndroidScreenshots(sinceTimestamp: number): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const album of await Album.getAll()) {
    // getTitle rejects for an album without a name, such as the root of the storage.
    const title = await album.getTitle().catch(() => '');
    if (!SCREENSHOT_ALBUM_TITLE.test(title)) continue;
    const assets = await new Query()
      .album(album)
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .gte(AssetField.MODIFICATION_TIME, sinceTimestamp)
      .exeForMetadata();
    screenshots.push(
      ...assets.map(({ id, modificationTime }) => ({
        assetId: id,
        createdAt: modificationTime ?? sinceTimestamp,
      })),
    );
  }
  return screenshots;
}

async function pickImages(): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: MAX_PICKED_IMAGE_COUNT,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    getPermission: async () => toPhotoPermissionStatus(await getPermissionsAsync(false, ['photo'])),
    requestPermission: async () => toPhotoPermissionStatus(await requestPermissionsAsync(false, ['photo'])),
    listScreenshots: Platform.OS === 'ios' ? listIosScreenshots : listAndroidScreenshots,
    getAssetUri: async (assetId) => new Asset(assetId).getUri(),
    pickImages,
  };
}
