import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { MyPlanDto } from '@/store/api/api.generated';
import { useLazyGetMyPlanQuery, useSaveMyPlanMutation } from '@/store/api/editorApi';
import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { listUnsavableFields } from '@/utils/editor/planFields';
import type { PlanForm } from '@/utils/editor/planForm';
import { hasSameContent, toDraftDto } from '@/utils/editor/planValues';
import { getErrorCode } from '@/utils/errors/apiError';

import type { LocalDraftActions } from './useLocalDraft';

/** `overwrite`: the save replaces a newer version. `withdraw`: it withdraws a pending revision. */
export type SaveConflict = 'overwrite' | 'withdraw';

/** Resolves to false if nothing was sent, and rejects with the `ApiError` of a failed request. */
export type SendDraft = (
  confirmConflict: (conflict: SaveConflict) => Promise<boolean>,
) => Promise<boolean>;

/** The returned function saves the form on the server, after checking the plan's current state. */
export function useServerDraft(
  form: UseFormReturn<PlanForm>,
  planId: string,
  { isNewerThanForm, markSaved }: LocalDraftActions,
): SendDraft {
  const [getMyPlan] = useLazyGetMyPlanQuery();
  const [saveMyPlan] = useSaveMyPlanMutation();
  const [enqueueTask] = useState(createTaskQueue);
  const lastSentValuesRef = useRef<PlanForm>(null);

  async function fetchServerPlan(): Promise<MyPlanDto | undefined> {
    const { data, error } = await getMyPlan({ id: planId });
    if (getErrorCode(error) === 'NOT_FOUND') return undefined;
    if (error) throw error;
    return data;
  }

  /** A newer version with the content that was last sent is a save whose response was lost. */
  function isChangedElsewhere(plan: MyPlanDto): boolean {
    const lastSentValues = lastSentValuesRef.current;
    return isNewerThanForm(plan) && !(lastSentValues && hasSameContent(plan, lastSentValues));
  }

  return (confirmConflict) =>
    enqueueTask(async () => {
      const plan = await fetchServerPlan();
      if (plan && isChangedElsewhere(plan) && !(await confirmConflict('overwrite'))) return false;
      if (plan?.status === 'pending' && !(await confirmConflict('withdraw'))) return false;

      const values = form.getValues();
      if (listUnsavableFields(values).length > 0) return false;
      lastSentValuesRef.current = values;
      const request = { id: planId, savePlanDraftDto: toDraftDto(values) };
      markSaved(values, await saveMyPlan(request).unwrap());
      return true;
    });
}
