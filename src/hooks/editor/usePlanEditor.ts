import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/i18n/language';
import { useLanguage } from '@/i18n/useLanguage';
import { showToast } from '@/services/toast';
import { PlanForm } from '@/utils/editor/planForm';
import { createEmptyValues, toFormValues } from '@/utils/editor/planValues';
import { createFormResolver } from '@/utils/forms/createFormResolver';

import { useDraftActions, type DraftActions } from './useDraftActions';
import { useEditorSteps, type EditorSteps } from './useEditorSteps';
import { useLocalDraft, type EditorSource, type LocalDraftActions } from './useLocalDraft';
import { usePhotoUploads, type PhotoUploads } from './usePhotoUploads';
import { useServerDraft } from './useServerDraft';

interface PlanEditorState extends Pick<LocalDraftActions, 'resetForm'> {
  form: UseFormReturn<PlanForm>;
  steps: EditorSteps;
  actions: DraftActions;
  photoUploads: PhotoUploads;
}

function getInitialValues({ localDraft, serverPlan }: EditorSource, language: Language): PlanForm {
  if (localDraft) return localDraft.values;
  return serverPlan ? toFormValues(serverPlan, language) : createEmptyValues(language);
}

export function usePlanEditor(source: EditorSource): PlanEditorState {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [defaultValues] = useState(() => getInitialValues(source, language));
  const form = useForm<PlanForm>({ resolver: createFormResolver(PlanForm), defaultValues });
  const steps = useEditorSteps();
  const localDraftActions = useLocalDraft(form, source);
  const sendDraft = useServerDraft(form, source.planId, localDraftActions);
  const actions = useDraftActions({ form, source, sendDraft, focusField: steps.focusField });

  /** Declines every conflict and ignores a failure, because the local draft keeps the changes. */
  function saveInBackground(): void {
    sendDraft(async () => false).catch(() => undefined);
  }
  const photoUploads = usePhotoUploads(form, saveInBackground);

  const hasLocalDraft = source.localDraft !== undefined;
  useEffect(() => {
    if (!hasLocalDraft) return;
    return navigation.addListener('beforeRemove', () =>
      showToast({ message: t('editor.toasts.keptOnPhone') }),
    );
  }, [hasLocalDraft, navigation, t]);

  return { form, steps, actions, photoUploads, resetForm: localDraftActions.resetForm };
}
