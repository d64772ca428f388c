import type { PermissionStatus } from './PermissionStatus';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends NotificationContent {
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
}

export interface NotificationService {
  /** Creates or renames the Android channel. Android shows no permission prompt until a channel exists. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Shows a notification immediately. */
  presentNotification(content: NotificationContent): Promise<void>;
  /** Removes the delivered notifications from the system's list. */
  dismissAllNotifications(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
