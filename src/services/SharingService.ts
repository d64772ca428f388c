export type IncomingShare = { text: string } | { imageUris: string[] };

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Reports each share from another app, including the one that launched this one. Returns the function that unsubscribes. */
  subscribeToIncomingShares(listener: (share: IncomingShare) => void): () => void;
}
