export type Unsubscribe = () => void;

/** `undetermined` can still be requested in the app; `denied` only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
