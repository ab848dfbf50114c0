import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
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

    const { error } = await deleteReview({ id: planId });
    if (error) showErrorToast(error);
    else showToast({ message: t('reviews.delete.deleted') });
  };
}
