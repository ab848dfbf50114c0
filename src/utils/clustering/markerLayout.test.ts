import { createCityPositions, createPin, createPins } from '@test/factories/pin';
import * as fc from 'fast-check';

import { PLAN_CATEGORIES } from '@/constants/categories';
import { CITY_CENTER, MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import { LANGUAGES } from '@/i18n/language';
import type { PlanPinDto } from '@/store/api/api.generated';
import { isInBounds } from '@/utils/geo/bounds';
import { getVisibleBounds } from '@/utils/geo/camera';
import { offsetPosition } from '@/utils/geo/mercator';

import { type Frame, getMarkerFrame } from './collisions';
import { findExpansionCamera, layoutMarkers, type MarkerLayoutInput } from './markerLayout';
import { MAX_MARKER_FONT_SCALE } from './markerSize';
import { isCluster, listCategoryCounts } from './pinGroup';
import { buildPinIndex } from './pinIndex';

const PROPERTY_OPTIONS = { seed: 46001, numRuns: 150 };
const SMALL_PHONE = { width: 320, height: 510, topInset: 120, bottomInset: 78 };
const PHONE = { ...SMALL_PHONE, width: 390, height: 760 };
const TABLET = { ...SMALL_PHONE, width: 1024, height: 1300 };

function createInput(
  pins: PlanPinDto[],
  zoom: number,
  overrides: Partial<MarkerLayoutInput> = {},
): MarkerLayoutInput {
  return {
    index: buildPinIndex(pins),
    camera: { center: CITY_CENTER, zoom },
    viewport: PHONE,
    labelOptions: { language: 'en', fontScale: 1 },
    ...overrides,
  };
}

function getOverlapArea(a: Frame, b: Frame): number {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return Math.max(width, 0) * Math.max(height, 0);
}

const centsArbitrary = fc.oneof(fc.constant(0), fc.nat(4000), fc.nat(499_999));
// Offsets from the camera, in points. The constants make pins share a position.
const offsetArbitrary = fc.oneof(fc.integer({ min: -700, max: 700 }), fc.constantFrom(0, 90));

const sceneArbitrary = fc
  .record({
    zoom: fc.integer({ min: MIN_ZOOM * 100, max: MAX_ZOOM * 100 }).map((value) => value / 100),
    viewport: fc.constantFrom(SMALL_PHONE, PHONE, TABLET),
    labelOptions: fc.record({
      language: fc.constantFrom(...LANGUAGES),
      fontScale: fc.constantFrom(1, MAX_MARKER_FONT_SCALE),
    }),
    plans: fc.array(
      fc.record({
        offset: fc.record({ x: offsetArbitrary, y: offsetArbitrary }),
        category: fc.constantFrom(...PLAN_CATEGORIES),
        minCents: centsArbitrary,
        spanCents: fc.option(centsArbitrary, { freq: 2 }),
      }),
      { maxLength: 400, size: 'max' },
    ),
  })
  .map(({ zoom, plans, ...overrides }) => {
    const pins = plans.map(({ offset, category, minCents, spanCents }, index) => ({
      id: `plan-${index}`,
      ...offsetPosition(CITY_CENTER, offset, zoom),
      category,
      priceMin: minCents / 100,
      priceMax: spanCents === null ? null : (minCents + spanCents) / 100,
    }));
    return { pins, input: createInput(pins, zoom, overrides) };
  });

function assertProperty(check: (input: MarkerLayoutInput, pins: PlanPinDto[]) => void): void {
  fc.assert(
    fc.property(sceneArbitrary, ({ input, pins }) => check(input, pins)),
    PROPERTY_OPTIONS,
  );
}

describe('layoutMarkers', () => {
  it('gives each marker the category counts of its plans', () => {
    assertProperty((input) => {
      for (const group of layoutMarkers(input)) {
        const expectedCounts = PLAN_CATEGORIES.map((category) => ({
          category,
          count: group.pins.filter((pin) => pin.category === category).length,
        }));
        expect(listCategoryCounts(group)).toEqual(expectedCounts.filter(({ count }) => count > 0));
      }
    });
  });

  it('gives each marker the price span of its plans', () => {
    assertProperty((input) => {
      for (const { pins, priceMin, priceMax } of layoutMarkers(input)) {
        const prices = pins.flatMap((pin) => [pin.priceMin, pin.priceMax ?? pin.priceMin]);
        expect([priceMin, priceMax]).toEqual([Math.min(...prices), Math.max(...prices)]);
      }
    });
  });

  it('puts each plan in view in exactly one marker', () => {
    assertProperty((input, pins) => {
      const bounds = getVisibleBounds(input.camera, input.viewport);
      const listVisibleIds = (candidates: PlanPinDto[]): string[] =>
        candidates.flatMap((pin) => (isInBounds(pin, bounds) ? pin.id : [])).sort();

      const markedPins = layoutMarkers(input).flatMap((group) => group.pins);

      expect(listVisibleIds(markedPins)).toEqual(listVisibleIds(pins));
    });
  });

  it('returns no overlapping markers', () => {
    assertProperty((input) => {
      const frames = layoutMarkers(input).map((group) =>
        getMarkerFrame(group, input.camera.zoom, input.labelOptions),
      );

      const overlapping = frames.filter((a) =>
        frames.some((b) => a !== b && getOverlapArea(a, b) > 0),
      );

      expect(overlapping).toEqual([]);
    });
  });

  it('returns at most 60 markers', () => {
    assertProperty((input) => expect(layoutMarkers(input).length).toBeLessThanOrEqual(60));
  });

  it('keeps pins apart whose labels do not collide', () => {
    const positions = [-100, -50, 0, 50].map((y) => offsetPosition(CITY_CENTER, { x: 0, y }, 14));

    const groups = layoutMarkers(createInput(createPins(positions), 14));

    expect(groups).toHaveLength(4);
  });

  it('keeps at least 20 markers on a phone that shows a dense city center', () => {
    const groups = layoutMarkers(createInput(createPins(createCityPositions(5000)), 13));

    expect(groups.length).toBeGreaterThanOrEqual(20);
  });

  it('keeps the markers in the middle of a dense map unchanged during a pan', () => {
    const input = createInput(createPins(createCityPositions(5000)), 14);
    const middle = getVisibleBounds(input.camera, { width: 300, height: 400 });
    const camera = { center: offsetPosition(CITY_CENTER, { x: 40, y: -120 }, 14), zoom: 14 };
    const expectedGroups = layoutMarkers(input).filter((group) => isInBounds(group, middle));

    const groups = layoutMarkers({ ...input, camera }).filter((group) => isInBounds(group, middle));

    expect(groups).toEqual(expectedGroups);
  });
});

describe('findExpansionCamera', () => {
  it('returns a closer camera that shows the cluster’s plans in several markers', () => {
    assertProperty((input) => {
      const cluster = layoutMarkers(input).find(isCluster);
      const camera = cluster && findExpansionCamera(cluster, input);
      fc.pre(cluster !== undefined && camera != null);

      const parts = layoutMarkers({ ...input, camera }).filter((group) =>
        group.pins.some((pin) => cluster.pins.includes(pin)),
      );

      expect(camera.zoom).toBeGreaterThan(input.camera.zoom);
      expect(parts.length).toBeGreaterThan(1);
    });
  });

  it('zooms from the city to the street to split plans that are 30 m apart', () => {
    const neighbour = createPin({ id: 'neighbour', lat: CITY_CENTER.lat + 0.00027 });
    const input = createInput([createPin(), neighbour], 12);

    const camera = findExpansionCamera(layoutMarkers(input)[0], input);

    expect(camera?.zoom).toBeGreaterThanOrEqual(16);
  });

  it('returns null for plans at one position', () => {
    const input = createInput(createPins([CITY_CENTER, CITY_CENTER, CITY_CENTER]), 12);

    expect(findExpansionCamera(layoutMarkers(input)[0], input)).toBeNull();
  });
});
