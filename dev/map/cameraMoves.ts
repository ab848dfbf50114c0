import { CITY_BOUNDS } from '@/constants/map';
import { type Camera, clampZoom, type Size } from '@/utils/geo/camera';
import { offsetPosition, type Point } from '@/utils/geo/mercator';
import { clampValue } from '@/utils/numbers/clampValue';

/** Moves the center by `offset` points, without leaving the city. */
export function panCamera({ center, zoom }: Camera, offset: Point): Camera {
  const { lat, lon } = offsetPosition(center, offset, zoom);
  return {
    center: {
      lat: clampValue(lat, CITY_BOUNDS.south, CITY_BOUNDS.north),
      lon: clampValue(lon, CITY_BOUNDS.west, CITY_BOUNDS.east),
    },
    zoom,
  };
}

/** Zooms by `zoomDelta` levels, keeping the position under the screen point `focus` fixed. */
export function zoomCamera(camera: Camera, size: Size, zoomDelta: number, focus: Point): Camera {
  const x = focus.x - size.width / 2;
  const y = focus.y - size.height / 2;
  const focusedPosition = offsetPosition(camera.center, { x, y }, camera.zoom);
  return panCamera(
    { center: focusedPosition, zoom: clampZoom(camera.zoom + zoomDelta) },
    { x: -x, y: -y },
  );
}

export function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  const interpolateValue = (start: number, end: number): number => start + (end - start) * progress;
  return {
    center: {
      lat: interpolateValue(from.center.lat, to.center.lat),
      lon: interpolateValue(from.center.lon, to.center.lon),
    },
    // Interpolating the visible span, not the zoom, moves every position along a straight line.
    zoom: -Math.log2(interpolateValue(2 ** -from.zoom, 2 ** -to.zoom)),
  };
}
