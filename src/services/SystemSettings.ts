export interface SystemSettings {
  /** Opens the app's page in the system settings, where its permissions are. */
  openAppSettings(): Promise<void>;
}
