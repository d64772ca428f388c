/** `undetermined` means that the system prompt can be shown; after `denied` only the system settings help. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
