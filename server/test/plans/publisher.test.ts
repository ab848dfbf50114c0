import { describe, expect, it } from 'vitest';
import type { PlanDetailDto } from '../../src/plans/dto/plan-detail.dto';
import type { PlanContent } from '../../src/plans/plan-content';
import { PlanPublisher } from '../../src/plans/plan-publisher';
import { PlanReader } from '../../src/plans/plan-reader';
import { buildPlanContent } from '../factories/plan';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildOccurrence, parseHours, toInstant } from './support/schedules';

const fixture = setUpPlanFixture();

function getPlanReader(): PlanReader {
  return fixture.testApp.app.get(PlanReader);
}

function createPlanWithTwoDates(): Promise<PlanDetailDto> {
  return fixture.createPlan({
    occurrences: [buildOccurrence('02-13 21:00'), buildOccurrence('02-20 21:00')],
  });
}

function publishEdit(plan: PlanDetailDto, content: Partial<PlanContent>): Promise<PlanDetailDto> {
  return fixture.createPlan({ planId: plan.id, creatorId: plan.creator?.id, ...content });
}

describe('publishPlan', () => {
  it('replaces every field of the content', async () => {
    const plan = await fixture.createPlan({ openingHours: parseHours('Mon 10:00-14:00') });
    const content = buildPlanContent({
      title: 'Mercat',
      category: 'market',
      language: 'ca',
      body: 'Fruita i verdura.',
      recommendation: 'Vine prompte.',
      venueName: 'Mercat de Russafa',
      websiteUrl: 'https://example.com/mercat',
      address: 'Plaça del Baró de Cortes',
      area: 'l-eixample',
      lat: 39.4621,
      lon: -0.3718,
      priceMin: 0,
      priceMax: 6.5,
      openingHours: parseHours('Tue 07:30-15:00'),
    });

    await publishEdit(plan, content);

    expect(await getPlanReader().findPlanContent(fixture.testApp.database, plan.id)).toEqual(
      content,
    );
  });

  it('replaces the searchable words', async () => {
    const plan = await fixture.createPlan({ title: 'Paella' });

    await publishEdit(plan, { title: 'Fideuà' });

    expect(await fixture.countPlans({ searchQuery: 'paella' })).toBe(0);
    expect(await fixture.countPlans({ searchQuery: 'fideua' })).toBe(1);
  });

  it('keeps the id of a moved occurrence', async () => {
    const plan = await createPlanWithTwoDates();
    const [first, second] = plan.occurrences;
    const moved = { id: second.id, startsAt: toInstant('02-11 19:00') };

    await publishEdit(plan, { occurrences: [first, moved] });

    expect(await fixture.listPlans()).toMatchObject([{ occurrence: moved }]);
    expect(await fixture.listDottedDays('2027-02')).toEqual(['2027-02-11', '2027-02-13']);
  });

  it('keeps a removed occurrence as cancelled', async () => {
    const plan = await createPlanWithTwoDates();
    const [first, second] = plan.occurrences;

    const editedPlan = await publishEdit(plan, { occurrences: [second] });

    expect(editedPlan.occurrences).toEqual([second]);
    expect(await getPlanReader().listOccurrenceDetails([first.id])).toEqual([
      { ...first, isCancelled: true },
    ]);
  });

  it('does not revive a cancelled occurrence', async () => {
    const plan = await createPlanWithTwoDates();
    const [first, second] = plan.occurrences;
    await fixture.cancelOccurrence(plan.id, first.id);

    const editedPlan = await publishEdit(plan, { occurrences: [first, second] });

    expect(editedPlan.occurrences).toEqual([second]);
  });

  it('turns a dated plan into a venue', async () => {
    const plan = await createPlanWithTwoDates();

    await publishEdit(plan, { openingHours: parseHours('Tue 10:00-14:00') });

    expect(await fixture.listPlans()).toMatchObject([
      { occurrence: null, openStatus: { isOpen: true } },
    ]);
  });

  it('turns a venue into a dated plan', async () => {
    const plan = await fixture.createPlan({ openingHours: parseHours('Tue 10:00-14:00') });
    const occurrence = buildOccurrence('02-13 21:00');

    await publishEdit(plan, { occurrences: [occurrence] });

    expect(await fixture.listPlans()).toMatchObject([{ occurrence, openStatus: null }]);
  });

  it("publishes nothing if an occurrence has another plan's id", async () => {
    const otherPlan = await fixture.createPlan({ title: 'Other' });

    const publication = fixture.createPlan({ occurrences: otherPlan.occurrences });

    await expect(publication).rejects.toThrow('occurrences_pkey');
    expect(await fixture.listTitles()).toEqual(['Other']);
  });

  it('rejects content with both occurrences and opening hours', async () => {
    const publication = fixture.createPlan({
      occurrences: [buildOccurrence('02-13 21:00')],
      openingHours: parseHours('Tue 10:00-14:00'),
    });

    await expect(publication).rejects.toThrow('both occurrences and openingHours');
  });
});

describe('cancelOccurrence', () => {
  it('makes the following occurrence the next one', async () => {
    const { id, occurrences } = await createPlanWithTwoDates();

    await fixture.cancelOccurrence(id, occurrences[0].id);

    expect(await fixture.listPlans()).toMatchObject([{ occurrence: { id: occurrences[1].id } }]);
  });

  it('removes the plan from the map when all dates are cancelled concurrently', async () => {
    const { id, occurrences } = await createPlanWithTwoDates();

    await Promise.all(occurrences.map((occurrence) => fixture.cancelOccurrence(id, occurrence.id)));

    expect(await fixture.listPins()).toEqual([]);
  });

  it("does not cancel another plan's occurrence", async () => {
    const plan = await fixture.createPlan();
    const otherPlan = await fixture.createPlan();

    const isFound = await fixture.cancelOccurrence(plan.id, otherPlan.occurrences[0].id);

    expect(isFound).toBe(false);
    expect(await fixture.getPlan(otherPlan.id)).toEqual(otherPlan);
  });
});

describe('archiveCreatorPlans', () => {
  it("keeps the plan readable by id after its creator's deletion", async () => {
    const { app, database } = fixture.testApp;
    const plan = await fixture.createPlan({ title: 'Paella' });
    const creatorId = plan.creator?.id ?? '';

    await database.transaction(async (transaction) => {
      await app.get(PlanPublisher).archiveCreatorPlans(transaction, creatorId);
      await transaction.query('DELETE FROM users WHERE id = $1', [creatorId]);
    });

    expect(await getPlanReader().listPlanDetails([plan.id])).toMatchObject([
      { title: 'Paella', creator: null, isAvailable: false },
    ]);
  });
});
