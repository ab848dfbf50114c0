import type { AreaId } from '../../areas/areas';
import { findMinimum } from '../find-minimum';
import { getDistanceMeters, type Position } from '../position';

export interface District {
  area: AreaId;
  rings: Position[][];
}

/** Returns the area that contains `position` or, past the city's border, the nearest one. */
export function findArea(districts: District[], position: Position): AreaId {
  const district =
    districts.find(({ rings }) => containsPosition(rings, position)) ??
    findMinimum(districts, ({ rings }) =>
      Math.min(...rings.flat().map((vertex) => getDistanceMeters(vertex, position))),
    );
  return district.area;
}

/** Applies the even-odd rule to a ray cast eastward from the position. */
function containsPosition(rings: Position[][], { lat, lon }: Position): boolean {
  let crossingCount = 0;
  for (const ring of rings) {
    let start = ring.at(-1);
    for (const end of ring) {
      if (start && start.lat > lat !== end.lat > lat) {
        const edgeFraction = (lat - start.lat) / (end.lat - start.lat);
        if (lon < start.lon + edgeFraction * (end.lon - start.lon)) crossingCount += 1;
      }
      start = end;
    }
  }
  return crossingCount % 2 === 1;
}
