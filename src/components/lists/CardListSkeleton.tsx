import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlanRowSkeleton } from '@/components/plan/PlanRowSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

const ROW_COUNT = 4;

/** The placeholder of a row of tabs or filters with plans under it. */
export function CardListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={sizes.touchTarget} radius={radii.input} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <PlanRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
