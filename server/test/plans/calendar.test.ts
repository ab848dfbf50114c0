import { describe, expect, it } from 'vitest';
import { setUpPlanFixture } from './support/plan-fixture';
import { buildDailyHours, buildOccurrence } from './support/schedules';

const fixture = setUpPlanFixture();

describe('GET /plans/calendar', () => {
  it.each([
    {
      start: '03-15 08:00',
      end: '03-19 23:00',
      month: '2027-03',
      days: ['15', '16', '17', '18', '19'],
    },
    { start: '02-12 20:00', end: '02-13 00:00', month: '2027-02', days: ['12'] },
    { start: '02-12 23:00', end: undefined, month: '2027-02', days: ['12', '13'] },
    { start: '02-01 00:30', end: undefined, month: '2027-02', days: ['01'] },
    { start: '02-27 10:00', end: '03-02 10:00', month: '2027-02', days: ['27', '28'] },
    { start: '02-27 10:00', end: '03-02 10:00', month: '2027-03', days: ['01', '02'] },
  ])('marks $days of $month for $start to $end', async ({ start, end, month, days }) => {
    await fixture.createPlan({ occurrences: [buildOccurrence(start, end)] });

    expect(await fixture.listDottedDays(month)).toEqual(days.map((day) => `${month}-${day}`));
  });

  it('counts a plan with two occurrences on one day once', async () => {
    await fixture.createPlan({
      occurrences: [buildOccurrence('02-13 11:00'), buildOccurrence('02-13 18:00')],
    });

    expect(await fixture.getCalendar('2027-02')).toMatchObject([{ planCount: 1 }]);
  });

  it("lists a day's most frequent category first", async () => {
    for (const category of ['event', 'kids', 'kids'] as const) {
      await fixture.createPlan({ category, occurrences: [buildOccurrence('02-13 11:00')] });
    }

    expect(await fixture.getCalendar('2027-02')).toEqual([
      { day: '2027-02-13', planCount: 3, categories: ['kids', 'event'] },
    ]);
  });

  it('does not count venues', async () => {
    await fixture.createPlan({ openingHours: buildDailyHours('10:00-20:00') });

    expect(await fixture.getCalendar('2027-02')).toEqual([]);
  });
});
