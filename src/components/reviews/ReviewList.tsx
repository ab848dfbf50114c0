import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonRowSkeleton } from '@/components/creator/PersonRowSkeleton';
import { Banner } from '@/components/feedback/Banner';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { PlanReviews } from '@/hooks/reviews/usePlanReviews';
import { spacing } from '@/theme';

import { ReviewItem } from './ReviewItem';
import type { ReviewMenuProps } from './ReviewMenu';

interface ReviewListProps extends Pick<ReviewMenuProps, 'onEdit' | 'onReport'> {
  planReviews: PlanReviews;
  emptyMessage: string;
}

export function ReviewList({
  planReviews,
  emptyMessage,
  onEdit,
  onReport,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const { reviews, ownReview, error, hasNextPage } = planReviews;

  if (error) return <QueryErrorState error={error} onRetry={planReviews.refetch} isCompact />;
  if (!reviews) {
    return (
      <SkeletonGroup style={styles.list}>
        <PersonRowSkeleton avatarSize={36} />
        <Skeleton height={15} />
        <PersonRowSkeleton avatarSize={36} />
        <Skeleton width="70%" height={15} />
      </SkeletonGroup>
    );
  }
  if (reviews.length === 0 && !hasNextPage) {
    return <Banner icon="chatbubble-ellipses-outline" message={emptyMessage} />;
  }

  return (
    <View style={styles.list}>
      <View role="list" style={styles.list}>
        {reviews.map((review) => (
          <ReviewItem
            key={review.id}
            review={review}
            isOwn={review.id === ownReview?.id}
            onEdit={onEdit}
            onReport={onReport}
          />
        ))}
      </View>
      {hasNextPage && (
        <Button
          variant="secondary"
          label={t('reviews.showMore')}
          isLoading={planReviews.isFetchingNextPage}
          onPress={planReviews.loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
});
