export type PermissionName = 'bluetooth' | 'location' | 'notifications';

/**
 * `requestable`: `request` may show the system prompt.
 * `denied`: the runner refused; for location, also when only an approximate position is allowed.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  /** Android cannot report `denied` here: only `request` reveals it. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<Exclude<PermissionStatus, 'requestable'>>;
  openSystemSettings(): Promise<void>;
}
