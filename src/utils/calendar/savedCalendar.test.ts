import { createOccurrence, createPlanDetail, createVenueDetail } from '@test/factories/plan';
import { createSavedPlanList } from '@test/factories/savedPlan';
import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';
import * as fc from 'fast-check';

import type { PlanDetailDto } from '@/store/api/api.generated';
import { getSavedEntries, type SavedEntry } from '@/utils/collections/savedEntries';
import { HOUR_MS } from '@/utils/dates/madridTime';

import { listMonthDays } from './monthGrid';
import { getSavedCalendarDays, getSavedDayPlans } from './savedCalendar';

const NOW = new Date('2027-02-09T12:00+01:00');

/** Saves plan once per element of occurrenceIndexes, where null means "Any date". */
function createEntries(
  plan: PlanDetailDto,
  occurrenceIndexes: (number | null)[],
  now = NOW,
): SavedEntry[] {
  const saves = occurrenceIndexes.map((occurrenceIndex, index) => ({
    collectionId: `collection-${index}`,
    plan,
    occurrenceId: occurrenceIndex === null ? null : (plan.occurrences[occurrenceIndex]?.id ?? null),
  }));
  return getSavedEntries(createSavedPlanList(...saves), now);
}

function listDottedDays(entries: SavedEntry[], month: string): number[] {
  return getSavedCalendarDays(entries, month).map(({ day }) => Number(day.slice(-2)));
}

describe.each(PHONE_TIME_ZONES)('the dots of My plans with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it.each([
    ['2027-03-15T08:00+01:00', '2027-03-19T23:00+01:00', [15, 16, 17, 18, 19]],
    ['2027-02-12T20:00+01:00', '2027-02-13T00:00+01:00', [12]],
  ])('marks an occurrence from %s to %s on the days %j', (startsAt, endsAt, expectedDays) => {
    const plan = createPlanDetail({ occurrences: [createOccurrence({ startsAt, endsAt })] });

    expect(listDottedDays(createEntries(plan, [0]), startsAt.slice(0, 7))).toEqual(expectedDays);
  });

  it('marks a plan saved with any date on its next occurrence only', () => {
    const occurrences = ['06', '13', '20'].map((day) =>
      createOccurrence({ startsAt: `2027-02-${day}T18:00+01:00` }),
    );

    const entries = createEntries(createPlanDetail({ occurrences }), [null]);

    expect(listDottedDays(entries, '2027-02')).toEqual([13]);
  });
});

describe('getSavedDayPlans', () => {
  const SATURDAY = '2027-02-13';
  const occurrence = createOccurrence({ startsAt: `${SATURDAY}T18:00+01:00` });

  it('lists dated plans by start, then the venues that open on the day', () => {
    const morningOccurrence = createOccurrence({ startsAt: `${SATURDAY}T10:00+01:00` });
    const entries = [
      createVenueDetail({
        title: 'Saturday venue',
        openingHours: [{ weekday: 6, opens: '09:00', closes: '14:00' }],
      }),
      createVenueDetail({
        title: 'Friday venue',
        openingHours: [{ weekday: 5, opens: '20:00', closes: '02:00' }],
      }),
      createPlanDetail({ title: 'Evening', occurrences: [occurrence] }),
      createPlanDetail({ title: 'Morning', occurrences: [morningOccurrence] }),
    ].flatMap((plan) => createEntries(plan, [null]));

    const titles = getSavedDayPlans(entries, SATURDAY).map(({ title }) => title);

    expect(titles).toEqual(['Morning', 'Evening', 'Saturday venue']);
  });

  it('lists an occurrence once however many collections hold it', () => {
    const entries = createEntries(createPlanDetail({ occurrences: [occurrence] }), [0, 0, null]);

    expect(getSavedDayPlans(entries, SATURDAY)).toHaveLength(1);
  });

  it.each([
    ['a cancelled occurrence', { occurrences: [{ ...occurrence, isCancelled: true }] }],
    ['an archived plan', { occurrences: [occurrence], isAvailable: false }],
  ])('omits %s', (_name, overrides) => {
    const entries = createEntries(createPlanDetail(overrides), [0]);

    expect(getSavedDayPlans(entries, SATURDAY)).toEqual([]);
  });
});

describe('generated saved plans around the March clock change', () => {
  const RANGE_START = Date.parse('2027-02-25T00:00Z');
  const occurrenceArbitrary = fc
    .tuple(fc.nat(38 * 24), fc.option(fc.integer({ min: 1, max: 120 })), fc.boolean())
    .map(([startHour, hourCount, isCancelled]) => {
      const startTime = RANGE_START + startHour * HOUR_MS;
      const endsAt =
        hourCount === null ? null : new Date(startTime + hourCount * HOUR_MS).toISOString();
      return createOccurrence({ startsAt: new Date(startTime).toISOString(), endsAt, isCancelled });
    });
  const entriesArbitrary = fc
    .tuple(
      fc.array(occurrenceArbitrary, { maxLength: 4 }),
      fc.boolean(),
      fc.array(fc.option(fc.nat(3))),
    )
    .map(([occurrences, isAvailable, occurrenceIndexes]) => {
      occurrences.sort((first, second) => first.startsAt.localeCompare(second.startsAt));
      const plan =
        occurrences.length > 0
          ? createPlanDetail({ occurrences, isAvailable })
          : createVenueDetail();
      return createEntries(plan, occurrenceIndexes, new Date('2027-03-10T12:00Z'));
    });

  it('gives a day a dot exactly when its list has a dated plan, with the same count', () => {
    const property = fc.property(fc.array(entriesArbitrary), (entryGroups) => {
      const entries = entryGroups.flat();

      const listedCounts = listMonthDays('2027-03')
        .map((day) => ({
          day,
          planCount: getSavedDayPlans(entries, day).filter((plan) => plan.occurrence).length,
        }))
        .filter(({ planCount }) => planCount > 0);
      const dottedDays = getSavedCalendarDays(entries, '2027-03').filter(
        ({ categories }) => categories.length > 0,
      );

      expect(dottedDays).toMatchObject(listedCounts);
    });

    fc.assert(property, { seed: 20270328, numRuns: 200 });
  });
});
