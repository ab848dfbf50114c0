import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { type MutationResult, showResultToast } from '@/services/resultToast';
import { useDeleteMyPlanMutation, useDiscardMyPlanRevisionMutation } from '@/store/api/editorApi';
import { useAppDispatch } from '@/store/hooks';
import { localDraftRemoved } from '@/store/slices/draftsSlice';
import type { ManagedPlan, PlanRemoval } from '@/utils/managePlans/managedPlans';

/** The returned function asks for confirmation, naming the plan by `title`, and then removes. */
export function useConfirmRemoval(
  { id, serverPlan, hasLocalChanges }: ManagedPlan,
  title: string,
): (removal: PlanRemoval) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [deletePlan] = useDeleteMyPlanMutation();
  const [discardRevision] = useDiscardMyPlanRevisionMutation();

  async function applyRemoval(removal: PlanRemoval): Promise<MutationResult> {
    if (!serverPlan || removal === 'discardLocalChanges') {
      dispatch(localDraftRemoved(id));
      return {};
    }
    // The API archives a published plan in place of deleting it.
    return removal === 'discardRevision' ? discardRevision({ id }) : deletePlan({ id });
  }

  return async (removal) => {
    const message = t(`managePlans.removals.${removal}.message`, { title });
    const dropsLocalChanges = removal === 'archive' && hasLocalChanges;
    const isConfirmed = await confirm({
      title: t(`managePlans.removals.${removal}.title`, { title }),
      message: dropsLocalChanges ? `${message} ${t('managePlans.localChangesWarning')}` : message,
      confirmLabel: t(`managePlans.removals.${removal}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showResultToast(await applyRemoval(removal), t(`managePlans.removals.${removal}.success`));
  };
}
