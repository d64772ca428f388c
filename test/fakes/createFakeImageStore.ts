import type { ImageStore } from '@/services/ImageStore';

export interface FakeImageStore extends ImageStore {
  /** The source URI of each image id. A stored image keeps that URI, so the fake recogniser knows it. */
  images: Map<string, string>;
}

export function createFakeImageStore(): FakeImageStore {
  const images = new Map<string, string>();

  return {
    images,
    async saveImage(sourceUri, ownerId) {
      images.set(`${ownerId}.png`, sourceUri);
      return `${ownerId}.png`;
    },
    getImageUri: async (imageId) => images.get(imageId) ?? null,
    listImageIds: async () => [...images.keys()],
    deleteImage: async (imageId) => void images.delete(imageId),
    deleteTemporaryCopy: async () => {},
  };
}
