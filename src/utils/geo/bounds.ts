import type { Position } from './position';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns the smallest bounds that contain `positions`, which must not be empty. */
export function getBounds(positions: readonly Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInBounds({ lat, lon }: Position, bounds: Bounds): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

/** Returns the edges in GeoJSON order, which supercluster and the API's `bbox` both take. */
export function toBoundingBox(bounds: Bounds): [number, number, number, number] {
  return [bounds.west, bounds.south, bounds.east, bounds.north];
}
