import { type ReactElement, useEffect } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { useUnsentInput } from '@/hooks/forms/useUnsentInput';
import { showToast } from '@/services/toast';
import type { ReviewDto } from '@/store/api/api.generated';
import { useWriteMyReviewMutation } from '@/store/api/reviewsApi';
import { getErrorMessage, getFieldErrorMessage } from '@/utils/errors/errorMessages';
import { createFormResolver } from '@/utils/forms/createFormResolver';
import { ReviewForm } from '@/utils/forms/reviewForms';

import { RatingInput } from './RatingInput';

interface ReviewEditorProps {
  planId: string;
  ownReview: ReviewDto | undefined;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function ReviewEditor({
  planId,
  ownReview,
  onDirtyChange,
  onSaved,
}: ReviewEditorProps): ReactElement {
  const { t } = useTranslation();
  const [writeReview, { error, isLoading }] = useWriteMyReviewMutation();
  const form = useForm<ReviewForm>({
    resolver: createFormResolver(ReviewForm),
    defaultValues: { rating: ownReview?.rating ?? 0, text: ownReview?.text ?? '' },
  });
  const { control, handleSubmit } = form;
  const ratingInput = useController({ control, name: 'rating' });
  const textInput = useController({ control, name: 'text' });
  const { isDirty } = useFormState({ control });
  useUnsentInput(`review/${planId}`, form);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function saveReview({ rating, text }: ReviewForm): Promise<void> {
    const { data: review } = await writeReview({ id: planId, writeReviewDto: { rating, text } });
    if (!review) return;

    showToast({
      message: t(ownReview ? 'reviews.form.updated' : 'reviews.form.posted'),
      tone: 'success',
    });
    onSaved();
  }

  return (
    <>
      <RatingInput
        rating={ratingInput.field.value}
        error={ratingInput.fieldState.error?.message}
        onChange={ratingInput.field.onChange}
      />
      <TextField
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.textPlaceholder')}
        value={textInput.field.value}
        error={textInput.fieldState.error?.message ?? getFieldErrorMessage(error, 'text', t)}
        characterLimit={LIMITS.reviewLength}
        onChangeText={textInput.field.onChange}
        multiline
      />
      {error && (
        <Banner tone="critical" icon="alert-circle-outline" message={getErrorMessage(error, t)} />
      )}
      <Button
        label={t(ownReview ? 'reviews.form.update' : 'reviews.form.post')}
        isLoading={isLoading}
        onPress={handleSubmit(saveReview)}
      />
    </>
  );
}
