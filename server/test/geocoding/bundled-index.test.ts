import { beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_PLANS } from '../../dev/sample-data/sample-plans';
import { AREA_IDS } from '../../src/areas/areas';
import { Geocoder } from '../../src/geocoding/geocoder';
import { getDistanceMeters, isInsideCityBounds } from '../../src/geocoding/position';
import {
  BUNDLED_STREET_INDEX_PATH,
  readStreetIndex,
  type StreetIndexEntry,
} from '../../src/geocoding/street-index';

let geocoder: Geocoder;
let entries: StreetIndexEntry[];

beforeAll(async () => {
  const index = await readStreetIndex(BUNDLED_STREET_INDEX_PATH);
  geocoder = new Geocoder(index);
  entries = [...index.streets, ...index.places];
});

describe('bundled street index', () => {
  it.each(SAMPLE_PLANS)('locates the sample address $address', ({ address, position }) => {
    const [result] = geocoder.geocodeAddress(address);

    expect(result.area).toBe(position.area);
    expect(getDistanceMeters(result, position)).toBeLessThan(100);
  });

  it('corrects a typo in a street that lacks the house number', () => {
    expect(geocoder.geocodeAddress('Calle Sueac 75')[0].label).toBe('Carrer de Sueca, 75');
  });

  it('has only positions and areas that a plan may have', () => {
    const invalidEntries = entries.filter(
      (entry) => !isInsideCityBounds(entry) || !AREA_IDS.includes(entry.area),
    );

    expect(invalidEntries).toEqual([]);
  });

  it('ranks each entry first for each of its names', () => {
    const misrankedNames = entries.flatMap(({ name, aliases = [] }) =>
      [name, ...aliases].filter((query) => geocoder.geocodeAddress(query).at(0)?.label !== name),
    );

    expect(misrankedNames).toEqual([]);
  });
});
