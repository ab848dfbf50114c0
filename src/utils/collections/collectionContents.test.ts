import { createVenueDetail } from '@test/factories/plan';
import {
  createDatedPlan,
  createSavedPlanList,
  DEFAULT_COLLECTION,
} from '@test/factories/savedPlan';

import {
  getCollectionContents,
  getCollectionPins,
  type CollectionContents,
} from './collectionContents';
import { getSavedEntries } from './savedEntries';

const NOW = new Date('2027-02-09T11:00:00Z');

function createContents(...saves: Parameters<typeof createSavedPlanList>): CollectionContents {
  return getCollectionContents(
    DEFAULT_COLLECTION,
    getSavedEntries(createSavedPlanList(...saves), NOW),
  );
}

describe('getCollectionContents', () => {
  it('orders upcoming plans by start, then venues, then past plans', () => {
    const pastPlan = createDatedPlan('2027-02-01T20:00:00Z');
    const venue = createVenueDetail();
    const laterPlan = createDatedPlan('2027-02-20T20:00:00Z');
    const nextPlan = createDatedPlan('2027-02-10T20:00:00Z');

    const { plans } = createContents(
      { plan: pastPlan },
      { plan: venue },
      { plan: laterPlan },
      { plan: nextPlan },
    );

    expect(plans).toEqual([nextPlan, laterPlan, venue, pastPlan]);
  });

  it('counts a plan once when two of its dates are saved', () => {
    const plan = createDatedPlan('2027-02-13T20:00:00Z', '2027-02-20T20:00:00Z');

    const { plans } = createContents({ plan }, { plan, occurrenceId: plan.occurrences[1].id });

    expect(plans).toHaveLength(1);
  });

  it('excludes the plans of other collections', () => {
    expect(createContents({ plan: createVenueDetail(), collectionId: 'other' }).plans).toEqual([]);
  });

  it('has no next occurrence when the only future plan is archived', () => {
    const plan = { ...createDatedPlan('2027-02-13T20:00:00Z'), isAvailable: false };

    expect(createContents({ plan }).nextOccurrence).toBeNull();
  });
});

describe('getCollectionPins', () => {
  it('returns one pin, with the earliest date, for a plan saved twice', () => {
    const plan = createDatedPlan('2027-02-13T20:00:00Z', '2027-02-20T20:00:00Z');

    const pins = getCollectionPins(
      createContents({ plan, occurrenceId: plan.occurrences[1].id }, { plan }),
    );

    expect(pins.map(({ entry }) => entry.occurrence)).toEqual([plan.occurrences[0]]);
  });

  it('returns no pin for an archived plan', () => {
    expect(
      getCollectionPins(createContents({ plan: createVenueDetail({ isAvailable: false }) })),
    ).toEqual([]);
  });
});
