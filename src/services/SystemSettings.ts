import type { Appearance } from '@/lib/settings/Preferences';

export interface SystemSettings {
  /** The phone's region as an ISO 3166 code. */
  regionCode: string | null;
  /** Opens the app's page in the system settings, where its permissions are. */
  openAppSettings(): Promise<void>;
  /** Null where the system has no such setting. Its state cannot be read. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Applies the appearance to what the system draws for the app, such as pickers and the navigation bar. */
  setAppearance(appearance: Appearance): void;
}
