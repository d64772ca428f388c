import type { ApiTransport } from './api/ApiTransport';
import type { AppConfig } from './AppConfig';
import type { CloudStorage } from './CloudStorage';
import type { DatabaseConnection } from './DatabaseConnection';
import type { ImageStore } from './ImageStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkStatus } from './NetworkStatus';
import type { NotificationService } from './NotificationService';
import type { PhotoLibrary } from './PhotoLibrary';
import type { PushService } from './PushService';
import type { SharingService } from './SharingService';
import type { SystemSettings } from './SystemSettings';
import type { TextRecognizer } from './TextRecognizer';

/** Every external system that the app uses. Each entry point supplies its own implementations. */
export interface Services {
  config: AppConfig;
  openDatabase(): Promise<DatabaseConnection>;
  keyValueStorage: KeyValueStorage;
  /** Encrypted by the system. */
  tokenStorage: KeyValueStorage;
  imageStore: ImageStore;
  notifications: NotificationService;
  photoLibrary: PhotoLibrary;
  textRecognizer: TextRecognizer;
  sharing: SharingService;
  systemSettings: SystemSettings;
  network: NetworkStatus;
  apiTransport: ApiTransport;
  cloudStorage: CloudStorage;
  push?: PushService;
  createUuid(): string;
  /** Records an error that the app has handled. */
  logError(error: unknown): void;
}
