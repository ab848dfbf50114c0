import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { ReviewDto } from '../../src/reviews/dto/review.dto';
import type { ReviewReportDto } from '../../src/reviews/dto/review-report.dto';
import { ReportsService } from '../../src/reviews/reports.service';
import { createPublishedPlan } from '../factories/plan';
import { createUser, type TestUser } from '../factories/user';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { getPlanRating, writeReview } from './review-requests';

let testApp: TestApp;
let author: TestUser;
let member: TestUser;
let planId: string;
let reviewId: string;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  author = await createUser(testApp.app, { displayName: 'Tom B.' });
  member = await createUser(testApp.app);
  planId = (await createPublishedPlan(testApp.app, { title: 'Paella a leña' })).id;
  const response = await writeReview(testApp, author, planId, { rating: 1, text: 'Visit my shop' });
  reviewId = (response.body as ReviewDto).id;
});

function reportReview(reporter: TestUser, reason: string = 'Spam'): Test {
  return testApp.api.post(`/reviews/${reviewId}/reports`).set(reporter.headers).send({ reason });
}

function listOpenReports(): Promise<ReviewReportDto[]> {
  return testApp.app.get(ReportsService).listOpenReports();
}

function blockUser(userId: string): Test {
  return testApp.api.put(`/me/blocks/${userId}`).set(member.headers);
}

async function listBlocks(user: TestUser): Promise<unknown> {
  const response = await testApp.api.get('/me/blocks').set(user.headers).expect(200);
  return response.body.items;
}

describe('POST /reviews/:id/reports', () => {
  it('opens a report with the review, its plan and the reason', async () => {
    await reportReview(member, 'Advertising').expect(201);

    expect(await listOpenReports()).toMatchObject([
      {
        reason: 'Advertising',
        planTitle: 'Paella a leña',
        review: { id: reviewId, planId, text: 'Visit my shop', author: { displayName: 'Tom B.' } },
      },
    ]);
  });

  it('keeps one report per reporter', async () => {
    await runInParallel(5, () => reportReview(member).expect(201));

    expect(await listOpenReports()).toHaveLength(1);
  });

  it('requires a reason', async () => {
    const response = await reportReview(member, ' ').expect(400);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'reason', code: 'REQUIRED' }]);
  });

  it("rejects the review's author", async () => {
    const response = await reportReview(author);

    expect(response.body.code).toBe('CANNOT_REPORT_OWN_REVIEW');
  });

  it('returns 404 for a deleted review', async () => {
    await testApp.api.delete(`/plans/${planId}/reviews/me`).set(author.headers);

    const response = await reportReview(member);

    expect(response.status).toBe(404);
  });
});

describe('POST /review-queue/reports/:id/resolve', () => {
  let reviewer: TestUser;
  let reportId: string;

  beforeEach(async () => {
    reviewer = await createUser(testApp.app, { role: 'reviewer' });
    reportId = (await reportReview(member, 'Spam')).body.id as string;
    await reportReview(await createUser(testApp.app), 'Off topic');
  });

  function resolveReport(action: string): Test {
    const path = `/review-queue/reports/${reportId}/resolve`;
    return testApp.api.post(path).set(reviewer.headers).send({ action });
  }

  it('dismisses one report and keeps the review', async () => {
    await resolveReport('dismiss').expect(204);

    expect(await listOpenReports()).toMatchObject([{ reason: 'Off topic' }]);
    expect(await getPlanRating(testApp, planId)).toEqual({ ratingAverage: 1, reviewCount: 1 });
  });

  it('removes the review with its rating and all its reports', async () => {
    await resolveReport('remove').expect(204);

    expect(await listOpenReports()).toEqual([]);
    expect(await getPlanRating(testApp, planId)).toEqual({ ratingAverage: null, reviewCount: 0 });
  });

  it.each(['remove', 'dismiss'])('applies one of several parallel %s actions', async (action) => {
    const responses = await runInParallel(5, () => resolveReport(action));

    expect(countByStatus(responses)).toEqual({ 204: 1, 404: 4 });
  });
});

describe('blocks', () => {
  it('lists an author blocked twice once, for the blocking user only', async () => {
    await runInParallel(2, () => blockUser(author.id).expect(204));

    expect(await listBlocks(member)).toEqual([{ id: author.id, displayName: 'Tom B.' }]);
    expect(await listBlocks(author)).toEqual([]);
  });

  it('unblocks an author', async () => {
    await blockUser(author.id);

    await testApp.api.delete(`/me/blocks/${author.id}`).set(member.headers).expect(204);

    expect(await listBlocks(member)).toEqual([]);
  });

  it('rejects blocking oneself', async () => {
    const response = await blockUser(member.id);

    expect(response.body.code).toBe('CANNOT_BLOCK_SELF');
  });

  it('returns 404 for an unknown user', async () => {
    const response = await blockUser(randomUUID());

    expect(response.status).toBe(404);
  });
});
