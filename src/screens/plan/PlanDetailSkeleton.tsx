import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlanSectionsSkeleton } from '@/components/plan/detail/PlanSectionsSkeleton';
import { BackButton } from '@/components/ui/BackButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCarouselPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { radii, spacing, useStyles, type Theme } from '@/theme';

/** Shown when a link opens a plan that no list has loaded. */
export function PlanDetailSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const photoSize = useCarouselPhotoSize();

  return (
    <View style={styles.screen}>
      <Skeleton height={photoSize.height} radius={0} />
      <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
        <BackButton variant="floating" />
      </View>
      <View style={styles.panel}>
        <Skeleton width="40%" height={16} />
        <Skeleton width="85%" height={24} />
        <PlanSectionsSkeleton />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    backButton: { position: 'absolute', left: spacing.screen },
    panel: {
      gap: spacing.lg,
      marginTop: -radii.sheet,
      padding: spacing.screen,
      paddingTop: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
  });
