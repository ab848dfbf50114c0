import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { PlanDetailDto } from '../../src/plans/dto/plan-detail.dto';
import { PlanPublisher } from '../../src/plans/plan-publisher';
import { archivePlan } from '../factories/archived-plan';
import { createPublishedPlan } from '../factories/plan';
import { createUser } from '../factories/user';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { CollectionsClient } from './collections-client';

let testApp: TestApp;
let client: CollectionsClient;
let collectionId: string;
let plan: PlanDetailDto;
let firstOccurrenceId: string;
let secondOccurrenceId: string;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  client = new CollectionsClient(testApp, await createUser(testApp.app));
  collectionId = await client.createCollection('Weekend');
  plan = await createPublishedPlan(testApp.app, {
    occurrences: [{ startsAt: '2027-02-12T22:00:00Z' }, { startsAt: '2027-02-20T19:00:00Z' }],
  });
  [firstOccurrenceId, secondOccurrenceId] = plan.occurrences.map(({ id }) => id);
});

function saveOccurrence(occurrenceId: string | null): Test {
  return client.savePlan(collectionId, plan.id, { occurrenceId });
}

async function listSavedOccurrenceIds(): Promise<(string | null)[]> {
  const { items } = await client.listSavedPlans();
  return items.map(({ occurrenceId }) => occurrenceId);
}

async function cancelOccurrence(occurrenceId: string): Promise<void> {
  await testApp.app.get(PlanPublisher).cancelOccurrence(testApp.database, plan.id, occurrenceId);
}

describe('PUT /collections/:id/plans/:planId', () => {
  it('returns the saved plan with its reminder id', async () => {
    const body = { occurrenceId: firstOccurrenceId, reminderId: 'reminder-1' };

    const response = await client.savePlan(collectionId, plan.id, body).expect(200);

    const savedAt = testApp.clock.getCurrentTime().toISOString();
    expect(response.body).toEqual({ collectionId, planId: plan.id, savedAt, ...body });
  });

  it('saves "Any date" once after a double tap', async () => {
    await runInParallel(2, () => saveOccurrence(null).expect(200));

    expect(await listSavedOccurrenceIds()).toEqual([null]);
  });

  it('saves a date once after twenty parallel requests', async () => {
    await runInParallel(20, () => saveOccurrence(firstOccurrenceId).expect(200));

    expect(await listSavedOccurrenceIds()).toEqual([firstOccurrenceId]);
  });

  it('counts two saved dates of one plan as one plan', async () => {
    await saveOccurrence(firstOccurrenceId);
    await saveOccurrence(secondOccurrenceId);

    expect(await listSavedOccurrenceIds()).toHaveLength(2);
    expect(await client.listCollections()).toMatchObject([{ planCount: 1 }]);
  });

  it('counts two plans with one title as two', async () => {
    const sameTitlePlan = await createPublishedPlan(testApp.app, { title: plan.title });

    await client.savePlan(collectionId, plan.id);
    await client.savePlan(collectionId, sameTitlePlan.id);

    expect(await client.listCollections()).toMatchObject([{ planCount: 2 }]);
  });

  it.each([
    [undefined, 'reminder-1'],
    [null, null],
    ['reminder-2', 'reminder-2'],
  ])('repeated with reminderId %s stores %s', async (reminderId, expectedReminderId) => {
    await client.savePlan(collectionId, plan.id, { reminderId: 'reminder-1' });

    const response = await client.savePlan(collectionId, plan.id, { reminderId });

    expect(response.body.reminderId).toBe(expectedReminderId);
  });

  it("rejects another plan's occurrence", async () => {
    const otherPlan = await createPublishedPlan(testApp.app);

    const response = await saveOccurrence(otherPlan.occurrences[0].id).expect(400);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'occurrenceId', code: 'NOT_FOUND' }]);
  });

  it('returns 404 for an archived plan', async () => {
    await archivePlan(testApp.app, plan.id);

    const response = await saveOccurrence(null);

    expect(response.status).toBe(404);
  });

  it('stops at 2,000 saved plans across collections', async () => {
    const occurrences = Array.from({ length: 200 }, (_, index) => ({
      startsAt: new Date(Date.UTC(2027, 2, 1 + index)).toISOString(),
    }));
    const dailyPlan = await createPublishedPlan(testApp.app, { occurrences });
    await runInParallel(9, (index) => client.createCollection(`List ${index}`));
    await testApp.database.query(
      `INSERT INTO saved_plans (collection_id, plan_id, occurrence_id, saved_at)
       SELECT collections.id, plan_id, occurrences.id, created_at
       FROM collections, occurrences WHERE plan_id = $1`,
      [dailyPlan.id],
    );

    const response = await saveOccurrence(null).expect(400);

    expect(response.body).toMatchObject({
      code: 'SAVED_PLAN_LIMIT_REACHED',
      fieldErrors: [{ limit: 2000 }],
    });
  });
});

