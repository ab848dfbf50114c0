import { describe, expect, it } from 'vitest';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildOccurrence, toInstant } from './support/schedules';

const fixture = setUpPlanFixture();

const SATURDAYS = ['02-06 20:00', '02-13 20:00', '02-20 20:00'].map((start) =>
  buildOccurrence(start),
);

describe('date filters', () => {
  it.each(['today', 'weekend'] as const)(
    'includes a running five-day plan in %s',
    async (datePreset) => {
      await fixture.createPlan({
        title: 'Falles',
        occurrences: [buildOccurrence('03-15 08:00', '03-19 23:00')],
      });
      fixture.setCurrentTime(toInstant('03-17 12:00'));

      expect(await fixture.listTitles({ datePreset })).toEqual(['Falles']);
    },
  );

  it.each([
    { start: '02-08 22:00', planCount: 0 },
    { start: '02-08 22:01', planCount: 1 },
    { start: '02-09 23:59', planCount: 1 },
    { start: '02-10 00:00', planCount: 0 },
  ])('lists $planCount in Today for a plan at $start with no end', async ({ start, planCount }) => {
    await fixture.createPlan({ occurrences: [buildOccurrence(start)] });

    expect(await fixture.listPlans({ datePreset: 'today' })).toHaveLength(planCount);
  });

  it.each([
    { name: 'ends on Friday at 18:00', start: '02-12 16:00', now: '02-09 12:00', planCount: 0 },
    { name: 'ends on Friday at 18:01', start: '02-12 16:01', now: '02-09 12:00', planCount: 1 },
    { name: 'starts on Sunday at 23:59', start: '02-14 23:59', now: '02-09 12:00', planCount: 1 },
    { name: 'starts on Monday at 00:00', start: '02-15 00:00', now: '02-09 12:00', planCount: 0 },
    { name: 'ended earlier this weekend', start: '02-13 10:00', now: '02-13 12:00', planCount: 0 },
    {
      name: 'is next weekend, on Sunday night',
      start: '02-20 10:00',
      now: '02-14 23:59',
      planCount: 0,
    },
    { name: 'is next weekend, on Monday', start: '02-20 10:00', now: '02-15 00:00', planCount: 1 },
  ])('lists $planCount in Weekend for a plan that $name', async ({ start, now, planCount }) => {
    await fixture.createPlan({ occurrences: [buildOccurrence(start)] });
    fixture.setCurrentTime(toInstant(now));

    expect(await fixture.listPlans({ datePreset: 'weekend' })).toHaveLength(planCount);
  });

  it.each([
    { query: { startDate: '2027-02-10', endDate: '2027-02-12' }, expected: ['02-10', '02-12'] },
    { query: { startDate: '2027-02-12' }, expected: ['02-12', '02-13'] },
    { query: { endDate: '2027-02-10' }, expected: ['02-09', '02-10'] },
  ])('lists $expected for $query', async ({ query, expected }) => {
    for (const day of ['02-08', '02-09', '02-10', '02-12', '02-13']) {
      await fixture.createPlan({ title: day, occurrences: [buildOccurrence(`${day} 20:00`)] });
    }

    expect(await fixture.listTitles(query)).toEqual(expected);
  });

  it.each([
    { day: '03-28', nextDay: '03-29' },
    { day: '10-31', nextDay: '11-01' },
  ])('ends $day at midnight although the clocks change', async ({ day, nextDay }) => {
    await fixture.createPlan({ title: 'Before', occurrences: [buildOccurrence(`${day} 23:30`)] });
    await fixture.createPlan({
      title: 'After',
      occurrences: [buildOccurrence(`${nextDay} 00:00`)],
    });

    const titles = await fixture.listTitles({ startDate: `2027-${day}`, endDate: `2027-${day}` });

    expect(titles).toEqual(['Before']);
  });

  it('leaves out a plan whose occurrences have all ended when there is no date filter', async () => {
    await fixture.createPlan({ occurrences: [buildOccurrence('02-09 10:00')] });

    expect(await fixture.listPlans()).toEqual([]);
    expect(await fixture.listPins()).toEqual([]);
  });
});

describe("a card's occurrence", () => {
  it('is the next one, and the plan appears once', async () => {
    await fixture.createPlan({ occurrences: SATURDAYS });

    const plans = await fixture.listPlans();

    expect(plans).toMatchObject([{ occurrence: { startsAt: toInstant('02-13 20:00') } }]);
  });

  it('is the first that matches the date filter', async () => {
    await fixture.createPlan({ occurrences: SATURDAYS });

    const plans = await fixture.listPlans({ startDate: '2027-02-14' });

    expect(plans).toMatchObject([{ occurrence: { startsAt: toInstant('02-20 20:00') } }]);
  });

  it('is the last match when every match has ended', async () => {
    await fixture.createPlan({ occurrences: SATURDAYS });
    fixture.setCurrentTime(toInstant('02-16 12:00'));

    const plans = await fixture.listPlans({ startDate: '2027-02-01', endDate: '2027-02-19' });

    expect(plans).toMatchObject([{ occurrence: { startsAt: toInstant('02-13 20:00') } }]);
  });

  it('has no end, and an effective end after two hours, when the creator gave none', async () => {
    await fixture.createPlan({ occurrences: [buildOccurrence('06-12 21:00')] });

    const [plan] = await fixture.listPlans();

    expect(plan.occurrence).toEqual({
      id: expect.any(String),
      startsAt: '2027-06-12T19:00:00.000Z',
      endsAt: null,
      effectiveEndsAt: '2027-06-12T21:00:00.000Z',
    });
  });
});
