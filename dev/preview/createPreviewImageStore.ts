import type { ImageStore } from '@/services/ImageStore';

function openCache(): Promise<Cache> {
  return caches.open('images');
}

/** Keeps the images in the browser's Cache Storage, so that they survive a reload. */
export function createPreviewImageStore(): ImageStore {
  const objectUrls = new Map<string, string>();

  return {
    async saveImage(sourceUri, ownerId) {
      const imageId = `${ownerId}.img`;
      await (await openCache()).put(`/${imageId}`, await fetch(sourceUri));
      return imageId;
    },
    async getImageUri(imageId) {
      const response = await caches.match(`/${imageId}`);
      if (!response) return null;
      const objectUrl = objectUrls.get(imageId) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(imageId, objectUrl);
      return objectUrl;
    },
    async listImageIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    deleteImage: async (imageId) => void (await (await openCache()).delete(`/${imageId}`)),
    deleteTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
  };
}
