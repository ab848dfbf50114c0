import { beforeEach, describe, expect, it } from 'vitest';
import type { SavedPlanListDto } from '../../src/collections/dto/saved-plan.dto';
import type { PlanDetailDto } from '../../src/plans/dto/plan-detail.dto';
import type { PlanContent } from '../../src/plans/plan-content';
import type { MyPlanDto } from '../../src/revisions/dto/my-plan.dto';
import { createPhoto } from '../factories/photo';
import { createUser, type TestUser } from '../factories/user';
import { FIRST_START, SECOND_START, setUpPublishingFixture } from './publishing-fixture';

const MOVED_START = '2027-02-13T17:00:00.000Z';
const CHANGES = {
  title: 'Edited',
  priceMin: 28,
  photoKeys: [],
  occurrences: [{ startsAt: MOVED_START }],
};

const fixture = setUpPublishingFixture();
let livePlan: PlanDetailDto;

beforeEach(async () => {
  const { photoKey } = await createPhoto(fixture.testApp.app, { ownerId: fixture.creator.id });
  livePlan = await fixture.createLivePlan({
    photoKeys: [photoKey],
    occurrences: [{ startsAt: FIRST_START }, { startsAt: SECOND_START }],
  });
});

function submitEdit(changes: Partial<PlanContent>): Promise<MyPlanDto> {
  return fixture.createSubmission({ planId: livePlan.id, ...changes });
}

async function publishEdit(changes: Partial<PlanContent>): Promise<PlanDetailDto> {
  await fixture.approveRevision(await submitEdit(changes)).expect(204);
  return fixture.getPublicPlan(livePlan.id);
}

describe('editing a live plan', () => {
  it('starts from the live content and photos', async () => {
    expect(await fixture.getMyPlan(livePlan.id)).toMatchObject({
      status: 'published',
      title: livePlan.title,
      photos: livePlan.photos,
      photoKeys: [livePlan.photos[0].photoKey],
    });
  });

  it('lists the plan once, as live with an edit pending', async () => {
    await submitEdit(CHANGES);

    expect(await fixture.listMyPlans()).toMatchObject([
      { status: 'pending', isLive: true, title: 'Edited' },
    ]);
  });

  it('leaves the live version untouched while the edit is pending', async () => {
    await submitEdit(CHANGES);

    expect(await fixture.getPublicPlan(livePlan.id)).toEqual(livePlan);
  });

  it('leaves the live version untouched when the edit is rejected', async () => {
    await fixture.rejectRevision(await submitEdit(CHANGES)).expect(204);

    expect(await fixture.getPublicPlan(livePlan.id)).toEqual(livePlan);
  });

  it('replaces the live version when the edit is approved', async () => {
    expect(await publishEdit(CHANGES)).toMatchObject({
      title: 'Edited',
      priceMin: 28,
      photos: [],
      occurrences: CHANGES.occurrences,
    });
  });

  it('returns to the live version when the edit is discarded', async () => {
    await submitEdit(CHANGES);

    await fixture.testApp.api
      .delete(`/me/plans/${livePlan.id}/revision`)
      .set(fixture.creator.headers);

    expect(await fixture.getMyPlan(livePlan.id)).toMatchObject({
      status: 'published',
      title: livePlan.title,
    });
  });

  it('keeps the ids of unchanged dates that are sent without them', async () => {
    const plan = await publishEdit({
      occurrences: [{ startsAt: SECOND_START }, { startsAt: FIRST_START }],
    });

    expect(plan.occurrences).toEqual(livePlan.occurrences);
  });
});

describe('a cancelled date', () => {
  it('leaves the public plan at once', async () => {
    const [first, second] = livePlan.occurrences;

    await fixture.cancelOccurrence(livePlan.id, first.id).expect(204);

    expect((await fixture.getPublicPlan(livePlan.id)).occurrences).toEqual([second]);
  });

  it("leaves the creator's and the reviewer's view of a pending edit", async () => {
    const [first, second] = livePlan.occurrences;
    await submitEdit({ occurrences: [first, second] });

    await fixture.cancelOccurrence(livePlan.id, first.id);

    const { revisions } = await fixture.getReviewQueue();
    expect(revisions[0].proposedPlan.occurrences).toEqual([second]);
    expect((await fixture.getMyPlan(livePlan.id)).occurrences).toMatchObject([{ id: second.id }]);
  });

  it('is not revived by an edit submitted before the cancellation', async () => {
    const [first, second] = livePlan.occurrences;
    const edit = await submitEdit({ occurrences: [first, second] });
    await fixture.cancelOccurrence(livePlan.id, first.id);

    await fixture.approveRevision(edit).expect(204);

    expect((await fixture.getPublicPlan(livePlan.id)).occurrences).toEqual([second]);
  });

  it('is not revived by a later edit that still holds it', async () => {
    const [first, second] = livePlan.occurrences;
    await fixture.cancelOccurrence(livePlan.id, first.id);

    const plan = await publishEdit({ occurrences: [first, second] });

    expect(plan.occurrences).toEqual([second]);
  });
});

describe("a member's saved date", () => {
  let member: TestUser;
  let occurrenceId: string;

  beforeEach(async () => {
    member = await createUser(fixture.testApp.app);
    occurrenceId = livePlan.occurrences[0].id;
    await fixture.testApp.api
      .put(`/me/saved-plans/${livePlan.id}`)
      .set(member.headers)
      .send({ occurrenceId });
  });

  async function getSavedPlan(): Promise<PlanDetailDto> {
    return (await fixture.getBody<SavedPlanListDto>('/me/saved-plans', member)).plans[0];
  }

  it('keeps its time while a move is pending', async () => {
    await submitEdit({ occurrences: [{ id: occurrenceId, startsAt: MOVED_START }] });

    expect((await getSavedPlan()).occurrences[0]).toMatchObject({
      id: occurrenceId,
      startsAt: FIRST_START,
    });
  });

  it('follows an approved move', async () => {
    await publishEdit({ occurrences: [{ id: occurrenceId, startsAt: MOVED_START }] });

    expect((await getSavedPlan()).occurrences).toMatchObject([
      { id: occurrenceId, startsAt: MOVED_START, isCancelled: false },
    ]);
  });

  it('is marked as cancelled when an approved edit removes it', async () => {
    await publishEdit({ occurrences: [{ startsAt: SECOND_START }] });

    expect((await getSavedPlan()).occurrences[0]).toMatchObject({
      id: occurrenceId,
      isCancelled: true,
    });
  });

  it("no longer carries the plan's texts once a reviewer archives it", async () => {
    await fixture.archivePlan(livePlan.id);

    expect(await getSavedPlan()).toMatchObject({
      title: livePlan.title,
      body: '',
      recommendation: '',
      websiteUrl: null,
    });
  });

  it('is marked as unavailable when the plan is archived', async () => {
    await fixture.deletePlan(livePlan.id);

    expect((await getSavedPlan()).isAvailable).toBe(false);
  });
});
