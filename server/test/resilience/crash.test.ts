import type { Response, Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import type { MyPlanDto } from '../../src/revisions/dto/my-plan.dto';
import { createPublishedPlan } from '../factories/plan';
import { createPendingPlan } from '../factories/revision';
import { createUser } from '../factories/user';
import { createDeployment, type Deployment } from './support/deployment';
import type { ServerProcess } from './support/server-process';
import { lockTable } from './support/table-lock';

const WRITE_COUNT = 40;
const ACKNOWLEDGED_COUNT_AT_KILL = 10;

function getApprovalPath({ revisionId }: MyPlanDto): string {
  return `/review-queue/revisions/${revisionId}/approve`;
}

/** Sends a write for each plan at once, kills the server midway and returns the acknowledged ids. */
async function killDuringWrites<Plan extends { id: string }>(
  server: ServerProcess,
  plans: Plan[],
  sendWrite: (plan: Plan) => Test,
): Promise<string[]> {
  const acknowledgedIds: string[] = [];
  await Promise.allSettled(
    plans.map(async (plan) => {
      const { ok }: Response = await sendWrite(plan);
      if (ok && acknowledgedIds.push(plan.id) === ACKNOWLEDGED_COUNT_AT_KILL) {
        await server.stop('SIGKILL');
      }
    }),
  );
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(ACKNOWLEDGED_COUNT_AT_KILL);
  return acknowledgedIds;
}

/** Kills the server after the approval has written the plan's row and before its occurrences. */
async function killDuringApproval(
  { app, environment, startServer }: Deployment,
  plan: MyPlanDto,
): Promise<void> {
  const { headers } = await createUser(app, { role: 'reviewer' });
  const server = await startServer();
  const lock = await lockTable(environment.DATABASE_URL, 'occurrences');
  const approval = Promise.allSettled([server.api.post(getApprovalPath(plan)).set(headers)]);
  await lock.waitForBlockedQuery();
  await server.stop('SIGKILL');
  await approval;
  await lock.release();
}

describe('a server that is killed', () => {
  it('keeps every acknowledged save', async () => {
    const { app, api, startServer } = await createDeployment();
    const { headers } = await createUser(app);
    const plans = await Promise.all(
      Array.from({ length: WRITE_COUNT }, () => createPublishedPlan(app)),
    );
    const server = await startServer();

    const planIds = await killDuringWrites(server, plans, ({ id }) =>
      server.api.put(`/me/saved-plans/${id}`).set(headers).send({}),
    );

    const { body } = await api.get('/me/saved-plans').set(headers);
    expect(body.items).toEqual(
      expect.arrayContaining(planIds.map((planId) => expect.objectContaining({ planId }))),
    );
  });

  it('keeps every acknowledged approval', async () => {
    const { app, api, startServer } = await createDeployment();
    const { headers } = await createUser(app, { role: 'reviewer' });
    const plans = await Promise.all(
      Array.from({ length: WRITE_COUNT }, () => createPendingPlan(app)),
    );
    const server = await startServer();

    const planIds = await killDuringWrites(server, plans, (plan) =>
      server.api.post(getApprovalPath(plan)).set(headers),
    );

    const { body } = await api.get('/plans').query({ planId: planIds, limit: WRITE_COUNT });
    expect(body.items).toHaveLength(planIds.length);
  });

  it('leaves a half-approved plan unpublished and in the review queue', async () => {
    const deployment = await createDeployment();
    const { app, api } = deployment;
    const { headers } = await createUser(app, { role: 'reviewer' });
    const plan = await createPendingPlan(app);

    await killDuringApproval(deployment, plan);

    expect((await api.get(`/plans/${plan.id}`)).status).toBe(404);
    expect((await api.post(getApprovalPath(plan)).set(headers)).ok).toBe(true);
  });

  it('leaves the live version of a half-approved edit unchanged', async () => {
    const deployment = await createDeployment();
    const { app, api } = deployment;
    const { id: creatorId } = await createUser(app, { role: 'creator' });
    const { id: planId } = await createPublishedPlan(app, { creatorId });
    const edit = await createPendingPlan(app, { planId, creatorId, title: 'Edited', priceMin: 99 });
    const { body: liveVersion } = await api.get(`/plans/${planId}`).expect(200);

    await killDuringApproval(deployment, edit);

    expect((await api.get(`/plans/${planId}`)).body).toEqual(liveVersion);
  });
});
