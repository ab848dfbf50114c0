import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { ReviewPageDto } from '../../src/reviews/dto/review.dto';
import { archivePlan } from '../factories/archived-plan';
import { createPublishedPlan } from '../factories/plan';
import { createUser, type TestUser } from '../factories/user';
import { runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { getPlanRating, writeReview } from './review-requests';

let testApp: TestApp;
let creator: TestUser;
let author: TestUser;
let planId: string;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  creator = await createUser(testApp.app, { role: 'creator' });
  author = await createUser(testApp.app, { displayName: 'Lucía M.' });
  planId = (await createPublishedPlan(testApp.app, { creatorId: creator.id })).id;
});

function deleteReview(user: TestUser): Test {
  return testApp.api.delete(`/plans/${planId}/reviews/me`).set(user.headers);
}

async function listReviews(query: object = {}): Promise<ReviewPageDto> {
  const response = await testApp.api.get(`/plans/${planId}/reviews`).query(query).expect(200);
  return response.body as ReviewPageDto;
}

async function createAuthorWithRating(rating: number): Promise<TestUser> {
  const user = await createUser(testApp.app);
  await writeReview(testApp, user, planId, { rating }).expect(200);
  return user;
}

describe('PUT /plans/:id/reviews/me', () => {
  it("publishes the review with the author's name and no email", async () => {
    await writeReview(testApp, author, planId, { rating: 5, text: ' El socarrat, perfecto. ' });

    const { items } = await listReviews();

    expect(items).toMatchObject([{ rating: 5, text: 'El socarrat, perfecto.' }]);
    expect(items[0].author).toEqual({ id: author.id, displayName: 'Lucía M.' });
  });

  it('replaces the earlier review and its rating', async () => {
    await writeReview(testApp, author, planId, { rating: 5, text: 'Great.' });

    await writeReview(testApp, author, planId, { rating: 2 });

    expect(await listReviews()).toMatchObject({ items: [{ rating: 2, text: '' }] });
    expect(await getPlanRating(testApp, planId)).toEqual({ ratingAverage: 2, reviewCount: 1 });
  });

  it('keeps one review after parallel writes by one user', async () => {
    await runInParallel(20, (index) =>
      writeReview(testApp, author, planId, { rating: 1 + (index % 5) }).expect(200),
    );

    const { items } = await listReviews();
    expect(items).toHaveLength(1);
    expect(await getPlanRating(testApp, planId)).toEqual({
      ratingAverage: items[0].rating,
      reviewCount: 1,
    });
  });

  it('keeps the rating exact under parallel writes, edits and deletions', async () => {
    const editingUsers = await runInParallel(6, () => createAuthorWithRating(1));
    const deletingUsers = await runInParallel(6, () => createAuthorWithRating(2));

    await Promise.all([
      runInParallel(6, () => createAuthorWithRating(5)),
      ...editingUsers.map((user) => writeReview(testApp, user, planId, { rating: 4 })),
      ...deletingUsers.map(deleteReview),
    ]);

    expect(await getPlanRating(testApp, planId)).toEqual({ ratingAverage: 4.5, reviewCount: 12 });
  });

  it("rejects the plan's creator", async () => {
    const response = await writeReview(testApp, creator, planId, { rating: 5 });

    expect(response.body).toMatchObject({ statusCode: 403, code: 'CANNOT_REVIEW_OWN_PLAN' });
  });

  it('requires a display name', async () => {
    const unnamedUser = await createUser(testApp.app, { displayName: null });

    const response = await writeReview(testApp, unnamedUser, planId, { rating: 5 });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'DISPLAY_NAME_REQUIRED' });
  });

  it('returns 404 for an archived plan', async () => {
    await archivePlan(testApp.app, planId);

    const response = await writeReview(testApp, author, planId, { rating: 5 });

    expect(response.status).toBe(404);
  });

  it.each([
    [{ field: 'rating', code: 'TOO_SMALL', limit: 1 }, { rating: 0 }],
    [{ field: 'rating', code: 'TOO_LARGE', limit: 5 }, { rating: 6 }],
    [{ field: 'rating', code: 'TOO_MANY_DECIMALS' }, { rating: 4.5 }],
    [
      { field: 'text', code: 'TOO_LONG', limit: 2000 },
      { rating: 4, text: 'x'.repeat(2001) },
    ],
  ])('reports %j', async (expectedError, review) => {
    const response = await writeReview(testApp, author, planId, review).expect(400);

    expect(response.body.fieldErrors).toMatchObject([expectedError]);
  });
});

describe("the user's own review", () => {
  beforeEach(async () => {
    await createAuthorWithRating(1);
    await writeReview(testApp, author, planId, { rating: 4 });
  });

  it('is returned for its plan', async () => {
    const response = await testApp.api.get(`/plans/${planId}/reviews/me`).set(author.headers);

    expect(response.body).toMatchObject({ planId, rating: 4 });
  });

  it("is listed without other users' reviews", async () => {
    const response = await testApp.api.get('/me/reviews').set(author.headers);

    expect(response.body.items).toMatchObject([{ planId, rating: 4 }]);
  });

  it('leaves the rating once when deleted twice', async () => {
    await runInParallel(2, () => deleteReview(author).expect(204));

    expect(await getPlanRating(testApp, planId)).toEqual({ ratingAverage: 1, reviewCount: 1 });
  });

  it('is 404 after its deletion', async () => {
    await deleteReview(author);

    const response = await testApp.api.get(`/plans/${planId}/reviews/me`).set(author.headers);

    expect(response.status).toBe(404);
  });
});

describe('GET /plans/:id/reviews', () => {
  it('lists the newest review first', async () => {
    await createAuthorWithRating(1);
    testApp.clock.advanceTime(1);
    await createAuthorWithRating(2);

    expect(await listReviews()).toMatchObject({ items: [{ rating: 2 }, { rating: 1 }] });
  });

  it('pages reviews of one instant without gaps while a new one arrives', async () => {
    await runInParallel(4, () => createAuthorWithRating(3));
    const { items: expectedItems } = await listReviews();

    const firstPage = await listReviews({ limit: 2 });
    testApp.clock.advanceTime(1);
    await createAuthorWithRating(5);
    const lastPage = await listReviews({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toEqual(expectedItems);
    expect(lastPage.nextCursor).toBeUndefined();
  });

  it('rejects a malformed cursor', async () => {
    const response = await testApp.api.get(`/plans/${planId}/reviews?cursor=abc`).expect(400);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'cursor' }]);
  });

  it('returns 404 for an archived plan', async () => {
    await archivePlan(testApp.app, planId);

    const response = await testApp.api.get(`/plans/${planId}/reviews`);

    expect(response.status).toBe(404);
  });
});
