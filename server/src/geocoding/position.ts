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

/** Returns the center of the bounding box of one or more positions. */
export function getMidpoint(positions: Position[]): Position {
  const getMidrange = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: getMidrange(positions.map(({ lat }) => lat)),
    lon: getMidrange(positions.map(({ lon }) => lon)),
  };
}

/** Rounds to the six decimal places (about 0.1 m) that a live plan's position has. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(6));
}

export function isInsideCityBounds({ lat, lon }: Position): boolean {
  return (
    lat >= LIMITS.minLatitude &&
    lat <= LIMITS.maxLatitude &&
    lon >= LIMITS.minLongitude &&
    lon <= LIMITS.maxLongitude
  );
}
