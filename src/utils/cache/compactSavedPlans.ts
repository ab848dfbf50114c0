import type { PlanDetailDto, SavedPlanListDto } from '@/store/api/api.generated';
import { hasPassed } from '@/utils/dates/madridTime';

import { getJsonByteCount } from './textSize';

const SEPARATOR_BYTES = 1;

/** Orders upcoming plans by start, then venues, then past and archived plans. */
function getSortKey({ isAvailable, occurrence }: PlanDetailDto, now: Date): number {
  const hasEnded = occurrence !== null && hasPassed(occurrence.effectiveEndsAt, now);
  if (hasEnded || !isAvailable) return Number.MAX_SAFE_INTEGER;
  return occurrence ? Date.parse(occurrence.startsAt) : Number.MAX_SAFE_INTEGER - 1;
}

/** Keeps what a collection row, a reminder and directions need. */
function abridgePlan(plan: PlanDetailDto, savedOccurrenceIds: Set<string | null>): PlanDetailDto {
  const { occurrence, occurrences } = plan;
  return {
    ...plan,
    body: '',
    photos: [],
    occurrences: occurrences.filter(
      ({ id }) => id === occurrence?.id || savedOccurrenceIds.has(id),
    ),
  };
}

/**
 * Reduces the saved plans to at most `maxBytes` of JSON. The least urgent plans are abridged first,
 * and are omitted only if the list exceeds `maxBytes` with every plan abridged.
 */
export function compactSavedPlans(
  savedPlans: SavedPlanListDto,
  maxBytes: number,
  now: Date,
): SavedPlanListDto {
  if (getJsonByteCount(savedPlans) <= maxBytes) return savedPlans;

  const { items } = savedPlans;
  const savedOccurrenceIds = new Set(items.map((item) => item.occurrenceId));
  const sortedPlans = [...savedPlans.plans].sort(
    (left, right) => getSortKey(left, now) - getSortKey(right, now),
  );
  let freeBytes = maxBytes - getJsonByteCount({ items, plans: [] });

  const plans: PlanDetailDto[] = [];
  for (const plan of sortedPlans) {
    const abridgedPlan = abridgePlan(plan, savedOccurrenceIds);
    freeBytes -= getJsonByteCount(abridgedPlan) + SEPARATOR_BYTES;
    if (freeBytes < 0) break;
    plans.push(abridgedPlan);
  }

  for (const [index, abridgedPlan] of plans.entries()) {
    freeBytes -= getJsonByteCount(sortedPlans[index]) - getJsonByteCount(abridgedPlan);
    if (freeBytes < 0) break;
    plans[index] = sortedPlans[index];
  }

  const planIds = new Set(plans.map((plan) => plan.id));
  return { items: items.filter((item) => planIds.has(item.planId)), plans };
}
