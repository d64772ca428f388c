/** The localStorage keys that configure the preview's fakes. The browser tests set them before the page loads. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: 'preview.apiUrl',
  cloudAccount: 'preview.cloudAccount',
  notificationPermission: 'preview.notificationPermission',
  photoPermission: 'preview.photoPermission',
  /** Any value makes opening the database fail. */
  databaseError: 'preview.databaseError',
};
