import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { NoResultsState } from '@/components/filters/NoResultsState';
import { PlanCardSkeleton } from '@/components/plan/PlanCardSkeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { PlanList } from '@/hooks/plan/usePlanList';
import { spacing } from '@/theme';

interface PlanFeedEmptyStateProps {
  planList: PlanList;
}

/** The feed's content while it has no cards: without a match, failed or loading. */
export function PlanFeedEmptyState({ planList }: PlanFeedEmptyStateProps): ReactElement {
  const { plans, error, isFetching, refetch } = planList;

  if (plans) return <NoResultsState onRefresh={refetch} />;
  if (error && !isFetching) return <QueryErrorState error={error} onRetry={refetch} />;

  return (
    <SkeletonGroup style={styles.skeletons}>
      <PlanCardSkeleton />
      <PlanCardSkeleton />
      <PlanCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
