import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { PlanCardSkeleton } from '@/components/plan/PlanCardSkeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';
import type { PlanList } from '@/hooks/plan/usePlanList';
import type { CountPlansApiArg } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { getEmptyReason } from '@/utils/filters/getEmptyReason';

interface PlanFeedEmptyStateProps {
  planList: PlanList;
  filterParams: CountPlansApiArg;
}

/** The feed's content while it has no cards: loading, failed or without a match. */
export function PlanFeedEmptyState({
  planList,
  filterParams,
}: PlanFeedEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const { clearFilters } = useAppliedFilters();
  const { plans, error, isFetching, refetch } = planList;

  if (!plans && error && !isFetching) return <QueryErrorState error={error} onRetry={refetch} />;

  if (!plans) {
    return (
      <SkeletonGroup style={styles.skeletons}>
        <PlanCardSkeleton />
        <PlanCardSkeleton />
        <PlanCardSkeleton />
      </SkeletonGroup>
    );
  }

  const reason = getEmptyReason(filterParams);
  const clearLabel = t(reason === 'search' ? 'common.clearSearch' : 'filters.clear');
  const action =
    reason === 'noPlans'
      ? { label: t('home.refresh'), onPress: () => void refetch() }
      : { label: clearLabel, onPress: clearFilters };

  return (
    <StateView
      icon="telescope-outline"
      title={t(`home.empty.${reason}.title`)}
      message={t(`home.empty.${reason}.message`)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
