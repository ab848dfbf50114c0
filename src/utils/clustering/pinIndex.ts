import Supercluster from 'supercluster';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { PlanPinDto } from '@/store/api/api.generated';
import { type Bounds, toBoundingBox } from '@/utils/geo/bounds';

import { createPinGroup, mergePinGroups, type PinGroup } from './pinGroup';

/**
 * In points. It is smaller than any marker: the index only reduces the number of groups whose
 * rectangles have to be compared.
 */
const CLUSTER_RADIUS = 36;

interface GroupProperties {
  group: PinGroup;
}

export type PinIndex = Supercluster<GroupProperties, GroupProperties>;

export function buildPinIndex(pins: readonly PlanPinDto[]): PinIndex {
  const index: PinIndex = new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS,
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
