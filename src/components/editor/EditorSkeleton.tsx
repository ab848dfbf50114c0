import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={spacing.xs} />
      <Skeleton width="20%" height={spacing.md} />
      <Skeleton width="55%" height={spacing.xl} />
      <Skeleton height={2 * sizes.field} radius={radii.card} />
      <Skeleton height={sizes.field} radius={radii.input} />
      <Skeleton width="25%" height={spacing.lg} />
      <Skeleton height={3 * sizes.field} radius={radii.input} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
