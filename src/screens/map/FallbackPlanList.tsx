import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { usePlanList } from '@/hooks/plan/usePlanList';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { PlanPinDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { createPlanListProps } from './createPlanListProps';

interface FallbackPlanListProps {
  pins: readonly PlanPinDto[];
  /** Explains an empty list. */
  message: ReactElement | null;
}

/** Every matching plan, shown in place of a map without tiles. */
export function FallbackPlanList({ pins, message }: FallbackPlanListProps): ReactElement {
  const planList = usePlanList(usePlanFilters());
  const contentStyle = useListContentStyle({ isTab: true });
  const refreshProps = usePullToRefresh(planList.refetch);
  const listProps = createPlanListProps(planList, pins);

  return (
    <FlatList
      {...listProps}
      ListEmptyComponent={listProps.ListEmptyComponent ?? message}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={contentStyle}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});
