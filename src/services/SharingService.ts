import type { SnapshotFile } from './CloudStorage';

export type IncomingShare = { text: string } | { imageUris: string[] };

/** `content` is in base64. */
export type PickedFile = { content: string } | 'tooLarge' | 'cancelled';

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareZipFile(file: SnapshotFile): Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteSharedFiles(): Promise<void>;
  /** Opens the document picker. A file past `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
  /** Reports each share from another app, including the one at launch. Returns the function that unsubscribes. */
  subscribeToIncomingShares(listener: (share: IncomingShare) => void): () => void;
}
