import { describe, expect, it } from 'vitest';
import { setUpPlanFixture } from './support/plan-fixture';

const fixture = setUpPlanFixture();

describe('GET /plans/pins', () => {
  it.each([
    { priceMin: 0, priceMax: null },
    { priceMin: 6.5, priceMax: 9999.99 },
  ])('gives the position, category and prices $priceMin to $priceMax', async (prices) => {
    const pin = { lat: 39.474512, lon: -0.3755, category: 'beach', ...prices } as const;

    const { id } = await fixture.createPlan(pin);

    expect(await fixture.listPins()).toEqual([{ id, ...pin }]);
  });

  it('gives an empty JSON list when nothing matches', async () => {
    const response = await fixture.testApp.api.get('/plans/pins');

    expect(response.headers['content-type']).toBe('application/json; charset=utf-8');
    expect(response.body).toEqual({ items: [] });
  });
});
