import { createApplication } from '../../factories/application';
import { createPhoto } from '../../factories/photo';
import { createPublishedPlan } from '../../factories/plan';
import { createPendingPlan } from '../../factories/revision';
import { createUser, type TestUser } from '../../factories/user';
import type { Operation } from '../../support/openapi-operations';
import type { TestApp } from '../../support/test-app';
import type { KnownValues } from './request-arbitrary';

interface OperationFixture {
  /** Has a role that the operation admits. */
  caller: TestUser;
  knownValues: KnownValues;
}

/** Creates one of each resource, so that generated requests can name rows that exist. */
export async function createOperationFixture(
  { app, api }: TestApp,
  operation: Operation,
): Promise<OperationFixture> {
  const member = await createUser(app);
  const creator = await createUser(app, { role: 'creator' });
  const reviewer = await createUser(app, { role: 'reviewer' });
  const { photoKey } = await createPhoto(app, { ownerId: creator.id });
  const plan = await createPublishedPlan(app, { creatorId: creator.id, photoKeys: [photoKey] });
  const venue = await createPublishedPlan(app, {
    openingHours: [{ weekday: 2, opens: '20:00', closes: '02:00' }],
  });
  const pendingPlan = await createPendingPlan(app, { creatorId: creator.id });
  const application = await createApplication(app);
  const collection = await api
    .post('/collections')
    .set(member.headers)
    .send({ name: 'Trips' })
    .expect(201);
  const review = await api
    .put(`/plans/${plan.id}/reviews/me`)
    .set(reviewer.headers)
    .send({ rating: 4, text: 'Good' })
    .expect(200);
  const report = await api
    .post(`/reviews/${review.body.id}/reports`)
    .set(creator.headers)
    .send({ reason: 'Spam' })
    .expect(201);

  const planIds = [plan.id, venue.id, pendingPlan.id];
  const occurrenceIds = [plan.occurrences[0].id];
  const userIds = [member.id, creator.id, reviewer.id];
  const idsByResource: KnownValues = {
    // `id` also names an occurrence in the body of a draft.
    plans: [...planIds, ...occurrenceIds],
    creators: userIds,
    collections: [collection.body.id],
    reviews: [review.body.id],
    reports: [report.body.id],
    revisions: [String(pendingPlan.revisionId)],
    applications: [application.id],
  };
  const resource = /(\w+)\/{id}/.exec(operation.path)?.[1] ?? 'plans';

  return {
    caller: { member, creator, reviewer }[operation['x-roles']?.[0] ?? 'member'],
    knownValues: {
      id: idsByResource[resource],
      planId: planIds,
      occurrenceId: occurrenceIds,
      creatorId: userIds,
      userId: userIds,
      photoKey: [photoKey],
      photoKeys: [photoKey],
      code: ['004217'],
      refreshToken: [member.refreshToken],
      origin: ['39.474,-0.376', '90,180', '-90,-180', '999,999'],
      bbox: ['-0.5,39.25,-0.25,39.6', '-180,-90,180,90', '0,0,0,0', '1,1,-1,-1'],
    },
  };
}
