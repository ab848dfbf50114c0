import * as Location from 'expo-location';

import type { LocationProvider } from '@/services/locationProvider';

import { toPermissionState } from './expoPermission';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 120_000;

/** `getCurrentPositionAsync` has no timeout option, and rejects when the provider is unavailable. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

export const expoLocationProvider: LocationProvider = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) return null;
    const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
    const fix = recentFix ?? (await requestFix());
    return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
  },
};
