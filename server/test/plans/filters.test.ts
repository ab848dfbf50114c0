import { describe, expect, it } from 'vitest';
import type { PlanQuery } from './support/plan-client';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildDailyHours } from './support/schedules';

const fixture = setUpPlanFixture();

describe('price filters', () => {
  it.each<{ query: PlanQuery; expected: number[] }>([
    { query: { pricePreset: 'free' }, expected: [0] },
    { query: { pricePreset: 'under15' }, expected: [0, 0.01, 14.99] },
    { query: { maxPrice: 15 }, expected: [0, 0.01, 14.99, 15] },
    { query: { maxPrice: 0 }, expected: [0] },
    { query: { pricePreset: 'under15', maxPrice: 5 }, expected: [0, 0.01] },
  ])('keeps the minimum prices $expected for $query', async ({ query, expected }) => {
    for (const priceMin of [0, 0.01, 14.99, 15, 15.01]) {
      await fixture.createPlan({ priceMin, priceMax: 40 });
    }

    const plans = await fixture.listPlans(query);

    expect(plans.map((plan) => plan.priceMin).sort((left, right) => left - right)).toEqual(
      expected,
    );
  });
});

describe('attribute filters', () => {
  it('keeps the plans of any given category', async () => {
    for (const category of ['beach', 'kids', 'market'] as const) {
      await fixture.createPlan({ title: category, category });
    }

    const titles = await fixture.listTitles({ category: ['beach', 'market'] });

    expect(titles.sort()).toEqual(['beach', 'market']);
  });

  it("keeps one creator's plans", async () => {
    const { creator } = await fixture.createPlan({ title: 'Own' });
    await fixture.createPlan({ title: 'Other' });

    expect(await fixture.listTitles({ creatorId: creator?.id })).toEqual(['Own']);
  });

  it('keeps the plans with the given ids', async () => {
    const first = await fixture.createPlan({ title: 'First' });
    const second = await fixture.createPlan({ title: 'Second' });
    await fixture.createPlan({ title: 'Third' });

    const titles = await fixture.listTitles({ planId: [first.id, second.id] });

    expect(titles.sort()).toEqual(['First', 'Second']);
  });

  it('keeps the plans inside a bounding box, its edge included', async () => {
    await fixture.createPlan({ title: 'Edge', lat: 39.48, lon: -0.38 });
    await fixture.createPlan({ title: 'North', lat: 39.481, lon: -0.375 });
    await fixture.createPlan({ title: 'East', lat: 39.47, lon: -0.369 });

    expect(await fixture.listTitles({ bbox: '-0.38,39.46,-0.37,39.48' })).toEqual(['Edge']);
  });
});

describe('origin', () => {
  const origin = '39.47,-0.376';

  it('keeps the plans within 2 km, sorted by distance', async () => {
    await fixture.createPlan({ title: 'Outside', lat: 39.488, lon: -0.376 });
    await fixture.createPlan({ title: 'North', lat: 39.4879, lon: -0.376 });
    await fixture.createPlan({
      title: 'East',
      lat: 39.47,
      lon: -0.366,
      openingHours: buildDailyHours('20:00-23:00'),
    });

    expect(await fixture.listPlans({ origin })).toMatchObject([
      { title: 'East', distanceMeters: 858 },
      { title: 'North', distanceMeters: 1990 },
    ]);
  });

  it('pages through plans at one position without a gap or a repeat', async () => {
    const created = await Promise.all(Array.from({ length: 5 }, () => fixture.createPlan()));

    const listed = await fixture.listPlans({ origin, limit: 2 });

    expect(listed.map((plan) => plan.id)).toEqual(created.map((plan) => plan.id).sort());
  });

  it('finds nothing from another city', async () => {
    await fixture.createPlan();

    expect(await fixture.listPlans({ origin: '35.676,139.65' })).toEqual([]);
  });

  it.each(['/plans', '/plans/count', '/plans/pins', '/areas'])(
    'forbids storing the response of %s',
    async (path) => {
      const response = await fixture.testApp.api.get(path).query({ origin });

      expect(response.headers['cache-control']).toBe('no-store');
    },
  );
});
