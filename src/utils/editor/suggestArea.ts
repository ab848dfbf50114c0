import { AREAS } from '@/constants/contract.generated';
import type { AreaId } from '@/store/api/api.generated';
import { getDistanceMeters, type Position } from '@/utils/geo/position';

import type { PlanForm } from './planForm';

function findNearestArea(position: Position): AreaId {
  const distances = AREAS.map(({ center }) => getDistanceMeters(center, position));
  return AREAS[distances.indexOf(Math.min(...distances))].id;
}

/**
 * Returns the area for a pin that the user moved to `newPosition`. The app has no boundaries, so it
 * takes the nearest center, and keeps an `area` that the geocoder or the user chose against it.
 */
export function suggestArea(
  { area, position }: Pick<PlanForm, 'area' | 'position'>,
  newPosition: Position,
): AreaId {
  const isEstimated = position !== null && area === findNearestArea(position);
  return area === null || isEstimated ? findNearestArea(newPosition) : area;
}
