import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { spacing } from '@/theme';

interface CardListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  /** Follows the cards, and fills the remaining height: an empty, error or loading state. */
  footer: ReactElement | null;
  onRefresh: () => unknown;
}

export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  footer,
  onRefresh,
}: CardListProps<Item>): ReactElement {
  const contentPadding = useListContentStyle();
  const refreshControlProps = usePullToRefresh(onRefresh);

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={items.length > 0 ? <OfflineBanner style={styles.item} /> : null}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.fill}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={[styles.fill, contentPadding]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  item: { marginBottom: spacing.md },
});
