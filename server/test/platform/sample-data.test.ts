import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getSamplePlan, SAMPLE_PLANS } from '../../dev/sample-data/sample-plans';
import { TEST_LOGINS } from '../../dev/sample-data/test-logins';
import { createSampleId } from '../../dev/seed/deterministic-values';
import { buildSampleContent } from '../../dev/seed/sample-content';
import { COVERS_DIRECTORY } from '../../dev/seed/seed-photos';
import { seedSampleData } from '../../dev/seed/seed-sample-data';
import { AREA_IDS } from '../../src/areas/areas';
import { getMadridDay } from '../../src/common/madrid-time';
import type { PlanSummaryDto } from '../../src/plans/dto/plan-summary.dto';
import { archivePlan } from '../factories/archived-plan';
import { createPublishedPlan } from '../factories/plan';
import { createUser } from '../factories/user';
import { createTestApp, type TestApp } from '../support/test-app';

// The tests share one seeded database, because encoding the covers takes seconds.
let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp();
  await seedSampleData(testApp.app);
});
afterAll(() => testApp.close());

describe('the sample plans', () => {
  it('use each cover once', () => {
    const fileNames = SAMPLE_PLANS.map(({ cover }) => `${cover}.svg`);

    expect(fileNames.sort()).toEqual(readdirSync(COVERS_DIRECTORY).sort());
  });

  it("only have gallery photos that the plan's creator owns", () => {
    const foreignPhotos = SAMPLE_PLANS.flatMap(({ gallery = [], creator }) =>
      gallery.filter((cover) => getSamplePlan(cover).creator !== creator),
    );

    expect(foreignPhotos).toEqual([]);
  });

  it('cover every area', () => {
    expect(new Set(SAMPLE_PLANS.map(({ position }) => position.area))).toEqual(new Set(AREA_IDS));
  });

  it.each(SAMPLE_PLANS)('pass the validation of a submission: $cover', async (plan) => {
    const { headers } = await createUser(testApp.app, { role: 'creator' });
    const today = getMadridDay(testApp.clock.getCurrentTime());
    const content = buildSampleContent(plan, {
      planKey: `copy/${plan.cover}`,
      photoKeys: [],
      today,
    });
    const draft = await testApp.api.post('/me/plans').set(headers).send(content).expect(201);

    const response = await testApp.api.post(`/me/plans/${draft.body.id}/submit`).set(headers);

    expect(response.body).toMatchObject({ status: 'pending' });
  });
});

describe('a restart of the development server', () => {
  it.each(['today', 'weekend'])(
    'has a dated plan under way for %s late on a Sunday, months later',
    async (datePreset) => {
      const now = '2027-09-19T21:50:00.000Z';
      testApp.clock.setCurrentTime(now);

      await seedSampleData(testApp.app);

      const { body } = await testApp.api.get('/plans').query({ datePreset });
      const [{ occurrence }]: PlanSummaryDto[] = body.items;
      expect(Date.parse(String(occurrence?.effectiveEndsAt))).toBeGreaterThan(Date.parse(now));
    },
  );

  it('changes nothing on the same day', async () => {
    const path = `/plans/${createSampleId('event-jazz')}`;
    await seedSampleData(testApp.app);
    const { body: expectedPlan } = await testApp.api.get(path).expect(200);

    await seedSampleData(testApp.app);

    expect((await testApp.api.get(path)).body).toEqual(expectedPlan);
  });

  it.each([
    ['a new plan', undefined],
    ['an edit of a sample plan', createSampleId('beach-kites')],
  ])('keeps %s', async (_description, planId) => {
    const creator = await createUser(testApp.app, { email: TEST_LOGINS.creator, role: 'creator' });
    const plan = await createPublishedPlan(testApp.app, {
      planId,
      creatorId: creator.id,
      title: 'By a developer',
    });

    await seedSampleData(testApp.app);

    expect((await testApp.api.get(`/plans/${plan.id}`)).body.title).toBe('By a developer');
  });

  it('leaves an archived sample plan archived', async () => {
    const planId = createSampleId('event-flamenco');
    await archivePlan(testApp.app, planId);

    await seedSampleData(testApp.app);

    expect((await testApp.api.get(`/plans/${planId}`)).status).toBe(404);
  });

  it('restores the plans and photos of a deleted test login', async () => {
    const { headers } = await createUser(testApp.app, {
      email: TEST_LOGINS.creator,
      role: 'creator',
    });
    await testApp.api.delete('/me').set(headers).expect(204);

    await seedSampleData(testApp.app);

    const { body } = await testApp.api.get(`/plans/${createSampleId('activity-albufera')}`);
    expect(body.creator.displayName).toBe('Neus Ferrer');
    expect(body.photos).toHaveLength(4);
  });
});
