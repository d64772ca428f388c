import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoLibrary, Screenshot } from '@/services/PhotoLibrary';

import { createFakePermission, type FakePermissionState } from './createFakePermission';

interface FakePhotoLibraryState extends FakePermissionState {
  screenshots: Screenshot[];
  /** The user's choice in the next picker. */
  pickedUris: string[];
}

export interface FakePhotoLibrary extends PhotoLibrary {
  store: StoreApi<FakePhotoLibraryState>;
  /** The URI is also the asset id. */
  addScreenshot(uri: string, createdAt?: number): void;
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const store = createStore<FakePhotoLibraryState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    screenshots: [],
    pickedUris: [],
  }));

  return {
    store,
    ...createFakePermission(store),
    addScreenshot: (assetId, createdAt = Date.now()) =>
      store.setState(({ screenshots }) => ({ screenshots: [...screenshots, { assetId, createdAt }] })),
    listScreenshots: async (sinceTimestamp) =>
      store.getState().screenshots.filter(({ createdAt }) => createdAt >= sinceTimestamp),
    getAssetUri: async (assetId) => assetId,
    pickImages: async () => store.getState().pickedUris,
  };
}
