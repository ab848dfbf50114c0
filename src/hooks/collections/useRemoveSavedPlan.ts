import { useTranslation } from 'react-i18next';

import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { removeSavedPlan, savePlan } from '@/store/thunks/savedPlanThunks';
import type { SavedEntry } from '@/utils/collections/savedEntries';

/** Removes an entry from its collection and offers Undo. */
export function useRemoveSavedPlan(): (entry: SavedEntry) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();

  function offerUndo({ savedPlan, plan }: SavedEntry): void {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => dispatch(savePlan(savedPlan)).catch(showErrorToast),
    };
    // An archived plan cannot be saved again.
    showToast({
      message: t('collections.planRemoved'),
      action: plan.isAvailable ? undoAction : undefined,
    });
  }

  return (entry) =>
    requireOnline(() =>
      dispatch(removeSavedPlan(entry.savedPlan)).then(() => offerUndo(entry), showErrorToast),
    );
}
