import type { INestApplicationContext } from '@nestjs/common';
import { RevisionDecisionsService } from '../../src/moderation/revision-decisions.service';
import { DraftsService } from '../../src/revisions/drafts.service';
import type { MyPlanDto } from '../../src/revisions/dto/my-plan.dto';
import { MyPlansService } from '../../src/revisions/my-plans.service';
import { buildPublication, type PlanOverrides } from './plan';
import { createUser } from './user';

/** The content is complete by default. The `planId` of a published plan makes the draft an edit. */
export async function createDraftPlan(
  app: INestApplicationContext,
  overrides: PlanOverrides = {},
): Promise<MyPlanDto> {
  const { planId, creatorId, content } = await buildPublication(app, overrides);
  await app.get(DraftsService).saveDraft(creatorId, planId, content);
  return app.get(MyPlansService).getPlan(creatorId, planId);
}

export async function createPendingPlan(
  app: INestApplicationContext,
  overrides: PlanOverrides = {},
): Promise<MyPlanDto> {
  const { planId, creatorId, content } = await buildPublication(app, overrides);
  await createDraftPlan(app, { planId, creatorId, ...content });
  await app.get(DraftsService).submitDraft(creatorId, planId);
  return app.get(MyPlansService).getPlan(creatorId, planId);
}

export async function createRejectedPlan(
  app: INestApplicationContext,
  {
    reason = 'The price does not match the website.',
    ...overrides
  }: PlanOverrides & { reason?: string } = {},
): Promise<MyPlanDto> {
  const { planId, creatorId, content } = await buildPublication(app, overrides);
  const { revisionId } = await createPendingPlan(app, { planId, creatorId, ...content });
  const reviewer = await createUser(app, { role: 'reviewer' });
  await app.get(RevisionDecisionsService).rejectRevision(String(revisionId), reviewer.id, reason);
  return app.get(MyPlansService).getPlan(creatorId, planId);
}
