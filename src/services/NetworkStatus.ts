export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  /** Can report the same state twice. Returns the function that unsubscribes. */
  subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
}
