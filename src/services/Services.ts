import type { DatabaseConnection } from './DatabaseConnection';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NotificationService } from './NotificationService';
import type { SystemSettings } from './SystemSettings';

/** Every external system that the app uses. Each entry point supplies its own implementations. */
export interface Services {
  openDatabase(): Promise<DatabaseConnection>;
  keyValueStorage: KeyValueStorage;
  notifications: NotificationService;
  systemSettings: SystemSettings;
  createUuid(): string;
  /** Records an error that the app has handled. */
  logError(error: unknown): void;
}
