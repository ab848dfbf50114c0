import type { PlanDetailDto, SavedPlanDto, SavedPlanListDto } from '@/store/api/api.generated';

export type SavedPlanKey = Pick<SavedPlanDto, 'collectionId' | 'planId' | 'occurrenceId'>;

export function serializeSavedPlanKey({
  collectionId,
  planId,
  occurrenceId,
}: SavedPlanKey): string {
  return `${collectionId}/${planId}/${occurrenceId}`;
}

/** Keeps the plan's detail in `plans`, so that the removal can be undone without a request. */
export function removeFromSavedList(list: SavedPlanListDto, key: SavedPlanKey): SavedPlanListDto {
  const serializedKey = serializeSavedPlanKey(key);
  return {
    ...list,
    items: list.items.filter((item) => serializeSavedPlanKey(item) !== serializedKey),
  };
}

export function addToSavedList(
  list: SavedPlanListDto,
  savedPlan: SavedPlanDto,
  plan?: PlanDetailDto,
): SavedPlanListDto {
  const isPlanMissing = plan !== undefined && !list.plans.some(({ id }) => id === plan.id);
  return {
    items: [savedPlan, ...removeFromSavedList(list, savedPlan).items],
    plans: isPlanMissing ? [plan, ...list.plans] : list.plans,
  };
}

/** Whether `list` holds the plan and the occurrence that `key` refers to. */
export function hasSavedPlanDetail(
  list: SavedPlanListDto,
  { planId, occurrenceId }: SavedPlanKey,
): boolean {
  const plan = list.plans.find(({ id }) => id === planId);
  return (
    plan !== undefined && (!occurrenceId || plan.occurrences.some(({ id }) => id === occurrenceId))
  );
}
