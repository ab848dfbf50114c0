import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRowPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { radii, spacing } from '@/theme';

export function PlanRowSkeleton(): ReactElement {
  const photoSize = useRowPhotoSize();

  return (
    <Card>
      <View style={styles.row}>
        <Skeleton {...photoSize} radius={radii.input} />
        <View style={styles.content}>
          <Skeleton width="40%" height={12} />
          <Skeleton width="90%" height={15} />
          <Skeleton width="60%" height={12} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  content: { flex: 1, gap: 10 },
});
