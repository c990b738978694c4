/** `denied` can be requested again; `blocked` changes only in the system's settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';
