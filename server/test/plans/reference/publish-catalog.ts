import type { PlanFixture } from '../support/plan-fixture';
import type { Catalog } from './arbitraries';
import type { ReferencePlan } from './reference-list';

async function publishReferencePlan(fixture: PlanFixture, plan: ReferencePlan): Promise<void> {
  const { id: planId, publishedAt, isArchived, occurrences, ...content } = plan;
  fixture.setCurrentTime(new Date(publishedAt));
  await fixture.createPlan({
    ...content,
    planId,
    occurrences: occurrences.map(({ id, start, end }) => ({
      id,
      startsAt: new Date(start).toISOString(),
      endsAt: end === null ? null : new Date(end).toISOString(),
    })),
  });
  for (const occurrence of occurrences.filter(({ isCancelled }) => isCancelled)) {
    await fixture.cancelOccurrence(planId, occurrence.id);
  }
  if (isArchived) {
    await fixture.archivePlan(planId);
  }
}

/** Replaces the database's content with the catalog's plans, and sets the clock to its instant. */
export async function publishCatalog(fixture: PlanFixture, { plans, now }: Catalog): Promise<void> {
  await fixture.testApp.reset();
  for (const plan of plans) {
    await publishReferencePlan(fixture, plan);
  }
  fixture.setCurrentTime(new Date(now));
}
