import type { CollectionDto, PlanDetailDto, SavedPlanListDto } from '@/store/api/api.generated';
import { getReminderId } from '@/utils/reminders/deriveReminders';

import { createOccurrence, createPlanDetail } from './plan';

export const DEFAULT_COLLECTION: CollectionDto = {
  id: 'collection-1',
  name: 'Weekend',
  isDefault: false,
  planCount: 0,
  createdAt: '2027-01-01T00:00:00.000Z',
};

interface Save {
  plan: PlanDetailDto;
  /** Defaults to the plan's `occurrence`. */
  occurrenceId?: string | null;
  collectionId?: string;
}

export function createSavedPlanList(...saves: Save[]): SavedPlanListDto {
  return {
    items: saves.map(
      ({
        plan,
        occurrenceId = plan.occurrence?.id ?? null,
        collectionId = DEFAULT_COLLECTION.id,
      }) => ({
        collectionId,
        planId: plan.id,
        occurrenceId,
        reminderId: occurrenceId && getReminderId(occurrenceId),
        savedAt: DEFAULT_COLLECTION.createdAt,
      }),
    ),
    plans: [...new Set(saves.map(({ plan }) => plan))],
  };
}

export function createDatedPlan(...startTimes: string[]): PlanDetailDto {
  return createPlanDetail({
    occurrences: startTimes.map((startsAt) => createOccurrence({ startsAt })),
  });
}
