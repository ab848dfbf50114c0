import type { GeocodeResultDto } from './dto/geocode-result.dto';
import { findMinimum } from './find-minimum';
import { GeocodePrecision } from './geocode-precision';
import type { IndexedEntry } from './indexed-entry';
import { getMidpoint } from './position';
import { removeQualifiers } from './street-name';

export interface RankedResult {
  result: GeocodeResultDto;
  cost: number;
}

/** The two sides of a street drift apart, so a number on the same side is the better estimate. */
const OPPOSITE_SIDE_GAP = 8;
const MISSING_NUMBER_COST = 0.15;
const COST_PER_GAP_UNIT = 0.025;
const MAX_GAP_COST = 0.9;

/**
 * Positions `houseNumber` on an entry. The label keeps the requested number, since it becomes the
 * plan's address. The cost favors, among streets with similar names, the one that has the number.
 */
export function locateEntry(
  { entry, isPlace }: IndexedEntry,
  houseNumber: number | null,
): RankedResult {
  const name = removeQualifiers(entry.name);
  const label = isPlace || houseNumber === null ? name : `${name}, ${houseNumber}`;

  if (houseNumber === null || !entry.houseNumbers?.length) {
    const precision = isPlace ? GeocodePrecision.Place : GeocodePrecision.Street;
    const cost = houseNumber === null ? 0 : MISSING_NUMBER_COST + (isPlace ? MAX_GAP_COST : 0);
    return { result: { label, lat: entry.lat, lon: entry.lon, area: entry.area, precision }, cost };
  }

  const [nearestNumber, , , area] = findMinimum(entry.houseNumbers, ([indexedNumber]) =>
    getNumberGap(indexedNumber, houseNumber),
  );
  const gap = getNumberGap(nearestNumber, houseNumber);
  // A missing 12 is as near to 10 as to 14.
  const position = getMidpoint(
    entry.houseNumbers
      .filter(([indexedNumber]) => getNumberGap(indexedNumber, houseNumber) === gap)
      .map(([, lat, lon]) => ({ lat, lon })),
  );
  const precision = gap === 0 ? GeocodePrecision.Address : GeocodePrecision.NearestNumber;
  const cost =
    gap === 0 ? 0 : MISSING_NUMBER_COST + Math.min(gap * COST_PER_GAP_UNIT, MAX_GAP_COST);
  return { result: { label, ...position, area, precision }, cost };
}

function getNumberGap(first: number, second: number): number {
  const difference = Math.abs(first - second);
  return difference % 2 === 0 ? difference : difference + OPPOSITE_SIDE_GAP;
}