describe('DELETE /collections/:id/plans/:planId', () => {
  beforeEach(async () => {
    await saveOccurrence(null);
    await saveOccurrence(firstOccurrenceId);
  });

  it('removes only the given date', async () => {
    await client.removeSavedPlan(collectionId, plan.id, firstOccurrenceId).expect(204);

    expect(await listSavedOccurrenceIds()).toEqual([null]);
  });

  it('removes only "Any date" without occurrenceId', async () => {
    await client.removeSavedPlan(collectionId, plan.id).expect(204);

    expect(await listSavedOccurrenceIds()).toEqual([firstOccurrenceId]);
  });

  it('is idempotent', async () => {
    const responses = await runInParallel(3, () => client.removeSavedPlan(collectionId, plan.id));

    expect(countByStatus(responses)).toEqual({ 204: 3 });
  });

  it('removes an archived plan', async () => {
    await archivePlan(testApp.app, plan.id);

    await client.removeSavedPlan(collectionId, plan.id).expect(204);

    expect(await listSavedOccurrenceIds()).toEqual([firstOccurrenceId]);
  });
});

describe('GET /me/saved-plans', () => {
  beforeEach(async () => {
    await saveOccurrence(firstOccurrenceId);
  });

  it('returns a plan saved twice once, as its public detail', async () => {
    await client.savePlan(await client.createCollection('Sundays'), plan.id);

    const { items, plans } = await client.listSavedPlans();

    const detailResponse = await testApp.api.get(`/plans/${plan.id}`);
    expect(items).toHaveLength(2);
    expect(plans).toEqual([detailResponse.body]);
  });

  it('includes a past occurrence with its effective end and Madrid days', async () => {
    testApp.clock.setCurrentTime('2027-06-01T10:00:00Z');

    const { plans } = await client.listSavedPlans();

    expect(plans[0].occurrences[0]).toMatchObject({
      id: firstOccurrenceId,
      effectiveEndsAt: '2027-02-13T00:00:00.000Z',
      firstDay: '2027-02-12',
      lastDay: '2027-02-13',
    });
  });

  it('includes a saved cancelled occurrence in start order', async () => {
    await cancelOccurrence(firstOccurrenceId);

    const { plans } = await client.listSavedPlans();

    expect(plans[0].occurrences).toMatchObject([
      { id: firstOccurrenceId, isCancelled: true },
      { id: secondOccurrenceId, isCancelled: false },
    ]);
  });

  it('omits a cancelled occurrence that is not saved', async () => {
    await cancelOccurrence(secondOccurrenceId);

    const { plans } = await client.listSavedPlans();

    expect(plans[0].occurrences).toMatchObject([{ id: firstOccurrenceId }]);
  });

  it('keeps an archived plan, marked as unavailable', async () => {
    await archivePlan(testApp.app, plan.id);

    const { plans } = await client.listSavedPlans();

    expect(plans).toMatchObject([{ id: plan.id, title: plan.title, isAvailable: false }]);
  });
});
