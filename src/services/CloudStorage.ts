export interface SnapshotFile {
  name: string;
  /** A zip file in base64. */
  content: string;
}

export class CloudQuotaError extends Error {}

/** The user's own cloud. It holds one snapshot for each installation. */
export interface CloudStorage {
  /** `live` reaches the user's other phones; `deviceBackup` returns only on a reinstall or a new phone. */
  kind: 'live' | 'deviceBackup';
  /** False while the user has turned the cloud off for the app. */
  isAvailable(): Promise<boolean>;
  listSnapshots(): Promise<SnapshotFile[]>;
  /** Replaces the file as a whole or not at all. Rejects with `CloudQuotaError` if it does not fit. */
  writeSnapshot(file: SnapshotFile): Promise<void>;
  deleteSnapshot(name: string): Promise<void>;
  /** Reports outside changes, and a write that the cloud refused later. Returns the function that unsubscribes. */
  subscribeToChanges?(listener: (change: 'changed' | 'quotaExceeded') => void): () => void;
}
