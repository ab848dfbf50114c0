import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlanRowSkeleton } from '@/components/plan/PlanRowSkeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Spinner } from '@/components/ui/Spinner';
import type { PlanList } from '@/hooks/plan/usePlanList';
import type { PlanPinDto, PlanSummaryDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { PinRow } from './PinRow';

type PlanListItem = PlanSummaryDto | PlanPinDto;

interface PlanListProps {
  data: readonly PlanListItem[];
  keyExtractor: (item: PlanListItem) => string;
  renderItem: (info: { item: PlanListItem }) => ReactElement;
  onEndReached: () => void;
  ListEmptyComponent: ReactElement | null;
  ListFooterComponent: ReactElement | null;
}

/** Returns the props of a virtualized list of `planList`, or of `pins` if that failed to load. */
export function createPlanListProps(
  planList: PlanList,
  pins: readonly PlanPinDto[],
): PlanListProps {
  const { plans, error, isFetchingNextPage, loadNextPage } = planList;
  const isLoading = !plans && !error;

  return {
    data: isLoading ? [] : (plans ?? pins),
    keyExtractor: ({ id }) => id,
    renderItem: ({ item }) => <PinRow pin={item} />,
    onEndReached: loadNextPage,
    ListEmptyComponent: isLoading ? (
      <SkeletonGroup style={styles.skeleton}>
        <PlanRowSkeleton />
        <PlanRowSkeleton />
        <PlanRowSkeleton />
      </SkeletonGroup>
    ) : null,
    ListFooterComponent: isFetchingNextPage ? <Spinner style={styles.spinner} /> : null,
  };
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  spinner: { padding: spacing.lg },
});
