import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { CreatorStatsDto } from '../../src/stats/dto/stats.dto';
import { CollectionsClient } from '../collections/collections-client';
import { archivePlan } from '../factories/archived-plan';
import { createPublishedPlan } from '../factories/plan';
import { createUser, type TestUser } from '../factories/user';
import { runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';

const ZERO_COUNTS = { views: 0, saves: 0, calendarAdds: 0 };

let testApp: TestApp;
let creator: TestUser;
let planId: string;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  creator = await createUser(testApp.app, { role: 'creator' });
  planId = await createOwnPlan('Sunset boat trip');
});

async function createOwnPlan(title: string): Promise<string> {
  return (await createPublishedPlan(testApp.app, { creatorId: creator.id, title })).id;
}

function recordEvent(event: string): Test {
  return testApp.api.post(`/plans/${planId}/stats`).send({ event });
}

async function getStats(user: TestUser = creator): Promise<CreatorStatsDto> {
  const response = await testApp.api.get('/me/stats').set(user.headers).expect(200);
  return response.body as CreatorStatsDto;
}

async function getSaveCount(): Promise<number> {
  return (await getStats()).totals.saves;
}

describe('POST /plans/:id/stats', () => {
  it('counts every parallel event', async () => {
    await Promise.all([
      runInParallel(30, () => recordEvent('view').expect(204)),
      runInParallel(10, () => recordEvent('calendarAdd').expect(204)),
    ]);

    expect(await getStats()).toMatchObject({ totals: { views: 30, saves: 0, calendarAdds: 10 } });
  });

  it('rejects a save event', async () => {
    const response = await recordEvent('save').expect(400);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'event' }]);
  });

  it('returns 404 for an archived plan', async () => {
    await archivePlan(testApp.app, planId);

    const response = await recordEvent('view');

    expect(response.status).toBe(404);
  });
});

describe('GET /me/stats', () => {
  it('zero-fills 30 Madrid days across a clock change', async () => {
    testApp.clock.setCurrentTime('2027-04-09T22:30:00Z');

    const { days } = await getStats();

    expect(days).toHaveLength(30);
    expect(days.at(0)).toEqual({ day: '2027-03-12', ...ZERO_COUNTS });
    expect(days.at(-1)).toEqual({ day: '2027-04-10', ...ZERO_COUNTS });
  });

  it('starts a new day at midnight in Madrid', async () => {
    testApp.clock.setCurrentTime('2027-02-09T22:59:59Z');
    await recordEvent('view');
    testApp.clock.advanceTime(1000);
    await recordEvent('calendarAdd');

    const { days } = await getStats();

    expect(days.slice(-2)).toEqual([
      { ...ZERO_COUNTS, day: '2027-02-09', views: 1 },
      { ...ZERO_COUNTS, day: '2027-02-10', calendarAdds: 1 },
    ]);
  });

  it.each([
    ['2027-03-10T12:00:00Z', 1],
    ['2027-03-11T12:00:00Z', 0],
  ])('at %s counts a view of 9 February %i times', async (now, views) => {
    await recordEvent('view');
    testApp.clock.setCurrentTime(now);

    expect(await getStats()).toMatchObject({ totals: { views }, plans: [{ views }] });
  });

  it('lists each plan, most viewed first', async () => {
    await createOwnPlan('Bike ride');
    await recordEvent('view');

    const { plans } = await getStats();

    expect(plans).toMatchObject([
      { title: 'Sunset boat trip', views: 1 },
      { title: 'Bike ride', ...ZERO_COUNTS },
    ]);
  });

  it('lists an archived plan only if it has activity', async () => {
    await recordEvent('view');
    await archivePlan(testApp.app, planId);
    await archivePlan(testApp.app, await createOwnPlan('Bike ride'));

    const { plans } = await getStats();

    expect(plans).toMatchObject([{ planId, isAvailable: false }]);
  });

  it("shows another creator nothing of this creator's", async () => {
    await recordEvent('view');

    const stats = await getStats(await createUser(testApp.app, { role: 'creator' }));

    expect(stats).toMatchObject({ totals: ZERO_COUNTS, plans: [] });
  });
});

describe('save counter', () => {
  let member: TestUser;
  let client: CollectionsClient;
  let collectionIds: string[];

  beforeEach(async () => {
    member = await createUser(testApp.app);
    client = new CollectionsClient(testApp, member);
    collectionIds = await runInParallel(3, (index) => client.createCollection(`List ${index}`));
    await Promise.all(collectionIds.map((id) => client.savePlan(id, planId).expect(200)));
  });

  it('counts parallel saves into three collections once', async () => {
    expect(await getSaveCount()).toBe(1);
  });

  it('counts each user', async () => {
    const users = await runInParallel(15, () => createUser(testApp.app));

    await Promise.all(
      users.map((user) => new CollectionsClient(testApp, user).savePlanToDefaultCollection(planId)),
    );

    expect(await getSaveCount()).toBe(16);
  });

  it("ignores the creator's own save", async () => {
    await new CollectionsClient(testApp, creator).savePlanToDefaultCollection(planId).expect(200);

    expect(await getSaveCount()).toBe(1);
  });

  it('keeps the save while any collection holds the plan', async () => {
    await client.removeSavedPlan(collectionIds[0], planId);
    await client.deleteCollection(collectionIds[1]);

    expect(await getSaveCount()).toBe(1);
  });

  it('retracts the save with the last collection', async () => {
    await Promise.all(collectionIds.map((id) => client.deleteCollection(id).expect(204)));

    expect(await getSaveCount()).toBe(0);
  });

  it("retracts the save with the user's account", async () => {
    await testApp.api.delete('/me').set(member.headers).expect(204);

    expect(await getSaveCount()).toBe(0);
  });

  it('counts once after a removal and Undo on a later day', async () => {
    testApp.clock.setCurrentTime('2027-02-12T12:00:00Z');
    await Promise.all(collectionIds.map((id) => client.removeSavedPlan(id, planId).expect(204)));

    await client.savePlan(collectionIds[0], planId).expect(200);

    expect(await getSaveCount()).toBe(1);
  });
});
