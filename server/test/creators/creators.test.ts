import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { archivePlan } from '../factories/archived-plan';
import { createPublishedPlan } from '../factories/plan';
import { createUser, type TestUser } from '../factories/user';
import { runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { followCreator, getFollowerCount, unfollowCreator } from './follow-requests';

const INSTAGRAM_LINK = 'https://instagram.com/neusalmar';

let testApp: TestApp;
let creator: TestUser;
let member: TestUser;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  creator = await createUser(testApp.app, { role: 'creator', displayName: 'Neus Ferrer' });
  member = await createUser(testApp.app);
});

function updateCreator(changes: object): Test {
  return testApp.api.patch('/me/creator').set(creator.headers).send(changes);
}

describe('GET /creators/:id', () => {
  it('returns the profile without the email', async () => {
    await updateCreator({ bio: 'Del Cabanyal.', socialLinks: [INSTAGRAM_LINK] });

    const response = await testApp.api.get(`/creators/${creator.id}`).expect(200);

    expect(response.body).toEqual({
      id: creator.id,
      displayName: 'Neus Ferrer',
      bio: 'Del Cabanyal.',
      socialLinks: [INSTAGRAM_LINK],
      areaFocus: '',
      followerCount: 0,
      planCount: 0,
    });
  });

  it('counts the plans that the page lists', async () => {
    const creatorId = creator.id;
    await createPublishedPlan(testApp.app, { creatorId });
    await createPublishedPlan(testApp.app, {
      creatorId,
      occurrences: [{ startsAt: '2027-01-01T10:00:00Z' }],
    });
    await archivePlan(testApp.app, (await createPublishedPlan(testApp.app, { creatorId })).id);

    const creatorResponse = await testApp.api.get(`/creators/${creatorId}`);
    const plansResponse = await testApp.api.get('/plans').query({ creatorId });

    expect(creatorResponse.body.planCount).toBe(1);
    expect(plansResponse.body.items).toHaveLength(1);
  });

  it('returns 404 for a member', async () => {
    const response = await testApp.api.get(`/creators/${member.id}`);

    expect(response.status).toBe(404);
  });
});

describe('PATCH /me/creator', () => {
  it('clears the bio and keeps the links', async () => {
    await updateCreator({ bio: 'Del Cabanyal.', socialLinks: [INSTAGRAM_LINK] });

    const response = await updateCreator({ bio: '' });

    expect(response.body).toMatchObject({ bio: '', socialLinks: [INSTAGRAM_LINK] });
  });

  it('stores a repeated link once', async () => {
    const response = await updateCreator({ socialLinks: [INSTAGRAM_LINK, ` ${INSTAGRAM_LINK}`] });

    expect(response.body.socialLinks).toEqual([INSTAGRAM_LINK]);
  });

  it.each([
    [{ field: 'bio', code: 'TOO_LONG', limit: 1000 }, { bio: 'x'.repeat(1001) }],
    [{ field: 'socialLinks', code: 'INVALID_LINK' }, { socialLinks: ['http://example.com'] }],
    [
      { field: 'socialLinks', code: 'TOO_MANY', limit: 5 },
      { socialLinks: Array(6).fill(INSTAGRAM_LINK) },
    ],
  ])('reports %j', async (expectedError, changes) => {
    const response = await updateCreator(changes).expect(400);

    expect(response.body.fieldErrors).toMatchObject([expectedError]);
  });
});

describe('follows', () => {
  it("lists only the user's own followed creators", async () => {
    await followCreator(testApp, member, creator.id).expect(204);

    const memberResponse = await testApp.api.get('/me/follows').set(member.headers);
    const creatorResponse = await testApp.api.get('/me/follows').set(creator.headers);

    expect(memberResponse.body.items).toMatchObject([{ id: creator.id, followerCount: 1 }]);
    expect(creatorResponse.body.items).toEqual([]);
  });

  it('counts parallel follows by one user once', async () => {
    await runInParallel(10, () => followCreator(testApp, member, creator.id).expect(204));

    expect(await getFollowerCount(testApp, creator.id)).toBe(1);
  });

  it('counts parallel unfollows by one user once', async () => {
    await followCreator(testApp, await createUser(testApp.app), creator.id);
    await followCreator(testApp, member, creator.id);

    await runInParallel(10, () => unfollowCreator(testApp, member, creator.id).expect(204));

    expect(await getFollowerCount(testApp, creator.id)).toBe(1);
  });

  it('keeps the count exact while some users follow and others unfollow', async () => {
    const oldFollowers = await runInParallel(8, () => createUser(testApp.app));
    const newFollowers = await runInParallel(12, () => createUser(testApp.app));
    await Promise.all(oldFollowers.map((user) => followCreator(testApp, user, creator.id)));

    await Promise.all([
      ...newFollowers.map((user) => followCreator(testApp, user, creator.id).expect(204)),
      ...oldFollowers.map((user) => unfollowCreator(testApp, user, creator.id).expect(204)),
    ]);

    expect(await getFollowerCount(testApp, creator.id)).toBe(12);
  });

  it('rejects following oneself', async () => {
    const response = await followCreator(testApp, creator, creator.id.toUpperCase());

    expect(response.body).toMatchObject({ statusCode: 400, code: 'CANNOT_FOLLOW_SELF' });
  });

  it('returns 404 for following a member', async () => {
    const response = await followCreator(testApp, creator, member.id);

    expect(response.status).toBe(404);
  });
});
