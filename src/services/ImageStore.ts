/** The app's own copies of invitation images. They are excluded from cloud backups. */
export interface ImageStore {
  /** Copies an image and returns its id: `ownerId`, then a file extension. */
  saveImage(sourceUri: string, ownerId: string): Promise<string>;
  /** Returns null if this phone does not have the image. */
  getImageUri(imageId: string): Promise<string | null>;
  listImageIds(): Promise<string[]>;
  deleteImage(imageId: string): Promise<void>;
  /** Deletes the file at `uri` if a picker or a share made it for the app. It never deletes a user's original. */
  deleteTemporaryCopy(uri: string): Promise<void>;
}
