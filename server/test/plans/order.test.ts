import { describe, expect, it } from 'vitest';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildDailyHours, buildOccurrence, toInstant } from './support/schedules';

const fixture = setUpPlanFixture();

const SATURDAY = { startDate: '2027-02-13', endDate: '2027-02-13' };

async function createDatedPlan(title: string, start: string, end?: string): Promise<void> {
  await fixture.createPlan({ title, occurrences: [buildOccurrence(start, end)] });
}

async function createVenue(title: string, dailyRange: string): Promise<void> {
  await fixture.createPlan({ title, openingHours: buildDailyHours(dailyRange) });
}

async function createPlanInEachTier(): Promise<void> {
  await createDatedPlan('Ended', '02-09 08:00');
  await createVenue('Open', '10:00-14:00');
  await createVenue('Closed', '18:00-22:00');
  await createDatedPlan('Exhibition', '01-15 10:00', '03-01 20:00');
  await createDatedPlan('Tonight', '02-09 21:00');
  await createDatedPlan('Running', '02-09 11:00');
}

describe('list order', () => {
  it('has dated plans by start, then venues and long runs, then ended plans', async () => {
    await createPlanInEachTier();

    const titles = await fixture.listTitles({ datePreset: 'today' });

    expect(titles).toEqual(['Running', 'Tonight', 'Open', 'Exhibition', 'Closed', 'Ended']);
  });

  it('has every dated plan before the venues with sort=datedFirst', async () => {
    await createPlanInEachTier();

    const titles = await fixture.listTitles({ datePreset: 'today', sort: 'datedFirst' });

    expect(titles).toEqual(['Running', 'Tonight', 'Exhibition', 'Ended', 'Open', 'Closed']);
  });

  it("shows a future day's own occurrence, not the night before's, with sort=datedFirst", async () => {
    await fixture.createPlan({
      occurrences: [buildOccurrence('02-12 22:30'), buildOccurrence('02-13 22:30')],
    });

    const plans = await fixture.listPlans({ ...SATURDAY, sort: 'datedFirst' });

    expect(plans).toMatchObject([{ occurrence: { startsAt: toInstant('02-13 22:30') } }]);
  });

  it('has plans that start on a future day before continuing ones with sort=datedFirst', async () => {
    await createDatedPlan('Friday night', '02-12 22:30');
    await createDatedPlan('Saturday', '02-13 20:00');

    const titles = await fixture.listTitles({ ...SATURDAY, sort: 'datedFirst' });

    expect(titles).toEqual(['Saturday', 'Friday night']);
  });

  it('has the most recently published venue first', async () => {
    await createVenue('Older', '10:00-14:00');
    fixture.setCurrentTime(toInstant('02-09 12:01'));
    await createVenue('Newer', '10:00-14:00');

    expect(await fixture.listTitles()).toEqual(['Newer', 'Older']);
  });
});

describe('paging', () => {
  it('has no cursor on a last page that is exactly full', async () => {
    await createDatedPlan('First', '02-10 10:00');
    await createVenue('Second', '10:00-14:00');

    const page = await fixture.getPage({ limit: 2 });

    expect(page).toEqual({ items: [expect.anything(), expect.anything()] });
  });

  it('answers 304 for an unchanged page that has a cursor', async () => {
    await createPlanInEachTier();
    const { api, clock } = fixture.testApp;
    const { headers } = await api.get('/plans?limit=2');

    clock.advanceTime(30_000);
    const response = await api.get('/plans?limit=2').set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('keeps the order of the first page when time passes between pages', async () => {
    await createPlanInEachTier();
    const { nextCursor } = await fixture.getPage({ datePreset: 'today', limit: 3 });

    fixture.setCurrentTime(toInstant('02-10 19:00'));
    const titles = await fixture.listTitles({ datePreset: 'today', cursor: nextCursor });

    expect(titles).toEqual(['Exhibition', 'Closed', 'Ended']);
  });

  it('gives the current open status on a later page', async () => {
    await createDatedPlan('First', '02-10 10:00');
    await createVenue('Second', '10:00-14:00');
    const { nextCursor } = await fixture.getPage({ limit: 1 });

    fixture.setCurrentTime(toInstant('02-09 14:05'));
    const plans = await fixture.listPlans({ cursor: nextCursor });

    expect(plans).toMatchObject([{ openStatus: { isOpen: false } }]);
  });

  it('repeats no plan when an earlier one is published between pages', async () => {
    await createDatedPlan('First', '02-11 10:00');
    await createDatedPlan('Second', '02-12 10:00');
    const { nextCursor } = await fixture.getPage({ limit: 1 });

    await createDatedPlan('Earlier', '02-10 10:00');

    expect(await fixture.listTitles({ cursor: nextCursor })).toEqual(['Second']);
  });
});
