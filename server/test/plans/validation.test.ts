import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/common/pagination/cursor';
import { setUpPlanFixture } from './support/plan-fixture';

const fixture = setUpPlanFixture();

const PLAN_ID = '7b0f6f0e-5a51-4c55-9d3b-0c1f0a6f2b11';

async function expectRejectedParameter(url: string, field: string): Promise<void> {
  const response = await fixture.testApp.api.get(url);

  expect(response.body).toMatchObject({
    statusCode: 400,
    code: 'VALIDATION_FAILED',
    message: expect.stringContaining(field),
    fieldErrors: [{ field }],
  });
}

describe('a bad parameter', () => {
  it.each([
    ['datePreset', 'datePreset=tomorrow'],
    ['datePreset', 'datePreset=today&datePreset=weekend'],
    ['datePreset', 'datePreset=today&startDate=2027-02-10'],
    ['startDate', 'startDate=2027-02-30'],
    ['startDate', 'startDate=10/02/2027'],
    ['endDate', 'endDate=9999-12-31'],
    ['endDate', 'startDate=2027-02-12&endDate=2027-02-11'],
    ['category', 'category=event&category=opera'],
    ['pricePreset', 'pricePreset=cheap'],
    ['maxPrice', 'maxPrice=-1'],
    ['maxPrice', 'maxPrice=1e400'],
    ['maxPrice', 'maxPrice='],
    ['openNow', 'openNow=yes'],
    ['area', 'area=russafa'],
    ['origin', 'origin=39.47'],
    ['origin', 'origin=91,0'],
    ['origin', 'origin=NaN,NaN'],
    ['bbox', 'bbox=-0.4,39.4,-0.3'],
    ['bbox', 'bbox=-0.3,39.4,-0.4,39.5'],
    ['bbox', 'bbox=-200,39.4,-0.3,39.5'],
    ['searchQuery', `searchQuery=${'a'.repeat(101)}`],
    ['searchQuery', 'searchQuery=a%00b'],
    ['creatorId', 'creatorId=42'],
    ['planId', 'planId=42'],
    ['limit', 'limit=0'],
    ['limit', 'limit=51'],
    ['limit', 'limit=1.5'],
    ['sort', 'sort=price'],
    ['cursor', 'cursor=abc'],
  ])('is named in the 400 (%s) for %s', async (field, queryString) => {
    await expectRejectedParameter(`/plans?${queryString}`, field);
  });

  it.each(['/plans/count', '/plans/pins', '/areas'])('is rejected by %s too', async (path) => {
    await expectRejectedParameter(`${path}?maxPrice=free`, 'maxPrice');
  });

  it.each([
    { tuple: [1e300, 0, 0, PLAN_ID] },
    { tuple: [0, -1, 0, PLAN_ID] },
    { tuple: [0, 0, 'now', PLAN_ID] },
    { tuple: [0, 0, 0, 'plan'] },
  ])('is rejected inside the cursor $tuple', async ({ tuple }) => {
    await expectRejectedParameter(`/plans?cursor=${encodeCursor(tuple)}`, 'cursor');
  });

  it('is rejected when it lists more than 50 plan ids', async () => {
    const parameters = Array.from({ length: 51 }, () => `planId=${randomUUID()}`);

    await expectRejectedParameter(`/plans?${parameters.join('&')}`, 'planId');
  });

  it.each(['', 'month=2027-13', 'month=2027-2', 'month=0000-01', 'month=2027-02-01'])(
    'is rejected by the calendar for %j',
    async (queryString) => {
      await expectRejectedParameter(`/plans/calendar?${queryString}`, 'month');
    },
  );

  it('is rejected as the id of a plan', async () => {
    await expectRejectedParameter('/plans/42', 'id');
  });
});
