import { readdir } from 'node:fs/promises';
import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { EMAIL, getMe, refreshTokens, signIn } from '../auth/auth-requests';
import { CollectionsClient } from '../collections/collections-client';
import { followCreator, getFollowerCount } from '../creators/follow-requests';
import { createPhoto } from '../factories/photo';
import { createPublishedPlan } from '../factories/plan';
import { createUser, type TestUser } from '../factories/user';
import { getPlanRating, writeReview } from '../reviews/review-requests';
import { findTablesContaining } from '../support/database-search';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';

const NAME = 'Neus Ferrer';

let testApp: TestApp;
let otherCreator: TestUser;
let otherPlanId: string;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  otherCreator = await createUser(testApp.app, { role: 'creator', displayName: 'Pau Soler' });
  otherPlanId = (await createPublishedPlan(testApp.app, { creatorId: otherCreator.id })).id;
});

function deleteAccount(user: TestUser): Test {
  return testApp.api.delete('/me').set(user.headers);
}

async function listPhotoFiles(photoKey: string): Promise<string[]> {
  const paths = await readdir(testApp.environment.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.includes(photoKey));
}

async function becomeCreator(user: TestUser): Promise<void> {
  const { api, app } = testApp;
  const reviewer = await createUser(app, { role: 'reviewer' });
  const application = { name: NAME, links: [], pitch: `I am ${NAME}`, areaFocus: 'Cabanyal' };
  const { body } = await api.post('/applications').set(user.headers).send(application).expect(201);
  await api.post(`/review-queue/applications/${body.id}/approve`).set(reviewer.headers);
  await api
    .patch('/me/creator')
    .set(user.headers)
    .send({ bio: `I am ${NAME}` })
    .expect(200);
}

/** Makes `user` follow, block and review `creator`, whose plan is `planId`. */
async function interactWithCreator(
  user: TestUser,
  creator: TestUser,
  planId: string,
): Promise<void> {
  const { api } = testApp;
  await new CollectionsClient(testApp, user).savePlanToDefaultCollection(planId).expect(200);
  await followCreator(testApp, user, creator.id).expect(204);
  await api.put(`/me/blocks/${creator.id}`).set(user.headers).expect(204);
  const { body } = await writeReview(testApp, user, planId, { rating: 1 }).expect(200);
  await api
    .post(`/reviews/${body.id}/reports`)
    .set(creator.headers)
    .send({ reason: 'Spam' })
    .expect(201);
}

