import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanRowSkeleton } from '@/components/plan/PlanRowSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

import { PersonRowSkeleton } from './PersonRowSkeleton';

export function CreatorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <PersonRowSkeleton avatarSize={68} />
      <View style={styles.lines}>
        <Skeleton height={15} />
        <Skeleton width="60%" height={15} />
      </View>
      <Skeleton height={sizes.button} radius={radii.button} />
      <PlanRowSkeleton />
      <PlanRowSkeleton />
      <PlanRowSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  lines: { gap: spacing.sm },
});
