import Supercluster from 'supercluster';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { PlanPinDto } from '@/store/api/api.generated';
import { type Bounds, toBoundingBox } from '@/utils/geo/bounds';

import { createPinGroup, mergePinGroups, type PinGroup } from './pinGroup';

// The index only reduces the number of rectangles to compare. Within the fine radius, in points,
// markers always collide. The coarse one also joins a few that would fit, but is faster.
const FINE_RADIUS = 20;
const COARSE_RADIUS = 38;
const MAX_FINE_PIN_COUNT = 600;

interface GroupProperties {
  group: PinGroup;
}

export type PinIndex = Supercluster<GroupProperties, GroupProperties>;

export function buildPinIndex(pins: readonly PlanPinDto[]): PinIndex {
  const index: PinIndex = new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: pins.length <= MAX_FINE_PIN_COUNT ? FINE_RADIUS : COARSE_RADIUS,
    reduce: (accumulated, { group }) => {
      accumulated.group = mergePinGroups(accumulated.group, group);
    },
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      properties: { group: createPinGroup(pin) },
    })),
  );
}

/**
 * Returns the groups in `bounds`, largest first. Their order does not depend on `bounds`, so
 * they merge in the same way after a pan.
 */
export function findPinGroups(index: PinIndex, bounds: Bounds, zoom: number): PinGroup[] {
  return index
    .getClusters(toBoundingBox(bounds), zoom)
    .map(({ properties }) => properties.group)
    .sort((a, b) => b.pins.length - a.pins.length || (a.pins[0].id < b.pins[0].id ? -1 : 1));
}
