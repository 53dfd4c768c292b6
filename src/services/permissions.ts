export type PermissionName =
  | 'bluetooth'
  | 'camera'
  | 'microphone'
  | 'motion'
  | 'notifications'
  | 'speech';

/** `undetermined` can still be requested; `denied` can be changed only in the system settings. */
export type PermissionStatus =
  | 'granted'
  | 'undetermined'
  | 'denied'
  | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
