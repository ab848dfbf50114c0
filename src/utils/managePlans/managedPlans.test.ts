import { createMyPlan } from '@test/factories/myPlan';

import type { MyPlanDto } from '@/store/api/api.generated';

import { formatManagedPlan } from './formatManagedPlan';
import {
  groupPlansByStatus,
  listPlanRemovals,
  mergeManagedPlans,
  type PlanRemoval,
} from './managedPlans';

const NOW = new Date('2027-02-09T11:00:00Z');
const localDraft = {
  planId: 'local-plan',
  updatedAt: '2027-02-08T10:00:00.000Z',
  values: { title: 'Night swim', category: null, photos: [] },
};

describe('mergeManagedPlans', () => {
  it('lists the statuses that await the creator first', () => {
    const statuses = ['archived', 'published', 'pending', 'draft', 'rejected'] as const;

    const plans = mergeManagedPlans(
      statuses.map((status) => createMyPlan({ status })),
      [],
    );

    expect(plans.map(({ status }) => status)).toEqual([...statuses].reverse());
  });

  it('lists a newer phone-only draft before a draft on the server', () => {
    const plans = mergeManagedPlans([createMyPlan({ title: 'Boat trip' })], [localDraft]);

    expect(plans.map(({ title }) => title)).toEqual(['Night swim', 'Boat trip']);
  });

  it("lists a plan with local changes once, with the server's status", () => {
    const serverPlan = createMyPlan({ id: localDraft.planId, status: 'published' });

    expect(mergeManagedPlans([serverPlan], [localDraft])).toMatchObject([
      { title: 'Night swim', status: 'published', hasLocalChanges: true },
    ]);
  });
});

describe('groupPlansByStatus', () => {
  it('puts a live plan with a pending edit in both groups', () => {
    const plans = mergeManagedPlans([createMyPlan({ status: 'pending', isLive: true })], []);

    expect(groupPlansByStatus(plans).map(({ status }) => status)).toEqual(['pending', 'published']);
  });
});

describe('listPlanRemovals', () => {
  it.each<[Partial<MyPlanDto>, PlanRemoval[]]>([
    [{ status: 'draft' }, ['delete']],
    [{ status: 'rejected' }, ['delete']],
    [{ status: 'published' }, ['archive']],
    [{ status: 'pending', isLive: true }, ['discardRevision', 'archive']],
    [{ status: 'archived' }, []],
    [{ status: 'pending', isArchived: true }, ['discardRevision']],
  ])('offers for %j: %j', (overrides, expectedRemovals) => {
    const [plan] = mergeManagedPlans([createMyPlan(overrides)], []);

    expect(listPlanRemovals(plan)).toEqual(expectedRemovals);
  });

  it('offers to discard local changes to a plan on the server', () => {
    const [plan] = mergeManagedPlans([createMyPlan({ id: localDraft.planId })], [localDraft]);

    expect(listPlanRemovals(plan)).toEqual(['discardLocalChanges', 'delete']);
  });
});

describe('formatManagedPlan', () => {
  const occurrences = ['2027-02-20', '2027-02-06', '2027-02-13'].map((day) => ({
    id: day,
    startsAt: `${day}T10:00:00Z`,
    endsAt: null,
  }));

  it.each<[string, Partial<MyPlanDto>]>([
    ['Sat 13 Feb · 11:00', { occurrences }],
    ['Today · 10:00–14:00', { openingHours: [{ weekday: 2, opens: '10:00', closes: '14:00' }] }],
    ['No upcoming dates', {}],
  ])('gives the schedule "%s"', (expectedDetail, overrides) => {
    const [plan] = mergeManagedPlans([createMyPlan(overrides)], []);

    expect(formatManagedPlan(plan, NOW, 'en').detail).toBe(expectedDetail);
  });
});
