import { useNow } from '@/hooks/time/useNow';
import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import { useGetPlanQuery } from '@/store/api/plansApi';
import type { SaveTarget } from '@/store/slices/collectionPickerSlice';
import { getSaveDateOptions, type SaveDateOption } from '@/utils/collections/saveDateOptions';

import { useSavedPlans } from './useSavedPlans';

interface SaveDates {
  options: SaveDateOption[];
  /** The upcoming occurrence that `target` refers to, once a collection holds it. */
  savedOccurrence: OccurrenceDetailDto | null;
}

export function useSaveDates({ planId, occurrenceId }: SaveTarget): SaveDates {
  const now = useNow();
  const { currentData: plan } = useGetPlanQuery({ id: planId });
  const { entries = [] } = useSavedPlans();
  const planEntries = entries.filter((entry) => entry.plan.id === planId);
  const savedEntry = planEntries.find(({ savedPlan }) => savedPlan.occurrenceId === occurrenceId);

  return {
    options: getSaveDateOptions(plan?.occurrences ?? [], planEntries, occurrenceId, now),
    savedOccurrence: savedEntry?.status === 'upcoming' ? savedEntry.occurrence : null,
  };
}
