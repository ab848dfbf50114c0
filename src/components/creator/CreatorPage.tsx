import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { PlanRow } from '@/components/plan/PlanRow';
import { StatsCard } from '@/components/stats/StatsCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAreaName } from '@/constants/areas';
import type { PlanList } from '@/hooks/plan/usePlanList';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { CreatorDto } from '@/store/api/api.generated';
import { creatorsApi } from '@/store/api/creatorsApi';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { CreatorPlansStatus } from './CreatorPlansStatus';
import { CreatorProfile } from './CreatorProfile';

interface CreatorPageProps {
  creator: CreatorDto;
  planList: PlanList;
  isOwnPage: boolean;
}

export function CreatorPage({ creator, planList, isOwnPage }: CreatorPageProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const contentPadding = useListContentStyle();
  const refreshControlProps = usePullToRefresh(() => {
    dispatch(creatorsApi.util.invalidateTags(['Creator', 'Follow', 'Stats']));
    return planList.refetch();
  });

  return (
    <FlatList
      testID="creator-page"
      data={planList.plans}
      keyExtractor={(plan) => plan.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PlanRow plan={item} subtitle={getAreaName(item.area)} />
        </View>
      )}
      onEndReached={planList.loadNextPage}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <CreatorProfile creator={creator} isOwnPage={isOwnPage} />
          {isOwnPage && <StatsCard />}
          <SectionHeader title={t('creator.plans.title')} style={styles.plansHeading} />
        </View>
      }
      ListFooterComponent={<CreatorPlansStatus planList={planList} isOwnPage={isOwnPage} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  plansHeading: { marginTop: spacing.xs },
  row: { paddingBottom: spacing.md },
});
