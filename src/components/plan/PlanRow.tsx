import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveIconButton } from '@/components/collections/SaveIconButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { useRowPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { usePlanLabels } from '@/hooks/plan/usePlanLabels';
import { useTitleLineCount } from '@/hooks/plan/useTitleLineCount';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { OccurrenceDto, PlanSummaryDto } from '@/store/api/api.generated';
import { radii, spacing } from '@/theme';

import { CategoryLabel } from './CategoryLabel';
import { PlanPhoto } from './PlanPhoto';

interface PlanRowProps {
  plan: PlanSummaryDto;
  /** Replaces plan.occurrence. */
  occurrence?: OccurrenceDto | null;
  scheduleLabel?: string;
  isStruckThrough?: boolean;
  /** Replaces the creator's name. */
  subtitle?: string;
  /** Non-interactive content at the end of the schedule line. */
  trailing?: ReactNode;
  /** The screen-reader text of trailing. */
  trailingLabel?: string;
  /** A button in the top right corner: the save button by default, none when null. */
  action?: ReactNode;
  /** Replaces opening the plan's detail. */
  onPress?: () => void;
}

export const PlanRow = memo(function PlanRow({
  plan: basePlan,
  occurrence,
  scheduleLabel,
  isStruckThrough = false,
  subtitle,
  trailing,
  trailingLabel,
  action,
  onPress,
}: PlanRowProps): ReactElement {
  const plan = occurrence === undefined ? basePlan : { ...basePlan, occurrence };
  const labels = usePlanLabels(plan, scheduleLabel);
  const photoSize = useRowPhotoSize();
  const titleLineCount = useTitleLineCount();
  const isLargeText = useIsLargeText();
  const openPlan = useOpenPlan();
  const hasAction = action !== null;

  return (
    <View>
      <Card
        aria-label={[labels.accessibilityLabel, trailingLabel].filter(Boolean).join(', ')}
        onPress={onPress ?? (() => openPlan(plan.id, plan.occurrence?.id))}
      >
        <View style={styles.row}>
          <PlanPhoto
            photo={plan.coverPhoto}
            category={plan.category}
            {...photoSize}
            style={[styles.photo, !isLargeText && { height: 'auto', minHeight: photoSize.height }]}
          />
          <View style={styles.content}>
            <View style={[styles.scheduleLine, hasAction && styles.actionClearance]}>
              <Text
                variant="label"
                color={isStruckThrough || labels.hasEnded ? 'textSecondary' : 'primary'}
                style={[styles.shrinkableText, isStruckThrough && styles.struckThrough]}
              >
                {labels.schedule}
              </Text>
              {trailing}
            </View>
            <Text variant="bodyStrong" language={plan.language} numberOfLines={titleLineCount}>
              {plan.title}
            </Text>
            <View style={styles.footer}>
              <CategoryLabel category={plan.category} />
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.shrinkableText}
              >
                {subtitle ?? plan.creator?.displayName}
              </Text>
              <Text variant="bodyStrong" weight="extraBold" style={styles.price}>
                {labels.price}
              </Text>
            </View>
          </View>
        </View>
      </Card>
      {hasAction && (
        <View style={styles.action}>
          {action ?? <SaveIconButton plan={plan} variant="plain" />}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 10, paddingRight: 14 },
  photo: { borderRadius: radii.input },
  content: { flex: 1, justifyContent: 'space-between', gap: 3 },
  scheduleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  actionClearance: { marginRight: spacing.xl },
  shrinkableText: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  price: { marginLeft: 'auto' },
  action: { position: 'absolute', top: -2, right: 0 },
});
