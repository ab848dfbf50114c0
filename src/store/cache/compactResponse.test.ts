import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/constants/contract.generated';
import type { PlanDetailDto, PlanPinDto, SavedPlanListDto } from '@/store/api/api.generated';
import { compactPins } from '@/utils/cache/compactPins';
import { compactSavedPlans } from '@/utils/cache/compactSavedPlans';
import { getJsonByteCount } from '@/utils/cache/textSize';
import { HOUR_MS } from '@/utils/dates/madridTime';
import { createCityPositions, createPins } from '@test/factories/pin';
import {
  createOccurrence,
  createPhoto,
  createPlanDetail,
  createVenueDetail,
} from '@test/factories/plan';
import { createSavedPlanList } from '@test/factories/savedPlan';

import { PARTITIONS } from './cachePolicy';

const NOW = new Date('2027-02-09T11:00:00Z');

function createLongPlan(startsInHours: number): PlanDetailDto {
  const startsAt = new Date(NOW.getTime() + startsInHours * HOUR_MS).toISOString();
  return createPlanDetail({
    body: 'à'.repeat(LIMITS.bodyLength),
    photos: [createPhoto(), createPhoto()],
    occurrences: [createOccurrence({ startsAt })],
  });
}

function savePlans(plans: PlanDetailDto[]): SavedPlanListDto {
  return createSavedPlanList(...plans.map((plan) => ({ plan, collectionId: randomUUID() })));
}

describe('compactSavedPlans', () => {
  const { maxBytes } = PARTITIONS.savedPlans;

  it('keeps a list that fits unchanged', () => {
    const list = savePlans([createLongPlan(1)]);

    expect(compactSavedPlans(list, maxBytes, NOW)).toEqual(list);
  });

  it('fits all 2,000 saved plans into their partition', () => {
    const plans = Array.from({ length: LIMITS.savedPlansPerUser }, (_, index) =>
      createLongPlan(index),
    );

    const list = compactSavedPlans(savePlans(plans), maxBytes, NOW);

    expect(list.items).toHaveLength(LIMITS.savedPlansPerUser);
    expect(getJsonByteCount(list)).toBeLessThanOrEqual(maxBytes);
  });

  it('keeps the full detail of the soonest plan', () => {
    const soonestPlan = createLongPlan(1);
    const plans = [createLongPlan(-5), createLongPlan(48), soonestPlan];

    const list = compactSavedPlans(savePlans(plans), 20_000, NOW);

    expect(list.plans.filter((plan) => plan.body !== '')).toEqual([soonestPlan]);
  });

  it('omits past plans first, together with their rows', () => {
    const [pastPlan, venue, upcomingPlan] = [
      createLongPlan(-5),
      createVenueDetail(),
      createLongPlan(1),
    ];

    const list = compactSavedPlans(savePlans([pastPlan, venue, upcomingPlan]), 3_500, NOW);

    expect(list.items.map((item) => item.planId)).toEqual([venue.id, upcomingPlan.id]);
  });
});

describe('compactPins', () => {
  const { maxBytes } = PARTITIONS.pins;

  it('keeps 5,000 pins', () => {
    const items = createPins(createCityPositions(5_000));

    expect(compactPins({ items }, maxBytes).items).toHaveLength(5_000);
  });

  it('fits a sample of 50,000 pins into their partition', () => {
    const items: PlanPinDto[] = createPins(createCityPositions(50_000)).map((pin) => ({
      ...pin,
      id: randomUUID(),
    }));

    const pinList = compactPins({ items }, maxBytes);

    expect(getJsonByteCount(pinList)).toBeLessThanOrEqual(maxBytes);
    expect(items.indexOf(pinList.items[pinList.items.length - 1])).toBeGreaterThan(49_000);
  });
});
