import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme';

/** The placeholder of an avatar with a name and a detail line. */
export function PersonRowSkeleton({ avatarSize = 48 }: { avatarSize?: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={avatarSize} height={avatarSize} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width={140} height={15} />
        <Skeleton width={100} height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { gap: spacing.sm },
});
