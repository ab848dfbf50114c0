import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { FormSheet } from '@/components/forms/FormSheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { useListMyReviewsQuery } from '@/store/api/reviewsApi';
import { radii } from '@/theme';

import { ReviewEditor } from './ReviewEditor';

interface ReviewSheetProps {
  plan: Pick<PlanDetailDto, 'id' | 'title'>;
  onClose: () => void;
}

/** Waits for the user's reviews, so that one who just signed in edits an existing review. */
export function ReviewSheet({ plan, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { currentData: myReviews, error, refetch } = useListMyReviewsQuery();
  const ownReview = myReviews?.items.find((review) => review.planId === plan.id);

  function renderForm(onDirtyChange: (isDirty: boolean) => void): ReactElement {
    if (myReviews) {
      return (
        <>
          {!isShortWindow && (
            <Text color="textSecondary" numberOfLines={1}>
              {plan.title}
            </Text>
          )}
          <ReviewEditor
            planId={plan.id}
            ownReview={ownReview}
            onDirtyChange={onDirtyChange}
            onSaved={onClose}
          />
        </>
      );
    }
    if (error) return <QueryErrorState error={error} onRetry={refetch} isCompact />;
    return (
      <SkeletonGroup>
        <Skeleton height={290} radius={radii.input} />
      </SkeletonGroup>
    );
  }

  return <FormSheet title={t('reviews.form.title')} onClose={onClose} renderForm={renderForm} />;
}
