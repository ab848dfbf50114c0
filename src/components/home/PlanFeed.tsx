import { useScrollToTop } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, RefreshControl, StyleSheet, View } from 'react-native';

import { PlanCard } from '@/components/plan/PlanCard';
import { Divider } from '@/components/ui/Divider';
import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { usePlanList } from '@/hooks/plan/usePlanList';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { countFilterParams } from '@/utils/filters/planFilters';

import { OpenNowRow } from './OpenNowRow';
import { PlanFeedEmptyState } from './PlanFeedEmptyState';
import { PlanFeedFooter } from './PlanFeedFooter';
import { PlanFeedHeader } from './PlanFeedHeader';

const OPEN_NOW_PARAMS = { openNow: true, limit: 10 };
const OPEN_NOW_ROW = 'openNowRow';
/** Each card holds a full-width bitmap, so fewer stay mounted than the default of 21 screens. */
const MOUNTED_SCREEN_COUNT = 7;

type FeedItem = PlanSummaryDto | typeof OPEN_NOW_ROW;

/** Home's paged list of the plans that match the applied filters. */
export function PlanFeed(): ReactElement {
  const listRef = useRef<FlatList<FeedItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const contentPadding = useListContentStyle({ isTab: true });
  const filterParams = usePlanFilters();
  const planList = usePlanList(filterParams);
  const { plans = [] } = planList;

  // The row's request waits for the first page, so the first cards depend on one request only.
  const hasOpenNowRow = plans.length > 0 && countFilterParams(filterParams) === 0;
  const openNowList = usePlanList(hasOpenNowRow ? OPEN_NOW_PARAMS : skipToken);
  const items: FeedItem[] = hasOpenNowRow ? [plans[0], OPEN_NOW_ROW, ...plans.slice(1)] : plans;

  const refreshControlProps = usePullToRefresh(() =>
    Promise.all([planList.refetch(), hasOpenNowRow && openNowList.refetch()]),
  );

  const serializedParams = JSON.stringify(filterParams);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [serializedParams]);
  useScrollToTop(listRef);

  function renderItem({ item }: ListRenderItemInfo<FeedItem>): ReactElement {
    if (item === OPEN_NOW_ROW)
      return <OpenNowRow planList={openNowList} excludedPlanId={plans[0].id} />;

    return (
      <View style={styles.card}>
        <PlanCard plan={item} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="plan-feed"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item === OPEN_NOW_ROW ? item : item.id)}
        windowSize={MOUNTED_SCREEN_COUNT}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
        onEndReached={planList.loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
        ListHeaderComponent={<PlanFeedHeader hasData={planList.plans !== undefined} />}
        ListEmptyComponent={<PlanFeedEmptyState planList={planList} />}
        ListFooterComponent={plans.length > 0 ? <PlanFeedFooter planList={planList} /> : null}
      />
      {isScrolled && <Divider style={styles.headerEdge} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  headerEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  card: { paddingBottom: spacing.md },
});
