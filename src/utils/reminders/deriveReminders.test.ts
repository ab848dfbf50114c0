import { createOccurrence, createPlanDetail, createVenueDetail } from '@test/factories/plan';
import { createDatedPlan, createSavedPlanList } from '@test/factories/savedPlan';

import { deriveReminders } from './deriveReminders';

const NOW = new Date('2027-02-09T11:00:00Z');

describe('deriveReminders', () => {
  it.each([
    ['five hours ahead', '2027-02-09T16:00:00Z', '2027-02-09T14:00:00.000Z'],
    ['just after the clocks go forward', '2027-03-28T01:30:00Z', '2027-03-27T23:30:00.000Z'],
  ])('fires two hours before a start %s', (_label, startsAt, expectedTime) => {
    const list = createSavedPlanList({ plan: createDatedPlan(startsAt) });

    expect(deriveReminders(list, NOW, 'en')).toMatchObject([{ firesAt: expectedTime }]);
  });

  it.each([
    ['a start exactly two hours ahead', createDatedPlan('2027-02-09T13:00:00Z')],
    ['a venue', createVenueDetail()],
    ['an archived plan', { ...createDatedPlan('2027-02-13T20:00:00Z'), isAvailable: false }],
    [
      'a cancelled occurrence',
      createPlanDetail({
        occurrences: [createOccurrence({ startsAt: '2027-02-13T20:00:00Z', isCancelled: true })],
      }),
    ],
  ])('returns no reminder for %s', (_label, plan) => {
    expect(deriveReminders(createSavedPlanList({ plan }), NOW, 'en')).toEqual([]);
  });

  it('returns one reminder for an occurrence saved both by date and with no date', () => {
    const plan = createDatedPlan('2027-02-13T20:00:00Z');
    const list = createSavedPlanList({ plan }, { plan, occurrenceId: null });

    expect(deriveReminders(list, NOW, 'en')).toHaveLength(1);
  });

  it('follows the next occurrence of a plan saved with any date', () => {
    const plan = createDatedPlan(
      '2027-02-06T20:00:00Z',
      '2027-02-13T20:00:00Z',
      '2027-02-20T20:00:00Z',
    );

    const reminders = deriveReminders(createSavedPlanList({ plan, occurrenceId: null }), NOW, 'en');

    expect(reminders).toMatchObject([{ firesAt: '2027-02-13T18:00:00.000Z' }]);
  });

  it.each([
    ['en', 'Starts at 21:00 · La Cova · 6.50\u00a0€'],
    ['es', 'Empieza a las 21:00 · La Cova · 6,50\u00a0€'],
    ['ca', 'Comença a les 21:00 · La Cova · 6,50\u00a0€'],
  ] as const)('states the time, place and price in %s', (language, expectedBody) => {
    const plan = {
      ...createDatedPlan('2027-02-13T20:00:00Z'),
      venueName: 'La Cova',
      priceMin: 6.5,
    };

    expect(deriveReminders(createSavedPlanList({ plan }), NOW, language)).toMatchObject([
      { body: expectedBody },
    ]);
  });
});