describe('DELETE /me for a creator who used every feature', () => {
  let user: TestUser;
  let photoKey: string;
  let planId: string;

  beforeEach(async () => {
    const { api, app } = testApp;
    user = await createUser(app, { email: EMAIL, displayName: NAME });
    await becomeCreator(user);
    photoKey = (await createPhoto(app, { ownerId: user.id })).photoKey;
    const content = {
      body: `Book at ${EMAIL}`,
      recommendation: `Ask for ${NAME}`,
      photoKeys: [photoKey],
    };
    planId = (
      await createPublishedPlan(app, { ...content, creatorId: user.id, title: 'Boat trip' })
    ).id;
    await api.post('/me/plans').set(user.headers).send(content).expect(201);
    await api
      .put('/me/device-tokens/phone')
      .set(user.headers)
      .send({ platform: 'ios' })
      .expect(204);
    await interactWithCreator(user, otherCreator, otherPlanId);
    await interactWithCreator(otherCreator, user, planId);
  });

  it.each(['email', 'name', 'userId', 'photoKey'] as const)(
    'leaves the %s in no table',
    async (field) => {
      const value = { email: EMAIL, name: 'Ferrer', userId: user.id, photoKey }[field];
      expect(await findTablesContaining(testApp.database, value)).not.toEqual([]);

      await deleteAccount(user).expect(204);

      expect(await findTablesContaining(testApp.database, value)).toEqual([]);
    },
  );

  it("removes the user's photo files and no others", async () => {
    const otherPhoto = await createPhoto(testApp.app, { ownerId: otherCreator.id });

    await deleteAccount(user);

    expect(await listPhotoFiles(photoKey)).toEqual([]);
    expect(await listPhotoFiles(otherPhoto.photoKey)).not.toEqual([]);
  });

  it('revokes the tokens at once', async () => {
    await deleteAccount(user);

    const responses = [
      await getMe(testApp, user.accessToken),
      await refreshTokens(testApp, user.refreshToken),
    ];

    expect(countByStatus(responses)).toEqual({ 401: 2 });
  });

  it('starts a new, empty account at the next sign-in', async () => {
    await deleteAccount(user);

    const session = await signIn(testApp, EMAIL);

    const response = await testApp.api
      .get('/collections')
      .auth(session.accessToken, { type: 'bearer' });
    expect(session.user.id).not.toBe(user.id);
    expect(session.user).toMatchObject({ role: 'member', displayName: null });
    expect(response.body.items).toEqual([]);
  });

  it('corrects follower counts and ratings', async () => {
    await writeReview(testApp, await createUser(testApp.app), otherPlanId, { rating: 5 });

    await deleteAccount(user);

    expect(await getFollowerCount(testApp, otherCreator.id)).toBe(0);
    expect(await getPlanRating(testApp, otherPlanId)).toEqual({ ratingAverage: 5, reviewCount: 1 });
  });

  it('takes down the creator page and the plans', async () => {
    await deleteAccount(user);

    const responses = [
      await testApp.api.get(`/creators/${user.id}`),
      await testApp.api.get(`/plans/${planId}`),
    ];

    expect(countByStatus(responses)).toEqual({ 404: 2 });
  });

  it("keeps the plan in other users' collections, marked as unavailable", async () => {
    await deleteAccount(user);

    const { plans } = await new CollectionsClient(testApp, otherCreator).listSavedPlans();

    expect(plans).toMatchObject([
      { title: 'Boat trip', isAvailable: false, creator: null, photos: [] },
    ]);
  });

  it('changes nothing if the last step fails', async () => {
    const { api, database } = testApp;
    await database.query('CREATE TABLE user_references (user_id uuid REFERENCES users)');
    onTestFinished(async () => {
      await database.query('DROP TABLE user_references');
    });
    await database.query('INSERT INTO user_references VALUES ($1)', [user.id]);

    await deleteAccount(user).expect(500);

    const planResponse = await api.get(`/plans/${planId}`).expect(200);
    expect(planResponse.body.photos).toMatchObject([{ photoKey }]);
    expect(await listPhotoFiles(photoKey)).not.toEqual([]);
    expect(await getFollowerCount(testApp, otherCreator.id)).toBe(1);
  });
});

describe('DELETE /me in parallel with other requests', () => {
  it('deletes creators who follow and review each other', async () => {
    const creators = await runInParallel(6, () => createUser(testApp.app, { role: 'creator' }));
    for (const creator of creators) {
      const plan = await createPublishedPlan(testApp.app, { creatorId: creator.id });
      const peers = creators.filter(({ id }) => id !== creator.id);
      await Promise.all(peers.map((peer) => interactWithCreator(peer, creator, plan.id)));
    }

    const responses = await Promise.all(creators.map(deleteAccount));

    expect(countByStatus(responses)).toEqual({ 204: 6 });
  });

  it("counts none of the deleted users' concurrent follows and reviews", async () => {
    const users = await runInParallel(10, () => createUser(testApp.app));

    const responses = await Promise.all(
      users.flatMap((user) => [
        followCreator(testApp, user, otherCreator.id),
        deleteAccount(user),
        writeReview(testApp, user, otherPlanId, { rating: 3 }),
      ]),
    );

    expect(responses.filter(({ serverError }) => serverError)).toEqual([]);
    expect(await getFollowerCount(testApp, otherCreator.id)).toBe(0);
    expect(await getPlanRating(testApp, otherPlanId)).toEqual({
      ratingAverage: null,
      reviewCount: 0,
    });
  });
});
