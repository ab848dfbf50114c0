import { describe, expect, it } from 'vitest';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildDailyHours, buildOccurrence, parseHours, toInstant } from './support/schedules';

const fixture = setUpPlanFixture();

describe('open status', () => {
  it.each([
    { now: '02-10 01:00', isOpen: true },
    { now: '02-10 03:00', isOpen: false },
  ])('is $isOpen on Wednesday at $now for Tuesday 20:00-02:00', async ({ now, isOpen }) => {
    const plan = await fixture.createPlan({ openingHours: parseHours('Tue 20:00-02:00') });

    fixture.setCurrentTime(toInstant(now));

    expect(await fixture.listPlans()).toMatchObject([{ openStatus: { isOpen } }]);
    expect(await fixture.getPlan(plan.id)).toMatchObject({ openStatus: { isOpen } });
    expect(await fixture.countPlans({ openNow: true })).toBe(isOpen ? 1 : 0);
  });

  it('is closed between two shifts, until the second one opens', async () => {
    await fixture.createPlan({ openingHours: parseHours('Tue 10:00-14:00', 'Tue 16:30-20:00') });
    fixture.setCurrentTime(toInstant('02-09 14:00'));

    const [plan] = await fixture.listPlans();

    expect(plan.openStatus).toEqual({ isOpen: false, changesAt: toInstant('02-09 16:30') });
  });

  it('is closed at 18:30Z in July for hours that end at 20:00', async () => {
    await fixture.createPlan({ openingHours: parseHours('Wed 10:00-20:00') });
    fixture.setCurrentTime('2027-07-14T18:30:00Z');

    const [plan] = await fixture.listPlans();

    expect(plan.openStatus?.isOpen).toBe(false);
  });

  it('opens at 10:00 on the wall clock on the day that clocks go forward', async () => {
    const { id } = await fixture.createPlan({ openingHours: parseHours('Sun 10:00-14:00') });
    fixture.setCurrentTime(toInstant('03-27 12:00'));

    const plan = await fixture.getPlan(id);

    expect(plan.openStatus).toEqual({ isOpen: false, changesAt: '2027-03-28T08:00:00.000Z' });
    expect(plan.openingHours).toMatchObject([{ opens: '10:00' }]);
  });

  it.each([
    { weekday: 'Monday', now: '02-15 01:00', isOpen: true },
    { weekday: 'Monday', now: '02-15 02:00', isOpen: false },
    { weekday: 'Sunday', now: '02-14 01:00', isOpen: false },
  ])('is $isOpen on $weekday $now for a Sunday row that ends at 02:00', async ({ now, isOpen }) => {
    await fixture.createPlan({ openingHours: parseHours('Sun 13:00-16:00', 'Sun 20:00-02:00') });

    fixture.setCurrentTime(toInstant(now));

    expect(await fixture.listPlans()).toMatchObject([{ openStatus: { isOpen } }]);
    expect(await fixture.countPlans({ openNow: true })).toBe(isOpen ? 1 : 0);
  });

  it('carries the closing instant, so that a cached list can expire its badge', async () => {
    await fixture.createPlan({ openingHours: parseHours('Tue 10:00-14:00') });
    fixture.setCurrentTime('2027-02-09T12:55:42.123Z');

    const [plan] = await fixture.listPlans();

    expect(plan.openStatus).toEqual({ isOpen: true, changesAt: toInstant('02-09 14:00') });
  });

  it('is null for a dated plan that is running', async () => {
    await fixture.createPlan({ occurrences: [buildOccurrence('02-09 11:00')] });

    expect(await fixture.listPlans()).toMatchObject([{ openStatus: null }]);
  });
});

describe('openNow', () => {
  it.each([
    { openNow: true, expected: ['Open'] },
    { openNow: false, expected: ['Running', 'Open', 'Closed'] },
  ])('lists $expected when it is $openNow', async ({ openNow, expected }) => {
    await fixture.createPlan({ title: 'Open', openingHours: buildDailyHours('10:00-14:00') });
    await fixture.createPlan({ title: 'Closed', openingHours: buildDailyHours('18:00-22:00') });
    await fixture.createPlan({ title: 'Running', occurrences: [buildOccurrence('02-09 11:00')] });

    expect(await fixture.listTitles({ openNow })).toEqual(expected);
  });
});

describe('venues under a date filter', () => {
  it.each([
    { hours: 'Tue 08:00-10:00', now: '02-09 12:00', planCount: 1 },
    { hours: 'Wed 10:00-14:00', now: '02-09 12:00', planCount: 0 },
    { hours: 'Mon 20:00-02:00', now: '02-09 01:00', planCount: 1 },
    { hours: 'Mon 20:00-02:00', now: '02-09 02:00', planCount: 0 },
  ])('counts $planCount in Today for $hours on Tuesday $now', async ({ hours, now, planCount }) => {
    await fixture.createPlan({ openingHours: parseHours(hours) });
    fixture.setCurrentTime(toInstant(now));

    expect(await fixture.countPlans({ datePreset: 'today' })).toBe(planCount);
  });

  it.each([
    { hours: 'Fri 10:00-18:00', now: '02-09 12:00', planCount: 0 },
    { hours: 'Fri 10:00-18:01', now: '02-09 12:00', planCount: 1 },
    { hours: 'Sun 23:30-02:00', now: '02-09 12:00', planCount: 1 },
    { hours: 'Mon 00:00-02:00', now: '02-09 12:00', planCount: 0 },
    { hours: 'Sat 10:00-14:00', now: '02-13 13:59', planCount: 1 },
    { hours: 'Sat 10:00-14:00', now: '02-13 14:00', planCount: 0 },
    { hours: 'Fri 20:00-02:00', now: '02-13 01:00', planCount: 1 },
  ])('counts $planCount in Weekend for $hours at $now', async ({ hours, now, planCount }) => {
    await fixture.createPlan({ openingHours: parseHours(hours) });
    fixture.setCurrentTime(toInstant(now));

    expect(await fixture.countPlans({ datePreset: 'weekend' })).toBe(planCount);
  });

  it('leaves a venue out of a day that only the end of the previous row reaches', async () => {
    await fixture.createPlan({ openingHours: parseHours('Wed 20:00-02:00') });

    expect(await fixture.listPlans({ startDate: '2027-02-11', endDate: '2027-02-11' })).toEqual([]);
  });

  it('returns every range of the first matching day', async () => {
    await fixture.createPlan({
      openingHours: parseHours('Fri 09:00-12:00', 'Thu 16:30-20:00', 'Thu 10:00-14:00'),
    });

    const [plan] = await fixture.listPlans({ startDate: '2027-02-10', endDate: '2027-02-20' });

    expect(plan.dayHours).toEqual({
      day: '2027-02-11',
      ranges: [
        { opens: '10:00', closes: '14:00' },
        { opens: '16:30', closes: '20:00' },
      ],
    });
  });

  it('skips the hours of a Friday that closes before the weekend starts', async () => {
    await fixture.createPlan({ openingHours: buildDailyHours('07:30-15:00') });

    const [plan] = await fixture.listPlans({ datePreset: 'weekend' });

    expect(plan.dayHours?.day).toBe('2027-02-13');
  });
});
