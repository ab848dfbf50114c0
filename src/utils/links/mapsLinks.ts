import type { PlatformOSType } from 'react-native';

import type { Position } from '@/utils/geo/position';

/** Opens in any browser, so the recipient of a shared plan needs no app. */
export function buildPlaceUrl({ lat, lon }: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`;
}

/** Opens the route to position in the platform's maps app. */
export function buildDirectionsUrl({ lat, lon }: Position, platform: PlatformOSType): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`;
}
