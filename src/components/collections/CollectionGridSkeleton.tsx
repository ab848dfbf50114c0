import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useCollectionCoverSize } from '@/hooks/collections/useCollectionCoverSize';
import { radii, spacing } from '@/theme';

const TILE_COUNT = 4;

export function CollectionGridSkeleton(): ReactElement {
  const coverSize = useCollectionCoverSize();

  return (
    <SkeletonGroup style={styles.grid}>
      <Skeleton width="100%" height={64} radius={radii.card} />
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton {...coverSize} radius={radii.card} />
          <Skeleton width={104} height={16} />
          <Skeleton width={64} height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  tile: { gap: spacing.sm },
});
