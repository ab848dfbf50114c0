import type { Queryable } from '../../src/database/queryable';
import { PlanPublisher } from '../../src/plans/plan-publisher';
import { PlanReader } from '../../src/plans/plan-reader';
import type { SamplePlan } from '../sample-data/sample-plan';
import { SAMPLE_PLANS } from '../sample-data/sample-plans';
import { createSampleId } from './deterministic-values';
import { buildSampleContent } from './sample-content';
import { expandRecurrence } from './sample-schedule';
import { type SeedContext, subtractHours } from './seed-context';

// Keeps a daily plan below LIMITS.occurrencesPerPlan however old the database is.
const PAST_OCCURRENCE_RETENTION_HOURS = 90 * 24;

/** Lists the sample plans that were never published, or whose creator's account was deleted. */
export async function listMissingPlans(database: Queryable): Promise<SamplePlan[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM plans WHERE creator_id IS NOT NULL',
  );
  const existingIds = new Set(rows.map((row) => row.id));
  return SAMPLE_PLANS.filter((plan) => !existingIds.has(createSampleId(plan.cover)));
}

export async function publishSamplePlan(
  { app, transaction, today, creatorIds }: SeedContext,
  plan: SamplePlan,
  photoKeysByCover: Record<string, string>,
): Promise<void> {
  const photoKeys = [plan.cover, ...(plan.gallery ?? [])].map((cover) => photoKeysByCover[cover]);
  const planId = createSampleId(plan.cover);
  const creatorId = creatorIds[plan.creator];
  // The plan of a deleted account has no creator, and publishing never changes the creator.
  await transaction.query('UPDATE plans SET creator_id = $2 WHERE id = $1', [planId, creatorId]);
  await app.get(PlanPublisher).publishPlan(transaction, {
    planId,
    creatorId,
    content: buildSampleContent(plan, { planKey: plan.cover, photoKeys, today }),
  });
}

/** Adds the coming dates that the live plan lacks. Edits, cancellations and archiving remain. */
export async function extendSamplePlan(
  { app, transaction, now, today, creatorIds }: SeedContext,
  { cover, creator, recurrence }: SamplePlan,
): Promise<void> {
  const planId = createSampleId(cover);
  const { rowCount } = await transaction.query(
    `SELECT FROM plans WHERE id = $1 AND status = 'published'`,
    [planId],
  );
  const content = await app.get(PlanReader).findPlanContent(transaction, planId);
  if (!recurrence || rowCount === 0 || !content || content.openingHours.length > 0) {
    return;
  }

  const retentionStart = subtractHours(now, PAST_OCCURRENCE_RETENTION_HOURS);
  const existingIds = new Set(content.occurrences.map(({ id }) => id));
  const occurrences = [
    ...content.occurrences.filter(({ startsAt }) => new Date(startsAt) > retentionStart),
    ...expandRecurrence(cover, recurrence, today).filter(({ id }) => !existingIds.has(id)),
  ];
  await app.get(PlanPublisher).publishPlan(transaction, {
    planId,
    creatorId: creatorIds[creator],
    content: { ...content, occurrences },
  });
}
