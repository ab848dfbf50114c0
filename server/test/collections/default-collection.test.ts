import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createPublishedPlan } from '../factories/plan';
import { createUser } from '../factories/user';
import { runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { CollectionsClient } from './collections-client';

let testApp: TestApp;
let client: CollectionsClient;
let planId: string;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  client = new CollectionsClient(testApp, await createUser(testApp.app, { locale: 'en' }));
  planId = (await createPublishedPlan(testApp.app)).id;
});

async function saveAndGetCollectionId(): Promise<string> {
  const response = await client.savePlanToDefaultCollection(planId).expect(200);
  return response.body.collectionId as string;
}

describe('PUT /me/saved-plans/:planId', () => {
  it.each([
    ['en', 'Going'],
    ['es', 'Me apunto'],
    ['ca', "M'apunte"],
  ] as const)('creates the default collection of locale %s as %s', async (locale, name) => {
    client = new CollectionsClient(testApp, await createUser(testApp.app, { locale }));

    await client.savePlanToDefaultCollection(planId).expect(200);

    expect(await client.listCollections()).toMatchObject([{ name, isDefault: true, planCount: 1 }]);
  });

  it('creates one default collection from parallel requests', async () => {
    await runInParallel(20, saveAndGetCollectionId);

    expect(await client.listCollections()).toMatchObject([{ planCount: 1 }]);
  });

  it('makes an existing collection of that name the default', async () => {
    const id = await client.createCollection('going');

    await client.savePlanToDefaultCollection(planId);

    expect(await client.listCollections()).toMatchObject([{ id, name: 'going', isDefault: true }]);
  });

  it('keeps using the default collection after a rename', async () => {
    const defaultId = await saveAndGetCollectionId();
    await client.renameCollection(defaultId, 'My agenda');

    expect(await saveAndGetCollectionId()).toBe(defaultId);
  });

  it('creates the default collection again after its deletion', async () => {
    await client.deleteCollection(await saveAndGetCollectionId()).expect(204);

    await client.savePlanToDefaultCollection(planId);

    expect(await client.listCollections()).toMatchObject([{ name: 'Going', planCount: 1 }]);
  });

  it('creates no collection when the save fails', async () => {
    await client.savePlanToDefaultCollection(randomUUID()).expect(404);

    expect(await client.listCollections()).toEqual([]);
  });
});
