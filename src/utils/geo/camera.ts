import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import { clampValue } from '@/utils/numbers/clampValue';

import type { Bounds } from './bounds';
import { offsetPosition, type Point, projectPosition, unprojectPoint } from './mercator';
import type { Position } from './position';

/** The map never rotates or tilts, so a center and a zoom describe it fully. */
export interface Camera {
  center: Position;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A map's size, and the heights at its top and bottom that controls cover. */
export interface Viewport extends Size {
  topInset: number;
  bottomInset: number;
}

/** The space kept around fitted bounds, so that the markers on their edges stay whole. */
const FIT_PADDING = { x: 72, y: 50 };

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns where `position` is drawn, measured from the map's top left corner. */
export function toScreenPoint(position: Position, camera: Camera, size: Size): Point {
  const point = projectPosition(position, camera.zoom);
  const center = projectPosition(camera.center, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

/** Returns the bounds that `camera` shows, extended by `margin` points on every side. */
export function getVisibleBounds({ center, zoom }: Camera, size: Size, margin = 0): Bounds {
  const x = size.width / 2 + margin;
  const y = size.height / 2 + margin;
  const northWest = offsetPosition(center, { x: -x, y: -y }, zoom);
  const southEast = offsetPosition(center, { x, y }, zoom);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** Returns the camera at `zoom` that centers `bounds` between the insets of `viewport`. */
export function centerCamera(bounds: Bounds, viewport: Viewport, zoom: number): Camera {
  const northWest = projectPosition({ lat: bounds.north, lon: bounds.west }, zoom);
  const southEast = projectPosition({ lat: bounds.south, lon: bounds.east }, zoom);
  const x = (northWest.x + southEast.x) / 2;
  const y = (northWest.y + southEast.y + viewport.bottomInset - viewport.topInset) / 2;
  return { center: unprojectPoint({ x, y }, zoom), zoom };
}

/** Returns the closest camera, up to `maxZoom`, that shows `bounds` between the insets. */
export function fitCamera(bounds: Bounds, viewport: Viewport, maxZoom: number): Camera {
  const northWest = projectPosition({ lat: bounds.north, lon: bounds.west }, 0);
  const southEast = projectPosition({ lat: bounds.south, lon: bounds.east }, 0);
  const uncoveredHeight = viewport.height - viewport.topInset - viewport.bottomInset;
  const scale = Math.min(
    Math.max(viewport.width - 2 * FIT_PADDING.x, 1) / (southEast.x - northWest.x),
    Math.max(uncoveredHeight - 2 * FIT_PADDING.y, 1) / (southEast.y - northWest.y),
  );
  return centerCamera(bounds, viewport, clampZoom(Math.min(Math.log2(scale), maxZoom)));
}

/** Returns the shortest pan that shows a whole pin of `pinSize` between the insets. */
export function revealPin(
  camera: Camera,
  viewport: Viewport,
  position: Position,
  pinSize: Size,
): Camera {
  const { width, height, topInset, bottomInset } = viewport;
  const point = toScreenPoint(position, camera, viewport);
  const x = point.x - clampValue(point.x, pinSize.width / 2, width - pinSize.width / 2);
  const y = point.y - clampValue(point.y, topInset + pinSize.height, height - bottomInset);
  if (x === 0 && y === 0) return camera;
  return { center: offsetPosition(camera.center, { x, y }, camera.zoom), zoom: camera.zoom };
}
