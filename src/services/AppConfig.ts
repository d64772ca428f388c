/** Values that are fixed when the app is built. */
export interface AppConfig {
  version: string;
  /** The link in "Share the app". */
  storeUrl?: string;
  /** Where to ask for a tribe that is not listed. */
  contactEmail?: string;
}
