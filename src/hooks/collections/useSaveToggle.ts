import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { showErrorToast } from '@/services/errorToast';
import { playLightHaptic } from '@/services/haptics';
import { useAppDispatch } from '@/store/hooks';
import type { SaveTarget } from '@/store/slices/collectionPickerSlice';
import { removeSavedPlan, savePlan } from '@/store/thunks/savedPlanThunks';
import type { CollectionContents } from '@/utils/collections/collectionContents';

interface SaveToggle {
  isSaved: boolean;
  isOtherDateSaved: boolean;
  toggleSave: () => void;
}

/** The saved state of `target` in one collection. */
export function useSaveToggle(
  { collection, sections }: CollectionContents,
  target: SaveTarget,
): SaveToggle {
  const dispatch = useAppDispatch();
  // A save and a removal in flight together could reach the server in either order.
  const runExclusively = useExclusiveTask();
  const savedPlans = Object.values(sections)
    .flat()
    .map(({ savedPlan }) => savedPlan)
    .filter(({ planId }) => planId === target.planId);
  const savedPlan = savedPlans.find(({ occurrenceId }) => occurrenceId === target.occurrenceId);

  async function toggleSave(): Promise<void> {
    playLightHaptic();
    const write = savedPlan
      ? removeSavedPlan(savedPlan)
      : savePlan({ ...target, collectionId: collection.id });
    await dispatch(write).catch(showErrorToast);
  }

  return {
    isSaved: savedPlan !== undefined,
    isOtherDateSaved: !savedPlan && savedPlans.length > 0,
    toggleSave: () => runExclusively(toggleSave),
  };
}
