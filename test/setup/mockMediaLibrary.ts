/** A mock of the root export of expo-media-library, without permission and without albums. */
export const AssetField = { MEDIA_TYPE: 'mediaType', MODIFICATION_TIME: 'modificationTime' };
export const MediaType = { IMAGE: 'image' };

export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const Album = { getAll: jest.fn(async () => []) };

type AssetMetadata = Record<string, string | number>;

/** Filters the `assets` property of the album that it receives. */
export class Query {
  private assets: AssetMetadata[] = [];

  album({ assets }: { assets: AssetMetadata[] }) {
    this.assets = assets;
    return this;
  }

  eq(field: string, value: string) {
    return this.album({ assets: this.assets.filter((asset) => asset[field] === value) });
  }

  gte(field: string, value: number) {
    return this.album({ assets: this.assets.filter((asset) => Number(asset[field]) >= value) });
  }

  async exeForMetadata() {
    return this.assets;
  }
}
