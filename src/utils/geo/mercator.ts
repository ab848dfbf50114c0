import { type Position, toRadians } from './position';

/** Coordinates in points; y grows southwards. */
export interface Point {
  x: number;
  y: number;
}

/** The width of the world at zoom 0, in points, for both Mapbox and supercluster. */
const TILE_SIZE = 512;

/** Projects `position` onto the Web Mercator plane of the whole world at `zoom`. */
export function projectPosition({ lat, lon }: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (0.5 + lon / 360) * worldSize,
    y: (0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: (Math.asin(Math.tanh((0.5 - y / worldSize) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the position that is drawn `offset` away from `position` at `zoom`. */
export function offsetPosition(position: Position, offset: Point, zoom: number): Position {
  const { x, y } = projectPosition(position, zoom);
  return unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom);
}
