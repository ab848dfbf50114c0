import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPhoto } from '../factories/photo';
import { createUser } from '../factories/user';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildOccurrence, parseHours, toInstant } from './support/schedules';

const fixture = setUpPlanFixture();

describe('GET /plans/:id', () => {
  it("contains every field of the plan's card", async () => {
    const { id } = await fixture.createPlan({ priceMin: 6.5, priceMax: 12, venueName: 'Rialto' });
    const [card] = await fixture.listPlans();

    const plan = await fixture.getPlan(id);

    expect(card).toMatchObject({ priceMin: 6.5, priceMax: 12, venueName: 'Rialto' });
    expect(plan).toMatchObject(card);
  });

  it('names the creator and does not reveal their email', async () => {
    const creator = await createUser(fixture.testApp.app, { role: 'creator', displayName: 'Pau' });
    const { id } = await fixture.createPlan({ creatorId: creator.id });

    const plan = await fixture.getPlan(id);

    expect(plan.creator).toEqual({ id: creator.id, displayName: 'Pau' });
  });

  it("keeps the creator's order of photos, with the first as the cover", async () => {
    const { app } = fixture.testApp;
    const { id: creatorId } = await createUser(app, { role: 'creator' });
    const olderPhoto = await createPhoto(app, { ownerId: creatorId });
    const photos = [await createPhoto(app, { ownerId: creatorId }), olderPhoto];
    const { id } = await fixture.createPlan({
      creatorId,
      photoKeys: photos.map((photo) => photo.photoKey),
    });

    expect(await fixture.getPlan(id)).toMatchObject({ photos, coverPhoto: photos[0] });
  });

  it('lists both ranges of a split shift in order', async () => {
    const { id } = await fixture.createPlan({
      openingHours: parseHours('Tue 16:30-20:00', 'Tue 10:00-14:00'),
    });

    const plan = await fixture.getPlan(id);

    expect(plan.openingHours).toEqual(parseHours('Tue 10:00-14:00', 'Tue 16:30-20:00'));
  });

  it('lists past and future occurrences by start, with their days', async () => {
    const { id } = await fixture.createPlan({
      occurrences: [buildOccurrence('02-13 23:00'), buildOccurrence('02-06 20:00')],
    });

    const plan = await fixture.getPlan(id);

    expect(plan.occurrences).toMatchObject([
      { startsAt: toInstant('02-06 20:00'), firstDay: '2027-02-06', lastDay: '2027-02-06' },
      { startsAt: toInstant('02-13 23:00'), firstDay: '2027-02-13', lastDay: '2027-02-14' },
    ]);
  });

  it('selects the last occurrence of a plan that has ended', async () => {
    const { id } = await fixture.createPlan({
      occurrences: [buildOccurrence('01-30 20:00'), buildOccurrence('02-06 20:00')],
    });

    const plan = await fixture.getPlan(id);

    expect(plan.occurrence?.startsAt).toBe(toInstant('02-06 20:00'));
  });

  it('returns 404 for an unknown id', async () => {
    const response = await fixture.testApp.api.get(`/plans/${randomUUID()}`);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
  });
});
