import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createPublishedPlan } from '../factories/plan';
import { createUser } from '../factories/user';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { CollectionsClient } from './collections-client';

let testApp: TestApp;
let client: CollectionsClient;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  client = new CollectionsClient(testApp, await createUser(testApp.app));
});

describe('GET /collections', () => {
  it('is empty for a new account', async () => {
    expect(await client.listCollections()).toEqual([]);
  });

  it('lists the newest collection first', async () => {
    await client.createCollection('Beach days');
    testApp.clock.advanceTime(1000);
    await client.createCollection('Weekend');

    expect(await client.listCollections()).toMatchObject([
      { name: 'Weekend' },
      { name: 'Beach days' },
    ]);
  });
});

describe('POST /collections', () => {
  it.each([
    ['  Date   nights ', 'Date nights'],
    ['Vale\u0300ncia', 'València'],
    ["50% off'; --", "50% off'; --"],
    ['🍊'.repeat(40), '🍊'.repeat(40)],
  ])('stores %j as %j', async (name, expectedName) => {
    const response = await client.postCollection(name).expect(201);

    expect(response.body).toMatchObject({ name: expectedName, planCount: 0, isDefault: false });
  });

  it.each([
    ['   ', { code: 'REQUIRED' }],
    ['x'.repeat(41), { code: 'TOO_LONG', limit: 40 }],
    ['a\0b', { code: 'INVALID_CHARACTERS' }],
  ])('rejects the name %j', async (name, expectedError) => {
    const response = await client.postCollection(name).expect(400);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'name', ...expectedError }]);
  });

  it.each(['València', 'VALÈNCIA', ' valència ', 'Vale\u0300ncia'])(
    'returns 409 for %j when València exists',
    async (name) => {
      await client.createCollection('València');

      const response = await client.postCollection(name).expect(409);

      expect(response.body).toMatchObject({
        code: 'COLLECTION_NAME_TAKEN',
        fieldErrors: [{ field: 'name', code: 'DUPLICATE' }],
      });
    },
  );

  it('creates one collection from twenty parallel requests with one name', async () => {
    const responses = await runInParallel(20, () => client.postCollection('Weekend'));

    expect(countByStatus(responses)).toEqual({ 201: 1, 409: 19 });
    expect(await client.listCollections()).toHaveLength(1);
  });

  it('stops at 100 collections, also in parallel', async () => {
    const responses = await runInParallel(105, (index) => client.postCollection(`List ${index}`));

    expect(countByStatus(responses)).toEqual({ 201: 100, 400: 5 });
    expect(responses.find(({ badRequest }) => badRequest)?.body).toMatchObject({
      code: 'COLLECTION_LIMIT_REACHED',
      fieldErrors: [{ limit: 100 }],
    });
  });
});

describe('PATCH /collections/:id', () => {
  it.each(['Sundays', 'WEEKEND'])('renames Weekend to %s', async (name) => {
    const collectionId = await client.createCollection('Weekend');

    await client.renameCollection(collectionId, name).expect(200);

    expect(await client.listCollections()).toMatchObject([{ id: collectionId, name }]);
  });

  it("returns 409 for another collection's name", async () => {
    await client.createCollection('Weekend');
    const collectionId = await client.createCollection('Sundays');

    const response = await client.renameCollection(collectionId, 'weekend');

    expect(response.status).toBe(409);
  });
});

describe('DELETE /collections/:id', () => {
  it("deletes its saved plans and keeps the other collections'", async () => {
    const plan = await createPublishedPlan(testApp.app);
    const deletedId = await client.createCollection('Weekend');
    const keptId = await client.createCollection('Sundays');
    await client.savePlan(deletedId, plan.id);
    await client.savePlan(keptId, plan.id);

    await client.deleteCollection(deletedId).expect(204);

    expect(await client.listCollections()).toMatchObject([{ id: keptId, planCount: 1 }]);
    expect(await client.listSavedPlans()).toMatchObject({ items: [{ collectionId: keptId }] });
  });
});

describe("another user's collection", () => {
  let otherClient: CollectionsClient;
  let collectionId: string;
  let planId: string;

  beforeEach(async () => {
    otherClient = new CollectionsClient(
      testApp,
      await createUser(testApp.app, { role: 'reviewer' }),
    );
    collectionId = await client.createCollection('Weekend');
    planId = (await createPublishedPlan(testApp.app)).id;
    await client.savePlan(collectionId, planId).expect(200);
  });

  it('is not listed', async () => {
    expect(await otherClient.listCollections()).toEqual([]);
    expect(await otherClient.listSavedPlans()).toEqual({ items: [], plans: [] });
  });

  it('does not reserve its name', async () => {
    const response = await otherClient.postCollection('Weekend');

    expect(response.status).toBe(201);
  });

  it.each<[string, () => Test]>([
    ['renamed', () => otherClient.renameCollection(collectionId, 'Mine')],
    ['deleted', () => otherClient.deleteCollection(collectionId)],
    ['added to', () => otherClient.savePlan(collectionId, planId)],
    ['removed from', () => otherClient.removeSavedPlan(collectionId, planId)],
  ])('cannot be %s', async (_action, sendRequest) => {
    await sendRequest().expect(404);

    expect(await client.listCollections()).toMatchObject([{ name: 'Weekend', planCount: 1 }]);
  });
});
