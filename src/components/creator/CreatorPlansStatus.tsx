import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { PlanRowSkeleton } from '@/components/plan/PlanRowSkeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { PlanList } from '@/hooks/plan/usePlanList';
import { spacing } from '@/theme';

interface CreatorPlansStatusProps {
  planList: PlanList;
  isOwnPage: boolean;
}

/** What follows the loaded plans: the state of the next page, or the empty state. */
export function CreatorPlansStatus({
  planList,
  isOwnPage,
}: CreatorPlansStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plans, error, isFetching, hasNextPage, loadNextPage, refetch } = planList;

  if (!plans || hasNextPage) {
    return error && !isFetching ? (
      <QueryErrorState error={error} onRetry={plans ? loadNextPage : refetch} isCompact />
    ) : (
      <SkeletonGroup style={styles.skeletons}>
        <PlanRowSkeleton />
        <PlanRowSkeleton />
      </SkeletonGroup>
    );
  }
  if (plans.length > 0) return null;

  const newPlanAction = {
    label: t('creator.newPlan'),
    onPress: () => navigation.navigate('Editor'),
  };
  return (
    <StateView
      icon="map-outline"
      title={t('creator.plans.emptyTitle')}
      message={t(isOwnPage ? 'creator.plans.ownEmptyMessage' : 'creator.plans.emptyMessage')}
      action={isOwnPage ? newPlanAction : undefined}
      isCompact
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
