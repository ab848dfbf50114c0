import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/theme';

export function PlanSectionsSkeleton(): ReactElement {
  const row = (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.tile} />
      <View style={styles.rowTexts}>
        <Skeleton width="65%" height={14} />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
  );

  return (
    <SkeletonGroup style={styles.group}>
      {row}
      {row}
      <Skeleton height={122} radius={radii.card} />
      <Skeleton height={14} />
      <Skeleton width="70%" height={14} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowTexts: { flex: 1, gap: spacing.sm },
});
