import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveIconButton } from '@/components/collections/SaveIconButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { usePlanLabels } from '@/hooks/plan/usePlanLabels';
import { useCardPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { useTitleLineCount } from '@/hooks/plan/useTitleLineCount';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';

import { CategoryLabel } from './CategoryLabel';
import { OpenNowBadge } from './OpenNowBadge';
import { PlanPhoto } from './PlanPhoto';
import { RatingLabel } from './RatingLabel';

interface PlanCardProps {
  plan: PlanSummaryDto;
  /** Unpublished content can be neither opened nor saved. */
  isPreview?: boolean;
}

export const PlanCard = memo(function PlanCard({
  plan,
  isPreview = false,
}: PlanCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const photoSize = useCardPhotoSize();
  const labels = usePlanLabels(plan);
  const titleLineCount = useTitleLineCount();
  const openPlan = useOpenPlan();

  return (
    <View>
      <Card
        aria-label={labels.accessibilityLabel}
        onPress={isPreview ? undefined : () => openPlan(plan.id, plan.occurrence?.id)}
      >
        <View>
          <PlanPhoto photo={plan.coverPhoto} category={plan.category} {...photoSize} />
          <View style={styles.openBadge}>
            <OpenNowBadge openStatus={plan.openStatus} />
          </View>
          <View style={styles.pricePill}>
            <Text variant="bodyStrong" weight="extraBold">
              {labels.price}
            </Text>
          </View>
        </View>
        <View style={styles.content}>
          <View style={[styles.line, styles.scheduleLine]}>
            <Text
              variant="label"
              color={labels.hasEnded ? 'textSecondary' : 'primary'}
              style={styles.schedule}
            >
              {labels.schedule}
            </Text>
            <CategoryLabel category={plan.category} />
          </View>
          <Text variant="heading" language={plan.language} numberOfLines={titleLineCount}>
            {plan.title}
          </Text>
          <View style={[styles.line, styles.byline]}>
            {plan.creator && <Avatar name={plan.creator.displayName} size={22} />}
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.flexibleText}
            >
              {plan.creator ? `${plan.creator.displayName} · ${labels.area}` : labels.area}
            </Text>
            {labels.distance !== undefined && <Text variant="label">{labels.distance}</Text>}
            <RatingLabel ratingAverage={plan.ratingAverage} />
          </View>
        </View>
      </Card>
      {!isPreview && (
        <View style={styles.saveButton}>
          <SaveIconButton plan={plan} variant="overlay" />
        </View>
      )}
    </View>
  );
});

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    openBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
    saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    pricePill: {
      ...shadows.card,
      position: 'absolute',
      bottom: spacing.md,
      left: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.xs, padding: 14, paddingTop: spacing.md },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
    scheduleLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
    schedule: { flexShrink: 1 },
    byline: { marginTop: spacing.xxs },
    flexibleText: { flex: 1 },
  });
