import { describe, expect, it } from 'vitest';
import { createApplication } from '../factories/application';
import { createPhoto } from '../factories/photo';
import { FIRST_START, SECOND_START, setUpPublishingFixture } from './publishing-fixture';

const PAST_START = '2027-02-06T19:00:00.000Z';
const OPENING_HOURS = [
  { weekday: 2, opens: '20:00', closes: '02:00' },
  { weekday: 2, opens: '10:00', closes: '14:00' },
];

const fixture = setUpPublishingFixture();

describe('GET /review-queue', () => {
  it('lists no draft, withdrawn or decided revision', async () => {
    await fixture.createDraft({ planId: (await fixture.createSubmission()).id, title: 'Edited' });
    await fixture.approveRevision(await fixture.createSubmission());
    await fixture.rejectRevision(await fixture.createSubmission());

    expect(await fixture.getReviewQueue()).toEqual({
      revisions: [],
      applications: [],
      reports: [],
    });
  });

  it('orders plans by their next start, with venues last', async () => {
    await fixture.createSubmission({ title: 'Venue', openingHours: OPENING_HOURS });
    await fixture.createSubmission({
      title: 'Later',
      occurrences: [{ startsAt: PAST_START }, { startsAt: SECOND_START }],
    });
    await fixture.createSubmission({ title: 'Sooner', occurrences: [{ startsAt: FIRST_START }] });

    const { revisions } = await fixture.getReviewQueue();

    expect(revisions.map(({ proposedPlan }) => proposedPlan.title)).toEqual([
      'Sooner',
      'Later',
      'Venue',
    ]);
  });

  it('orders applications oldest first', async () => {
    await createApplication(fixture.testApp.app, { name: 'Older' });
    fixture.testApp.clock.advanceTime(1000);
    await createApplication(fixture.testApp.app, { name: 'Newer' });

    const { applications } = await fixture.getReviewQueue();

    expect(applications.map(({ name }) => name)).toEqual(['Older', 'Newer']);
  });

  it.each([
    [
      'a dated plan',
      { occurrences: [SECOND_START, PAST_START, FIRST_START].map((startsAt) => ({ startsAt })) },
    ],
    ['a venue', { openingHours: OPENING_HOURS }],
    ['a pin set by hand', { lat: 39.46233249817, lon: -0.37559251234 }],
  ])('previews %s exactly as the public gets it after approval', async (_description, content) => {
    const { photoKey } = await createPhoto(fixture.testApp.app, { ownerId: fixture.creator.id });
    const submission = await fixture.createSubmission({ ...content, photoKeys: [photoKey] });

    const { revisions } = await fixture.getReviewQueue();
    await fixture.approveRevision(submission);

    expect(revisions[0].proposedPlan).toEqual(await fixture.getPublicPlan(submission.id));
  });

  it('gives an edit the live version to compare with', async () => {
    const { id } = await fixture.createLivePlan({ priceMin: 25 });
    await fixture.createSubmission({ planId: id, priceMin: 28 });

    const { revisions } = await fixture.getReviewQueue();

    expect(revisions).toMatchObject([
      { planId: id, livePlan: { priceMin: 25 }, proposedPlan: { priceMin: 28 } },
    ]);
  });

  it('gives a new plan no live version', async () => {
    const { revisionId } = await fixture.createSubmission();

    expect((await fixture.getReviewQueue()).revisions).toMatchObject([
      { id: revisionId, livePlan: null },
    ]);
  });

  it('shows no email', async () => {
    await fixture.createSubmission();
    await createApplication(fixture.testApp.app);

    expect(JSON.stringify(await fixture.getReviewQueue())).not.toContain('@example.com');
  });
});
