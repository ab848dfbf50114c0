import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import type { CreateApplicationDto } from '../../src/applications/dto/create-application.dto';
import { buildApplication } from '../factories/application';
import { createUser, type TestUser } from '../factories/user';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { setUpPublishingFixture } from './publishing-fixture';

const fixture = setUpPublishingFixture();
let member: TestUser;

beforeEach(async () => {
  member = await createUser(fixture.testApp.app, { displayName: null });
});

function postApplication(
  overrides: Partial<CreateApplicationDto> = {},
  user: TestUser = member,
): Test {
  return fixture.testApp.api
    .post('/applications')
    .set(user.headers)
    .send(buildApplication(overrides));
}

function postDecision(id: string, decision: 'approve' | 'reject', reason?: string): Test {
  const path = `/review-queue/applications/${id}/${decision}`;
  return fixture.testApp.api.post(path).set(fixture.reviewer.headers).send({ reason });
}

describe('applying to be a creator', () => {
  it('returns 404 before the first application', async () => {
    const response = await fixture.testApp.api.get('/me/application').set(member.headers);

    expect(response.status).toBe(404);
  });

  it('shows the application as pending', async () => {
    await postApplication().expect(201);

    expect(await fixture.getBody('/me/application', member)).toMatchObject({
      ...buildApplication(),
      status: 'pending',
      reason: null,
    });
  });

  it('sets a missing display name', async () => {
    await postApplication({ name: 'Neus Ferrer' });

    expect(await fixture.getBody('/me', member)).toMatchObject({
      displayName: 'Neus Ferrer',
      role: 'member',
    });
  });

  it('accepts one of several parallel applications', async () => {
    const responses = await runInParallel(4, () => postApplication());

    expect(countByStatus(responses)).toEqual({ 201: 1, 409: 3 });
  });

  it.each(['creator', 'reviewer'] as const)('returns 403 to a %s', async (role) => {
    expect((await postApplication({}, fixture[role])).status).toBe(403);
  });

  it.each([
    ['name', 'REQUIRED', { name: ' ' }],
    ['name', 'TOO_LONG', { name: 'a'.repeat(51) }],
    ['pitch', 'TOO_LONG', { pitch: 'a'.repeat(1001) }],
    ['links', 'INVALID_LINK', { links: ['http://example.com'] }],
    ['links', 'TOO_MANY', { links: Array(6).fill('https://example.com') }],
  ])('refuses %s as %s', async (field, code, overrides) => {
    expect((await postApplication(overrides)).body.fieldErrors).toMatchObject([{ field, code }]);
  });
});

describe('deciding on an application', () => {
  let applicationId: string;

  beforeEach(async () => {
    applicationId = (await postApplication()).body.id;
  });

  it('grants the creator role to a token issued before the approval', async () => {
    const earlierHeaders = member.headers;

    await postDecision(applicationId, 'approve').expect(204);

    expect((await fixture.testApp.api.get('/me/plans').set(earlierHeaders)).status).toBe(200);
  });

  it("builds the creator's page from the approved application", async () => {
    const { name, links, areaFocus } = buildApplication();

    await postDecision(applicationId, 'approve');

    expect(await fixture.getBody(`/creators/${member.id}`)).toMatchObject({
      displayName: name,
      socialLinks: links,
      areaFocus,
    });
  });

  it('shows the reason of a rejection', async () => {
    await postDecision(applicationId, 'reject', 'Tell us more.').expect(204);

    expect(await fixture.getBody('/me/application', member)).toMatchObject({
      status: 'rejected',
      reason: 'Tell us more.',
    });
  });

  it('allows a new application after a rejection', async () => {
    await postDecision(applicationId, 'reject', 'Tell us more.');

    await postApplication({ pitch: 'A longer pitch.' });

    expect(await fixture.getBody('/me/application', member)).toMatchObject({
      status: 'pending',
      pitch: 'A longer pitch.',
    });
  });

  it('requires a reason to reject', async () => {
    expect((await postDecision(applicationId, 'reject')).status).toBe(400);
  });

  it('returns 404 for an unknown id', async () => {
    expect((await postDecision(randomUUID(), 'approve')).status).toBe(404);
  });

  it('applies one decision when two reviewers decide at once', { repeats: 5 }, async () => {
    const otherReviewer = await createUser(fixture.testApp.app, { role: 'reviewer' });

    const [approval, rejection] = await Promise.all([
      postDecision(applicationId, 'approve').set(otherReviewer.headers),
      postDecision(applicationId, 'reject', 'Tell us more.'),
    ]);

    expect(countByStatus([approval, rejection])).toEqual({ 204: 1, 409: 1 });
    expect(await fixture.getBody('/me', member)).toMatchObject({
      role: approval.ok ? 'creator' : 'member',
    });
  });
});
