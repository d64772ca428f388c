import type { PermissionStatus } from './PermissionStatus';

export interface Screenshot {
  assetId: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

export interface PhotoLibrary {
  /** Limited access counts as `denied`, because it does not include new screenshots. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Can repeat screenshots from the second of `sinceTimestamp`. */
  listScreenshots(sinceTimestamp: number): Promise<Screenshot[]>;
  /** Returns a file URI. Rejects if the asset has been deleted. */
  getAssetUri(assetId: string): Promise<string>;
  /** Opens the system picker, which needs no permission. Returns no URI if the user cancels. */
  pickImages(): Promise<string[]>;
}
