import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { CollectionGridSkeleton } from '@/components/collections/CollectionGridSkeleton';
import { CollectionNameSheet } from '@/components/collections/CollectionNameSheet';
import { CollectionTile } from '@/components/collections/CollectionTile';
import { SavedPlansPlaceholder } from '@/components/collections/SavedPlansPlaceholder';
import { UpcomingSummary } from '@/components/collections/UpcomingSummary';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { StateView } from '@/components/feedback/StateView';
import { IconButton } from '@/components/ui/IconButton';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useCollections } from '@/hooks/collections/useCollections';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { spacing } from '@/theme';

export function CollectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { collections, error, refetch } = useCollections();
  const requireOnline = useRequireOnline();
  const requireAccount = useRequireAccount();
  const contentStyle = useListContentStyle({ isTab: true });
  const refreshControlProps = usePullToRefresh(refetch);
  const [isCreating, setIsCreating] = useState(false);

  function startCreating(): void {
    requireOnline(() => requireAccount('collections', () => setIsCreating(true)));
  }

  const header = (
    <LargeHeader
      title={t('collections.title')}
      trailing={<IconButton icon="add" aria-label={t('collections.new')} onPress={startCreating} />}
    />
  );
  const emptyState = collections ? (
    <StateView
      icon="bookmarks-outline"
      title={t('collections.empty.title')}
      message={t('collections.empty.message')}
      action={{ label: t('collections.empty.action'), onPress: startCreating }}
    />
  ) : (
    <SavedPlansPlaceholder
      signInReason="collections"
      error={error}
      onRetry={refetch}
      skeleton={<CollectionGridSkeleton />}
    />
  );

  return (
    <Screen isTab header={header}>
      {collections && <OfflineBanner style={styles.banner} />}
      <FlatList
        data={collections}
        numColumns={2}
        keyExtractor={({ collection }) => collection.id}
        renderItem={({ item }) => <CollectionTile contents={item} />}
        ListHeaderComponent={collections?.length ? <UpcomingSummary /> : null}
        ListEmptyComponent={<View style={styles.fill}>{emptyState}</View>}
        refreshControl={collections && <RefreshControl {...refreshControlProps} />}
        columnWrapperStyle={styles.gridRow}
        contentContainerStyle={[contentStyle, styles.fill]}
      />
      <CollectionNameSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.sm },
  fill: { flexGrow: 1 },
  gridRow: { gap: spacing.md, paddingTop: spacing.lg },
});
