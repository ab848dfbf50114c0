import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCardPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { spacing } from '@/theme';

export function PlanCardSkeleton(): ReactElement {
  const { height } = useCardPhotoSize();

  return (
    <Card>
      <Skeleton height={height} radius={0} />
      <View style={styles.content}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="80%" height={18} />
        <Skeleton width="55%" height={13} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.lg },
});
