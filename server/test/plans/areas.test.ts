import { describe, expect, it } from 'vitest';
import { setUpPlanFixture } from './support/plan-fixture';

const fixture = setUpPlanFixture();

describe('GET /areas', () => {
  it('lists all 19 districts, those without plans included', async () => {
    const areas = await fixture.listAreas();

    expect(areas).toHaveLength(19);
    expect(areas[1]).toEqual({
      id: 'l-eixample',
      name: "L'Eixample",
      neighbourhoods: expect.arrayContaining(['Russafa']),
      planCount: 0,
      bounds: null,
    });
  });

  it('gives the count and the bounding box of the matching plans', async () => {
    await fixture.createPlan({ area: 'ciutat-vella', lat: 39.472, lon: -0.371, priceMin: 0 });
    await fixture.createPlan({ area: 'ciutat-vella', lat: 39.478, lon: -0.381, priceMin: 0 });
    await fixture.createPlan({ area: 'ciutat-vella', lat: 39.48, lon: -0.383, priceMin: 5 });

    const [area] = await fixture.listAreas({ pricePreset: 'free' });

    expect(area).toMatchObject({
      planCount: 2,
      bounds: { west: -0.381, south: 39.472, east: -0.371, north: 39.478 },
    });
  });

  it('counts the other areas while one is selected', async () => {
    await fixture.createPlan({ area: 'ciutat-vella' });

    const [area] = await fixture.listAreas({ area: 'benimaclet' });

    expect(area).toMatchObject({ id: 'ciutat-vella', planCount: 1 });
  });
});
