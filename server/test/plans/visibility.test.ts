import type { INestApplicationContext } from '@nestjs/common';
import { describe, expect, it } from 'vitest';
import { createPublishedPlan, type PlanOverrides } from '../factories/plan';
import { createDraftPlan, createPendingPlan, createRejectedPlan } from '../factories/revision';
import type { PlanQuery } from './support/plan-client';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildDailyHours, buildOccurrence, toInstant } from './support/schedules';

const fixture = setUpPlanFixture();

const DATED_PLAN = { title: 'Paella', occurrences: [buildOccurrence('02-09 20:00')] };
const MORNING_PLAN = { title: 'Paella', occurrences: [buildOccurrence('02-09 08:00')] };
const VENUE = { title: 'Paella', openingHours: buildDailyHours('10:00-20:00') };

const QUERIES: PlanQuery[] = [
  {},
  { datePreset: 'today' },
  { openNow: true },
  { origin: '39.474,-0.375' },
  { searchQuery: 'paella' },
];

/** Returns the number of results that each public route gives for each query. */
async function listResultCounts(): Promise<number[]> {
  const counts = [(await fixture.getCalendar('2027-02')).length];
  for (const query of QUERIES) {
    counts.push(
      (await fixture.listPlans(query)).length,
      (await fixture.listPins(query)).length,
      (await fixture.listAreas(query)).filter((area) => area.planCount > 0).length,
      await fixture.countPlans(query),
    );
  }
  return counts;
}

async function createArchivedPlan(
  app: INestApplicationContext,
  content: PlanOverrides,
): Promise<{ id: string }> {
  const plan = await createPublishedPlan(app, content);
  await fixture.archivePlan(plan.id);
  return plan;
}

describe('published plans', () => {
  it('are in every list, count, pin, area, dot and search', async () => {
    await fixture.createPlan(DATED_PLAN);
    await fixture.createPlan(VENUE);

    expect(await listResultCounts()).not.toContain(0);
  });
});

describe.each([
  { status: 'draft', createPlan: createDraftPlan },
  { status: 'pending', createPlan: createPendingPlan },
  { status: 'rejected', createPlan: createRejectedPlan },
  { status: 'archived', createPlan: createArchivedPlan },
])('$status plans', ({ createPlan }) => {
  it('are in no list, count, pin, area, dot or search', async () => {
    fixture.setCurrentTime(toInstant('02-09 07:00'));
    for (const content of [DATED_PLAN, MORNING_PLAN, VENUE]) {
      await createPlan(fixture.testApp.app, content);
    }

    fixture.setCurrentTime(toInstant('02-09 12:00'));

    expect(new Set(await listResultCounts())).toEqual(new Set([0]));
  });

  it('have no public detail', async () => {
    const { id } = await createPlan(fixture.testApp.app, DATED_PLAN);

    const response = await fixture.testApp.api.get(`/plans/${id}`);

    expect(response.status).toBe(404);
  });
});
