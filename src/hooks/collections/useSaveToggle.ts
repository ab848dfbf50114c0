import * as Haptics from 'expo-haptics';
import { useRef } from 'react';

import { showErrorToast } from '@/services/errorToast';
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
  const isRequestPending = useRef(false);
  const savedPlans = Object.values(sections)
    .flat()
    .map(({ savedPlan }) => savedPlan)
    .filter(({ planId }) => planId === target.planId);
  const savedPlan = savedPlans.find(({ occurrenceId }) => occurrenceId === target.occurrenceId);

  async function toggleSave(): Promise<void> {
    // Ignoring presses during a request makes a double tap one save, and keeps writes in order.
    if (isRequestPending.current) return;
    isRequestPending.current = true;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const write = savedPlan
      ? removeSavedPlan(savedPlan)
      : savePlan({ ...target, collectionId: collection.id });
    await dispatch(write).catch(showErrorToast);
    isRequestPending.current = false;
  }

  return {
    isSaved: savedPlan !== undefined,
    isOtherDateSaved: !savedPlan && savedPlans.length > 0,
    toggleSave,
  };
}
