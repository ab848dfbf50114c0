import { selectSavedPlanIds } from '@/store/api/collectionsApi';
import { useAppSelector } from '@/store/hooks';

export function useIsPlanSaved(planId: string): boolean {
  return useAppSelector((state) => selectSavedPlanIds(state).has(planId));
}
