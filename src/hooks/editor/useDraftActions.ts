import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import type { MyPlanDto } from '@/store/api/api.generated';
import { useSubmitMyPlanMutation } from '@/store/api/editorApi';
import {
  listInvalidFields,
  listUnsavableFields,
  toFormErrors,
  type PlanFieldName,
} from '@/utils/editor/planFields';
import type { PlanForm } from '@/utils/editor/planForm';
import { getErrorCode } from '@/utils/errors/apiError';
import { getFieldErrors } from '@/utils/errors/errorMessages';

import type { EditorSource } from './useLocalDraft';
import type { SaveConflict, SendDraft } from './useServerDraft';

type DraftActionName = 'save' | 'submit';

interface DraftActionsOptions {
  form: UseFormReturn<PlanForm>;
  source: EditorSource;
  sendDraft: SendDraft;
  focusField: (name: PlanFieldName) => void;
}

export interface DraftActions {
  runningAction: DraftActionName | null;
  /** The server's response, once a submission has succeeded. */
  submittedPlan: MyPlanDto | undefined;
  saveDraft: () => Promise<void>;
  submitPlan: () => Promise<void>;
}

/** Save draft and Submit. Both lead to the first field in error, the form's or the server's. */
export function useDraftActions({
  form,
  source,
  sendDraft,
  focusField,
}: DraftActionsOptions): DraftActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [submitMyPlan, { data: submittedPlan }] = useSubmitMyPlanMutation();
  const [runningAction, setRunningAction] = useState<DraftActionName | null>(null);
  const runExclusively = useExclusiveTask();

  function confirmConflict(conflict: SaveConflict): Promise<boolean> {
    return confirm({
      title: t(`editor.${conflict}.title`),
      message: t(`editor.${conflict}.message`),
      confirmLabel: t(`editor.${conflict}.confirm`),
      isDestructive: conflict === 'overwrite',
    });
  }

  function showRequestError(error: unknown): void {
    const messages = toFormErrors(getFieldErrors(error), t);
    const invalidFields = listInvalidFields(messages);
    for (const name of invalidFields) form.setError(name, { message: messages[name] });

    const code = getErrorCode(error);
    if (invalidFields.length > 0) {
      focusField(invalidFields[0]);
    } else if (code === 'OFFLINE' || code === 'NETWORK_ERROR') {
      const reason = t(code === 'OFFLINE' ? 'errors.banner.offline' : 'errors.banner.unreachable');
      showToast({ tone: 'error', message: `${reason} ${t('editor.toasts.notSent')}` });
    } else {
      showErrorToast(error);
    }
  }

  function runAction(name: DraftActionName, action: () => Promise<unknown>): Promise<void> {
    return runExclusively(async () => {
      setRunningAction(name);
      await action().catch(showRequestError);
      setRunningAction(null);
    });
  }

  async function saveChanges(): Promise<void> {
    const unsavableFields = listUnsavableFields(form.getValues());
    if (unsavableFields.length > 0) {
      await form.trigger(unsavableFields);
      focusField(unsavableFields[0]);
    } else if (!source.localDraft) {
      const isSavedDraft = source.serverPlan?.status === 'draft';
      showToast({ message: t(isSavedDraft ? 'editor.toasts.saved' : 'editor.toasts.unchanged') });
    } else if (await sendDraft(confirmConflict)) {
      showToast({ tone: 'success', message: t('editor.toasts.saved') });
    }
  }

  async function saveAndSubmit(): Promise<void> {
    if (await sendDraft(confirmConflict)) await submitMyPlan({ id: source.planId }).unwrap();
  }

  const validateAndSubmit = form.handleSubmit(saveAndSubmit, (errors) =>
    focusField(listInvalidFields(errors)[0]),
  );

  return {
    runningAction,
    submittedPlan,
    saveDraft: () => runAction('save', saveChanges),
    submitPlan: () => runAction('submit', validateAndSubmit),
  };
}
