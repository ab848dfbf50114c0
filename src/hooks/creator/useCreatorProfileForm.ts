import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmLeave } from '@/hooks/forms/useConfirmLeave';
import { useUnsentInput } from '@/hooks/forms/useUnsentInput';
import { showResultToast } from '@/services/resultToast';
import type { CreatorDto } from '@/store/api/api.generated';
import { useUpdateMyCreatorMutation } from '@/store/api/creatorsApi';
import { createFormResolver } from '@/utils/forms/createFormResolver';
import { CreatorProfileForm } from '@/utils/forms/creatorForms';
import { abbreviateLink } from '@/utils/forms/linkRules';

interface CreatorProfileFormState {
  control: Control<CreatorProfileForm>;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

/** Leaves the screen after a save, and asks before leaving it with unsaved changes. */
export function useCreatorProfileForm({ bio, socialLinks }: CreatorDto): CreatorProfileFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateCreator, { isLoading, isSuccess: isSaved }] = useUpdateMyCreatorMutation();
  const form = useForm<CreatorProfileForm>({
    resolver: createFormResolver(CreatorProfileForm),
    // A response that replaces the cached profile updates only the fields that are not edited.
    values: { bio, socialLinks: socialLinks.map(abbreviateLink) },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  useUnsentInput('creatorProfile', form);
  useConfirmLeave(isDirty && !isSaved);

  // An effect, so that the render which lifts useConfirmLeave comes first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveProfile(updateCreatorDto: CreatorProfileForm): Promise<void> {
    const result = await updateCreator({ updateCreatorDto: { ...updateCreatorDto } });
    showResultToast(result, t('creator.edit.saved'));
  }

  return { control, isSaving: isLoading, submitForm: handleSubmit(saveProfile) };
}
