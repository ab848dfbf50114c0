import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { CardListSkeleton } from '@/components/lists/CardListSkeleton';
import type { ReviewQueueState } from '@/hooks/moderation/useReviewQueue';
import { useBrowsePlansAction } from '@/hooks/plan/useBrowsePlansAction';

/** The forbidden, error or loading state of a screen that needs the review queue. */
export function QueuePlaceholder({ isForbidden, error, refetch }: ReviewQueueState): ReactElement {
  const { t } = useTranslation();
  const browsePlansAction = useBrowsePlansAction();

  if (isForbidden) {
    return (
      <StateView
        icon="lock-closed-outline"
        title={t('moderation.forbidden.title')}
        message={t('moderation.forbidden.message')}
        action={browsePlansAction}
      />
    );
  }
  return error ? <QueryErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />;
}
