import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/common/madrid-time';
import { type Catalog, catalogArbitrary, PROPERTY_SEED } from './reference/arbitraries';
import { publishCatalog } from './reference/publish-catalog';
import { listDays } from './reference/reference-dates';
import { toWallDay } from './reference/reference-hours';
import { getDistance, listReferenceCards } from './reference/reference-list';
import { setUpPlanFixture } from './support/plan-fixture';

const fixture = setUpPlanFixture();

function assertCatalogProperty(
  runCount: number,
  check: (catalog: Catalog) => Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(catalogArbitrary, async (catalog) => {
    await publishCatalog(fixture, catalog);
    await check(catalog);
  });
  // Shrinking would republish the catalog hundreds of times and exceed the timeout.
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: runCount, endOnFailure: true });
}

describe('generated plans and filters', { timeout: 120_000 }, () => {
  it('give pages that join into the list of the in-memory reference', async () => {
    await assertCatalogProperty(30, async ({ plans, queries, now }) => {
      for (const query of queries) {
        const expectedCards = listReferenceCards(plans, query, now);

        const listedPlans = await fixture.listPlans(query);

        expect(
          listedPlans.map(({ id, occurrence }) => [id, occurrence?.id]),
          JSON.stringify(query),
        ).toEqual(expectedCards.map(({ plan, occurrence }) => [plan.id, occurrence?.id]));
      }
    });
  });

  it('give the count, pins and area totals of the in-memory reference', async () => {
    await assertCatalogProperty(15, async ({ plans, queries, now }) => {
      for (const query of queries) {
        const expectedIds = listReferenceCards(plans, query, now).map(({ plan }) => plan.id);

        const pins = await fixture.listPins(query);
        const planCount = await fixture.countPlans(query);
        const areas = await fixture.listAreas(query);

        const selectedAreas = areas.filter((area) => !query.area || area.id === query.area);
        expect(pins.map((pin) => pin.id).sort(), JSON.stringify(query)).toEqual(expectedIds.sort());
        expect(planCount).toBe(expectedIds.length);
        expect(selectedAreas.reduce((sum, area) => sum + area.planCount, 0)).toBe(planCount);
      }
    });
  });

  it("give a day a dot exactly when the day's list has a dated plan", async () => {
    await assertCatalogProperty(12, async ({ now }) => {
      const today = toWallDay(now);
      for (const day of listDays(addDays(today, -7), addDays(today, 12))) {
        const dayPlans = await fixture.listPlans({ startDate: day, endDate: day });
        const datedPlans = dayPlans.filter((plan) => plan.occurrence);

        const calendar = await fixture.getCalendar(day.slice(0, 7));

        const dot = calendar.find((item) => item.day === day);
        expect(dot?.planCount, day).toBe(datedPlans.length || undefined);
        expect(new Set(dot?.categories)).toEqual(new Set(datedPlans.map((plan) => plan.category)));
      }
    });
  });

  it('give distances within 2 m of the haversine distance across the city', async () => {
    const positionArbitrary = fc.record({
      lat: fc.integer({ min: 39_250, max: 39_600 }).map((value) => value / 1000),
      lon: fc.integer({ min: -500, max: -250 }).map((value) => value / 1000),
    });

    for (const position of fc.sample(positionArbitrary, { seed: PROPERTY_SEED, numRuns: 30 })) {
      const { id } = await fixture.createPlan(position);
      const origin = `${(position.lat + 0.012).toFixed(3)},${(position.lon - 0.016).toFixed(3)}`;

      const [plan] = await fixture.listPlans({ origin, planId: [id] });

      expect(Math.abs(Number(plan.distanceMeters) - getDistance(origin, position))).toBeLessThan(2);
    }
  });
});
