import { describe, expect, it } from 'vitest';
import { createUser } from '../factories/user';
import { countByStatus } from '../support/parallel-requests';
import { setUpPublishingFixture } from './publishing-fixture';

const fixture = setUpPublishingFixture();

describe('a new plan', () => {
  it.each([
    ['/plans', { items: [] }],
    ['/plans?searchQuery=torno', { items: [] }],
    ['/plans/pins', { items: [] }],
    ['/plans/count', { planCount: 0 }],
    ['/plans/calendar?month=2027-02', { items: [] }],
  ])('is absent from %s as a draft, pending or rejected', async (path, expectedBody) => {
    await fixture.createDraft({ title: 'Torno' });
    await fixture.createSubmission({ title: 'Torno' });
    await fixture.rejectRevision(await fixture.createSubmission({ title: 'Torno' })).expect(204);

    expect(await fixture.getBody(path)).toEqual(expectedBody);
  });

  it('has no public detail while pending', async () => {
    const { id } = await fixture.createSubmission();

    expect(await fixture.isPublic(id)).toBe(false);
  });

  it('is published with the submitted content on approval', async () => {
    const submission = await fixture.createSubmission({ priceMin: 6.5, priceMax: 14.99 });

    await fixture.approveRevision(submission).expect(204);

    expect(await fixture.getMyPlan(submission.id)).toMatchObject({
      ...submission,
      status: 'published',
      isLive: true,
      revisionId: null,
      liveOccurrences: submission.occurrences,
    });
  });

  it('keeps its content and shows the reason after a rejection', async () => {
    const submission = await fixture.createSubmission();

    await fixture.rejectRevision(submission, 'Add a photo.').expect(204);

    expect(await fixture.listMyPlans()).toEqual([
      { ...submission, status: 'rejected', rejectReason: 'Add a photo.' },
    ]);
  });

  it('is submitted again as a new revision after a rejection', async () => {
    const submission = await fixture.createSubmission();
    await fixture.rejectRevision(submission);

    const { body } = await fixture.submitPlan(submission.id);

    expect(body).toMatchObject({ status: 'pending', rejectReason: null });
    expect(body.revisionId).not.toBe(submission.revisionId);
  });
});

describe('deciding on a revision', () => {
  it('requires a reason to reject', async () => {
    const response = await fixture.rejectRevision(await fixture.createSubmission(), '  ');

    expect(response.body.fieldErrors).toMatchObject([{ field: 'reason', code: 'REQUIRED' }]);
  });

  it('returns 404 for a draft', async () => {
    const response = await fixture.approveRevision(await fixture.createDraft());

    expect(response.status).toBe(404);
  });

  it("returns 404 after the creator's account is deleted", async () => {
    const submission = await fixture.createSubmission();
    await fixture.testApp.api.delete('/me').set(fixture.creator.headers);

    const response = await fixture.approveRevision(submission);

    expect(response.status).toBe(404);
  });

  it.each(['approveRevision', 'rejectRevision'] as const)(
    'returns 409 after %s',
    async (firstDecision) => {
      const submission = await fixture.createSubmission();
      await fixture[firstDecision](submission);

      const response = await fixture.approveRevision(submission);

      expect(response.body).toMatchObject({ statusCode: 409, code: 'ALREADY_DECIDED' });
    },
  );

  it('applies one decision when two reviewers decide at once', { repeats: 5 }, async () => {
    const submission = await fixture.createSubmission();
    const otherReviewer = await createUser(fixture.testApp.app, { role: 'reviewer' });

    const [approval, rejection] = await Promise.all([
      fixture.approveRevision(submission, otherReviewer),
      fixture.rejectRevision(submission),
    ]);

    expect(countByStatus([approval, rejection])).toEqual({ 204: 1, 409: 1 });
    expect(await fixture.isPublic(submission.id)).toBe(approval.ok);
  });

  it('cannot approve an edit made after the reviewer opened the plan', async () => {
    const openedSubmission = await fixture.createSubmission({ title: 'Seen' });
    await fixture.createSubmission({ planId: openedSubmission.id, title: 'Unseen' });

    const response = await fixture.approveRevision(openedSubmission);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'REVISION_WITHDRAWN' });
    expect(await fixture.isPublic(openedSubmission.id)).toBe(false);
  });

  it('keeps an edit that races the approval as an unpublished draft', { repeats: 5 }, async () => {
    const submission = await fixture.createSubmission({ title: 'Seen' });

    const [approval] = await Promise.all([
      fixture.approveRevision(submission),
      fixture.savePlan(submission.id, { ...submission, title: 'Unseen' }),
    ]);

    expect(await fixture.getBody('/plans/count?searchQuery=unseen')).toEqual({ planCount: 0 });
    expect(await fixture.getMyPlan(submission.id)).toMatchObject({
      title: 'Unseen',
      status: 'draft',
      isLive: approval.ok,
    });
  });
});
