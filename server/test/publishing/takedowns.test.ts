import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../support/database-search';
import { setUpPublishingFixture } from './publishing-fixture';

const fixture = setUpPublishingFixture();

describe('deleting a plan that was never published', () => {
  it.each(['createDraft', 'createSubmission'] as const)(
    'erases it after %s',
    async (createPlan) => {
      const { id } = await fixture[createPlan]({ title: 'Torno' });

      await fixture.deletePlan(id).expect(204);

      expect(await fixture.listMyPlans()).toEqual([]);
      expect(await findTablesContaining(fixture.testApp.database, 'Torno')).toEqual([]);
    },
  );

  it('withdraws its pending revision', async () => {
    const submission = await fixture.createSubmission();

    await fixture.deletePlan(submission.id);

    expect((await fixture.approveRevision(submission)).body.code).toBe('REVISION_WITHDRAWN');
  });
});

describe.each([
  ['creator', 'deletePlan'],
  ['reviewer', 'archivePlan'],
] as const)('archiving as the %s', (_role, archivePlan) => {
  it('takes the plan down at once', async () => {
    const { id } = await fixture.createLivePlan();

    await fixture[archivePlan](id).expect(204);

    expect(await fixture.isPublic(id)).toBe(false);
  });

  it('withdraws a pending edit', async () => {
    const { id } = await fixture.createLivePlan();
    const edit = await fixture.createSubmission({ planId: id });

    await fixture[archivePlan](id);

    expect((await fixture.approveRevision(edit)).body).toMatchObject({
      statusCode: 409,
      code: 'REVISION_WITHDRAWN',
    });
  });

  it('keeps the content of the withdrawn edit', async () => {
    const { id } = await fixture.createLivePlan();
    await fixture.createSubmission({ planId: id, title: 'Edited' });

    await fixture[archivePlan](id);

    expect(await fixture.getMyPlan(id)).toMatchObject({
      status: 'archived',
      isLive: false,
      isArchived: true,
      title: 'Edited',
    });
  });

  it('prevails over a concurrent approval', { repeats: 5 }, async () => {
    const { id } = await fixture.createLivePlan();
    const edit = await fixture.createSubmission({ planId: id });

    await Promise.all([fixture.approveRevision(edit), fixture[archivePlan](id).expect(204)]);

    expect(await fixture.isPublic(id)).toBe(false);
  });
});

describe('a plan that a reviewer archived', () => {
  it("shows the reviewer's reason to its creator", async () => {
    const { id } = await fixture.createLivePlan();

    await fixture.archivePlan(id, 'The venue closed.');

    expect((await fixture.getMyPlan(id)).archiveReason).toBe('The venue closed.');
  });

  it('shows that reason in the queue when it is submitted again', async () => {
    const { id } = await fixture.createLivePlan();
    await fixture.archivePlan(id, 'The venue closed.');

    await fixture.createSubmission({ planId: id });

    expect((await fixture.getReviewQueue()).revisions).toMatchObject([
      { archiveReason: 'The venue closed.', livePlan: { isAvailable: false } },
    ]);
  });

  it("loses the reason, which addresses the creator, with the creator's account", async () => {
    const { api, database } = fixture.testApp;
    const { id } = await fixture.createLivePlan();
    await fixture.archivePlan(id, 'Neus, the venue closed.');

    await api.delete('/me').set(fixture.creator.headers).expect(204);

    expect(await findTablesContaining(database, 'Neus')).toEqual([]);
  });

  it('is published again by a new approval', async () => {
    const { id } = await fixture.createLivePlan();
    await fixture.archivePlan(id);

    await fixture.approveRevision(await fixture.createSubmission({ planId: id }));

    expect(await fixture.getMyPlan(id)).toMatchObject({ status: 'published', archiveReason: null });
  });
});

describe('refused takedowns', () => {
  it('returns 404 when a reviewer archives a plan that was never published', async () => {
    const { id } = await fixture.createSubmission();

    expect((await fixture.archivePlan(id)).status).toBe(404);
  });

  it("returns 404 when a date is cancelled through another plan's id", async () => {
    const { id } = await fixture.createLivePlan();
    const otherPlan = await fixture.createLivePlan();

    expect((await fixture.cancelOccurrence(id, otherPlan.occurrences[0].id)).status).toBe(404);
  });
});
