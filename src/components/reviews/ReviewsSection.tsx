import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSheet } from '@/components/forms/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { usePlanReviews } from '@/hooks/reviews/usePlanReviews';
import { useReviewSheet } from '@/hooks/reviews/useReviewSheet';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { sizes, spacing } from '@/theme';
import { formatRating } from '@/utils/numbers/formatNumbers';

import { ReportEditor } from './ReportEditor';
import { ReviewList } from './ReviewList';
import { ReviewSheet } from './ReviewSheet';

const EN_SPACE = '\u2002';

interface ReviewsSectionProps {
  plan: Pick<PlanDetailDto, 'id' | 'title' | 'creator' | 'ratingAverage' | 'reviewCount'>;
}

export function ReviewsSection({ plan }: ReviewsSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentUser = useCurrentUser();
  const planReviews = usePlanReviews(plan.id);
  const reviewSheet = useReviewSheet(plan.creator?.id);
  // Kept above the list, whose rows unmount while it reloads after a sign-in.
  const [reportedReviewId, setReportedReviewId] = useState<string | null>(null);
  const isOwnPlan = currentUser !== null && currentUser.id === plan.creator?.id;

  function getEmptyMessage(): string {
    if (planReviews.hasBlockedReviews) return t('reviews.empty.blocked');
    return t(isOwnPlan ? 'reviews.empty.ownPlan' : 'reviews.empty.invitation');
  }

  function closeReport(): void {
    setReportedReviewId(null);
  }

  const title =
    plan.ratingAverage === null ? (
      t('reviews.title')
    ) : (
      <>
        <Icon name="star" size={17} />
        {EN_SPACE}
        {t('reviews.summary', {
          rating: formatRating(plan.ratingAverage, language),
          count: plan.reviewCount,
        })}
      </>
    );
  const writeButton = !isOwnPlan && (
    <TextButton
      label={t(planReviews.ownReview ? 'common.edit' : 'reviews.write')}
      aria-label={t(planReviews.ownReview ? 'reviews.edit' : 'reviews.write')}
      onPress={reviewSheet.openSheet}
    />
  );

  return (
    <View testID="reviews-section">
      <SectionHeader title={title} trailing={writeButton} style={styles.header} />
      <ReviewList
        planReviews={planReviews}
        emptyMessage={getEmptyMessage()}
        onEdit={reviewSheet.openSheet}
        onReport={setReportedReviewId}
      />
      {currentUser && reviewSheet.isOpen && (
        <ReviewSheet plan={plan} onClose={reviewSheet.closeSheet} />
      )}
      {currentUser && reportedReviewId && (
        <FormSheet
          title={t('reviews.report.title')}
          onClose={closeReport}
          renderForm={(onDirtyChange) => (
            <ReportEditor
              reviewId={reportedReviewId}
              onDirtyChange={onDirtyChange}
              onSent={closeReport}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, alignContent: 'center', marginBottom: spacing.xs },
});
