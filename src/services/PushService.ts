/** Remote notifications. The first release has no provider, so production supplies none. */
export interface PushService {
  register(): Promise<void>;
  /** A message means that the status of a submission has changed. Returns the function that unsubscribes. */
  onMessage(listener: () => void): () => void;
}
