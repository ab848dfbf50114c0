import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SaveIconButton } from '@/components/collections/SaveIconButton';
import { CategoryLabel } from '@/components/plan/CategoryLabel';
import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import type { PhotoSize } from '@/hooks/plan/usePhotoSizes';
import { usePlanLabels } from '@/hooks/plan/usePlanLabels';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { maxFontScales, radii, spacing, type Theme, typography, useStyles } from '@/theme';

function useTilePhotoSize(): PhotoSize {
  const scale = Math.min(useWindowDimensions().fontScale, maxFontScales.title);
  return { width: Math.round(212 * scale), height: Math.round(112 * scale) };
}

interface VenueTileProps {
  plan: PlanSummaryDto;
}

/** The narrow card of the Open now row. */
export const VenueTile = memo(function VenueTile({ plan }: VenueTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const photoSize = useTilePhotoSize();
  const labels = usePlanLabels(plan);
  const openPlan = useOpenPlan();

  return (
    <View style={{ width: photoSize.width }}>
      <Card
        aria-label={labels.accessibilityLabel}
        onPress={() => openPlan(plan.id)}
        style={styles.card}
      >
        <View>
          <PlanPhoto photo={plan.coverPhoto} category={plan.category} {...photoSize} />
          <View style={styles.pricePill}>
            <Text variant="label" weight="extraBold">
              {labels.price}
            </Text>
          </View>
        </View>
        <View style={styles.content}>
          <Text variant="label" color="positive">
            {labels.schedule}
          </Text>
          <Text
            variant="bodyStrong"
            language={plan.language}
            numberOfLines={2}
            style={styles.title}
          >
            {plan.title}
          </Text>
          <View style={styles.byline}>
            <CategoryLabel category={plan.category} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.creator}>
              {plan.creator?.displayName}
            </Text>
          </View>
        </View>
      </Card>
      <View style={styles.saveButton}>
        <SaveIconButton plan={plan} variant="overlay" />
      </View>
    </View>
  );
});

export function VenueTileSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  const photoSize = useTilePhotoSize();

  return (
    <Card>
      <Skeleton {...photoSize} radius={0} />
      <View style={styles.content}>
        <Skeleton width="55%" height={typography.label.lineHeight} />
        <Skeleton style={styles.title} />
        <Skeleton width="75%" height={typography.label.lineHeight} />
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1 },
    saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
    pricePill: {
      position: 'absolute',
      bottom: spacing.sm,
      left: spacing.sm,
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.xs, padding: spacing.md, paddingTop: 10 },
    // Always two lines high, so that tiles and their skeletons have one height.
    title: { minHeight: 2 * typography.bodyStrong.lineHeight },
    byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    creator: { flex: 1 },
  });
