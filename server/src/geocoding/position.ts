import { LIMITS } from '../common/limits';

export interface Position {
  lat: number;
  lon: number;
}

const METERS_PER_DEGREE = 111_195;

/** An equirectangular approximation, valid at the scale of a city. */
export function getDistanceMeters(from: Position, to: Position): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale);
}

export function isInsideCityBounds({ lat, lon }: Position): boolean {
  return (
    lat >= LIMITS.minLatitude &&
    lat <= LIMITS.maxLatitude &&
    lon >= LIMITS.minLongitude &&
    lon <= LIMITS.maxLongitude
  );
}
