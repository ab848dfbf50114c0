/**
 * `denied` can be requested again. `blocked` cannot: only the system settings change it.
 */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionSource {
  /** Reads the state without showing a prompt. */
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one, and returns the resulting state. */
  requestPermission(): Promise<PermissionState>;
}
