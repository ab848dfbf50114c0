import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { showResultToast } from '@/services/resultToast';
import { useDeleteMyReviewMutation } from '@/store/api/reviewsApi';

/** The returned function asks for confirmation, then deletes the user's review of `planId`. */
export function useDeleteReview(planId: string): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [deleteReview] = useDeleteMyReviewMutation();

  return async () => {
    const isConfirmed = await confirm({
      title: t('reviews.delete.title'),
      message: t('reviews.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const result = await deleteReview({ id: planId });
    showResultToast(result, t('reviews.delete.deleted'));
  };
}
