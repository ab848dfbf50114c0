import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { ReviewQueueDto } from '../../src/moderation/dto/review-queue.dto';
import type { PlanDetailDto } from '../../src/plans/dto/plan-detail.dto';
import type { MyPlanDto } from '../../src/revisions/dto/my-plan.dto';
import { createPublishedPlan, type PlanOverrides } from '../factories/plan';
import { createDraftPlan, createPendingPlan } from '../factories/revision';
import { createUser, type TestUser } from '../factories/user';
import { createTestApp, type TestApp } from '../support/test-app';

type RevisionReference = Pick<MyPlanDto, 'revisionId'>;

export const FIRST_START = '2027-02-13T19:00:00.000Z';
export const SECOND_START = '2027-02-20T19:00:00.000Z';

/** One creator and one reviewer, with the requests that each of them makes. */
export class PublishingFixture {
  testApp!: TestApp;
  creator!: TestUser;
  reviewer!: TestUser;

  createLivePlan(overrides: PlanOverrides = {}): Promise<PlanDetailDto> {
    return createPublishedPlan(this.testApp.app, { creatorId: this.creator.id, ...overrides });
  }

  createDraft(overrides: PlanOverrides = {}): Promise<MyPlanDto> {
    return createDraftPlan(this.testApp.app, { creatorId: this.creator.id, ...overrides });
  }

  createSubmission(overrides: PlanOverrides = {}): Promise<MyPlanDto> {
    return createPendingPlan(this.testApp.app, { creatorId: this.creator.id, ...overrides });
  }

  uploadFile(data: Buffer): Test {
    return this.testApp.api
      .post('/media')
      .set(this.creator.headers)
      .attach('file', data, 'photo.jpg');
  }

  savePlan(planId: string, body: object): Test {
    return this.testApp.api.put(`/me/plans/${planId}`).set(this.creator.headers).send(body);
  }

  submitPlan(planId: string): Test {
    return this.testApp.api.post(`/me/plans/${planId}/submit`).set(this.creator.headers);
  }

  deletePlan(planId: string): Test {
    return this.testApp.api.delete(`/me/plans/${planId}`).set(this.creator.headers);
  }

  cancelOccurrence(planId: string, occurrenceId: string): Test {
    const path = `/me/plans/${planId}/occurrences/${occurrenceId}/cancel`;
    return this.testApp.api.post(path).set(this.creator.headers);
  }

  approveRevision({ revisionId }: RevisionReference, reviewer: TestUser = this.reviewer): Test {
    return this.testApp.api
      .post(`/review-queue/revisions/${revisionId}/approve`)
      .set(reviewer.headers);
  }

  rejectRevision({ revisionId }: RevisionReference, reason: string = 'Wrong price.'): Test {
    const path = `/review-queue/revisions/${revisionId}/reject`;
    return this.testApp.api.post(path).set(this.reviewer.headers).send({ reason });
  }

  archivePlan(planId: string, reason: string = 'The venue closed.'): Test {
    return this.testApp.api
      .post(`/plans/${planId}/archive`)
      .set(this.reviewer.headers)
      .send({ reason });
  }

  getMyPlan(planId: string): Promise<MyPlanDto> {
    return this.getBody(`/me/plans/${planId}`, this.creator);
  }

  async listMyPlans(): Promise<MyPlanDto[]> {
    return (await this.getBody<{ items: MyPlanDto[] }>('/me/plans', this.creator)).items;
  }

  getReviewQueue(): Promise<ReviewQueueDto> {
    return this.getBody('/review-queue', this.reviewer);
  }

  getPublicPlan(planId: string): Promise<PlanDetailDto> {
    return this.getBody(`/plans/${planId}`);
  }

  async isPublic(planId: string): Promise<boolean> {
    return (await this.testApp.api.get(`/plans/${planId}`)).status !== 404;
  }

  async getBody<Body>(path: string, user?: TestUser): Promise<Body> {
    const response = await this.testApp.api
      .get(path)
      .set(user?.headers ?? {})
      .expect(200);
    return response.body as Body;
  }
}

/** Registers the hooks that give each test an empty database and the two users. */
export function setUpPublishingFixture(): PublishingFixture {
  const fixture = new PublishingFixture();
  beforeAll(async () => {
    fixture.testApp = await createTestApp();
  });
  beforeEach(async () => {
    await fixture.testApp.reset();
    fixture.creator = await createUser(fixture.testApp.app, { role: 'creator' });
    fixture.reviewer = await createUser(fixture.testApp.app, { role: 'reviewer' });
  });
  afterAll(() => fixture.testApp.close());
  return fixture;
}
