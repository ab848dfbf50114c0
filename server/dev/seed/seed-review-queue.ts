import type { PlanContent } from '../../src/plans/plan-content';
import { PlanReader } from '../../src/plans/plan-reader';
import { SAMPLE_APPLICATIONS } from '../sample-data/sample-members';
import { SAMPLE_REVISIONS, type SampleRevision } from '../sample-data/sample-revisions';
import { createSampleId } from './deterministic-values';
import { buildSampleContent } from './sample-content';
import { getMemberId, type SampleMember } from './seed-accounts';
import { type SeedContext, subtractHours } from './seed-context';

function getRevisionId({ planKey }: SampleRevision): string {
  return createSampleId(`revision/${planKey}`);
}

async function buildRevisionContent(
  { app, transaction, today }: SeedContext,
  { plan, planKey }: SampleRevision,
): Promise<PlanContent> {
  const coverPlan = await app
    .get(PlanReader)
    .findPlanContent(transaction, createSampleId(plan.cover));
  const photoKeys = coverPlan?.photoKeys.slice(0, 1) ?? [];
  return buildSampleContent(plan, { planKey, photoKeys, today });
}

export async function seedRevisions(context: SeedContext): Promise<void> {
  for (const [index, revision] of SAMPLE_REVISIONS.entries()) {
    await context.transaction.query(
      `INSERT INTO plan_revisions
         (id, plan_id, creator_id, status, content, reject_reason, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        getRevisionId(revision),
        createSampleId(revision.planKey),
        context.creatorIds[revision.plan.creator],
        revision.status,
        await buildRevisionContent(context, revision),
        revision.rejectReason,
        subtractHours(context.now, 50 - index * 9),
      ],
    );
  }
}

/** Moves the dates of undecided sample submissions forward, so that they can still be approved. */
export async function reschedulePendingRevisions(context: SeedContext): Promise<void> {
  for (const revision of SAMPLE_REVISIONS.filter(({ status }) => status === 'pending')) {
    await context.transaction.query(
      `UPDATE plan_revisions SET content = $2 WHERE id = $1 AND status = 'pending'`,
      [getRevisionId(revision), await buildRevisionContent(context, revision)],
    );
  }
}

export async function seedApplications(
  { transaction, now }: SeedContext,
  members: SampleMember[],
): Promise<void> {
  for (const [index, { name, links, pitch, areaFocus }] of SAMPLE_APPLICATIONS.entries()) {
    await transaction.query(
      `INSERT INTO creator_applications (user_id, name, links, pitch, area_focus, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [
        getMemberId(members, name),
        name,
        links,
        pitch,
        areaFocus,
        subtractHours(now, 72 / (index + 1)),
      ],
    );
  }
}
