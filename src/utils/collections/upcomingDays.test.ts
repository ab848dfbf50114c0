import { createOccurrence, createPlanDetail } from '@test/factories/plan';
import { createDatedPlan, createSavedPlanList } from '@test/factories/savedPlan';

import { formatUpcomingTime } from './formatSavedLabels';
import { getSavedEntries } from './savedEntries';
import { groupUpcomingByDay, type UpcomingDay } from './upcomingDays';

const NOW = new Date('2027-02-09T11:00:00Z');

function createUpcomingDays(...saves: Parameters<typeof createSavedPlanList>): UpcomingDay[] {
  return groupUpcomingByDay(getSavedEntries(createSavedPlanList(...saves), NOW), NOW);
}

describe('groupUpcomingByDay', () => {
  it('lists a plan saved with any date once, on its next date', () => {
    const plan = createDatedPlan(
      '2027-02-06T20:00:00Z',
      '2027-02-13T20:00:00Z',
      '2027-02-20T20:00:00Z',
    );

    expect(createUpcomingDays({ plan, occurrenceId: null })).toMatchObject([
      { day: '2027-02-13', entries: [{ plan }] },
    ]);
  });

  it('lists an occurrence that started on an earlier day under today', () => {
    const occurrence = createOccurrence({
      startsAt: '2027-02-05T09:00:00Z',
      endsAt: '2027-02-12T19:00:00Z',
    });

    expect(
      createUpcomingDays({ plan: createPlanDetail({ occurrences: [occurrence] }) }),
    ).toMatchObject([{ day: '2027-02-09' }]);
  });

  it('keeps a cancelled future occurrence', () => {
    const occurrence = createOccurrence({ startsAt: '2027-02-13T20:00:00Z', isCancelled: true });

    expect(
      createUpcomingDays({ plan: createPlanDetail({ occurrences: [occurrence] }) }),
    ).toMatchObject([{ entries: [{ status: 'cancelled' }] }]);
  });

  it('omits an occurrence that has ended', () => {
    expect(createUpcomingDays({ plan: createDatedPlan('2027-02-09T09:00:00Z') })).toEqual([]);
  });
});

describe('formatUpcomingTime', () => {
  it.each([
    ['2027-02-09T10:30:00Z', 'On now'],
    ['2027-02-09T11:25:00Z', '12:25 · in 25 min'],
    ['2027-02-09T14:15:00Z', '15:15 · in 3 h'],
    ['2027-02-10T09:00:00Z', '10:00'],
  ])('labels a start at %s as "%s"', (startsAt, expectedLabel) => {
    const [{ entries }] = createUpcomingDays({ plan: createDatedPlan(startsAt) });

    expect(formatUpcomingTime(entries[0], NOW, 'en')).toBe(expectedLabel);
  });
});
