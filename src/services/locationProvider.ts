import type { PermissionSource } from './permission';

export interface LocationProvider extends PermissionSource {
  /** Resolves to null when location services are off or no fix arrives before the timeout. */
  getPosition(): Promise<{ lat: number; lon: number } | null>;
}
