import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useLanguage } from '@/i18n/useLanguage';
import type { MyPlanDto, UserDto } from '@/store/api/api.generated';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import {
  localDraftRemoved,
  localDraftStored,
  selectLocalDrafts,
  type LocalDraft,
} from '@/store/slices/draftsSlice';
import type { PlanForm } from '@/utils/editor/planForm';
import { isUpdatedSince, toFormValues } from '@/utils/editor/planValues';

/** The plan being edited, with its versions on the server and on the phone. */
export interface EditorSource {
  planId: string;
  /** True for a new plan until its first change. */
  isBlank: boolean;
  creator: UserDto;
  serverPlan: MyPlanDto | undefined;
  localDraft: LocalDraft | undefined;
}

export interface LocalDraftActions {
  /** Returns true if `plan` is newer than the version on which the form's values are based. */
  isNewerThanForm: (plan: MyPlanDto) => boolean;
  /** Records that the server stored `values` and responded with `plan`. */
  markSaved: (values: PlanForm, plan: MyPlanDto) => void;
  /** Drops the form's changes, and continues from `plan`. */
  resetForm: (plan: MyPlanDto) => void;
}

/** Stores the form's values on the phone for as long as they differ from the server's. */
export function useLocalDraft(
  form: UseFormReturn<PlanForm>,
  { planId, creator, serverPlan, localDraft }: EditorSource,
): LocalDraftActions {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const language = useLanguage();
  const baseVersionRef = useRef<{ updatedAt: string | null; json: string | null }>(
    localDraft
      ? { updatedAt: localDraft.baseUpdatedAt, json: null }
      : { updatedAt: serverPlan?.updatedAt ?? null, json: JSON.stringify(form.getValues()) },
  );

  function storeChanges(): void {
    const json = JSON.stringify(form.getValues());
    const baseVersion = baseVersionRef.current;
    if (json === baseVersion.json) {
      dispatch(localDraftRemoved(planId));
      return;
    }
    dispatch(
      localDraftStored({
        planId,
        userId: creator.id,
        // A copy, because the store freezes what it holds and the form mutates its values.
        values: JSON.parse(json),
        baseUpdatedAt: baseVersion.updatedAt,
        updatedAt: new Date().toISOString(),
      }),
    );
  }

  const handleValuesChange = useEffectEvent(storeChanges);
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleValuesChange() }),
    [subscribe],
  );

  function markSaved(values: PlanForm, { updatedAt }: MyPlanDto): void {
    const savedValues = { ...values, photos: values.photos.filter(({ photo }) => photo) };
    baseVersionRef.current = { updatedAt, json: JSON.stringify(savedValues) };

    // A save can finish after this editor has closed and another one has changed the draft.
    const storedDraft = selectLocalDrafts(store.getState()).find(
      (draft) => draft.planId === planId,
    );
    if (JSON.stringify(storedDraft?.values) === JSON.stringify(form.getValues())) storeChanges();
  }

  function resetForm(plan: MyPlanDto): void {
    form.reset(toFormValues(plan, language));
    baseVersionRef.current = { updatedAt: plan.updatedAt, json: JSON.stringify(form.getValues()) };
    storeChanges();
  }

  return {
    isNewerThanForm: (plan) => isUpdatedSince(plan, baseVersionRef.current.updatedAt),
    markSaved,
    resetForm,
  };
}
