import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryLabel } from '@/components/plan/CategoryLabel';
import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { useRowPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanPinDto } from '@/store/api/api.generated';
import { radii, spacing } from '@/theme';
import { formatPinLabel } from '@/utils/clustering/markerLabels';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

interface PartialPlanRowProps {
  pin: PlanPinDto;
  isLoading: boolean;
}

/** The category and price of a plan whose summary is loading or cannot be loaded. */
export function PartialPlanRow({ pin, isLoading }: PartialPlanRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const photoSize = useRowPhotoSize();
  const openPlan = useOpenPlan();
  const note = t(isLoading ? 'common.loading' : 'map.detailsUnavailable');

  return (
    <Card
      aria-label={`${formatPinLabel(pin, language)}. ${note}`}
      onPress={() => openPlan(pin.id)}
      style={styles.card}
    >
      {isLoading ? (
        <Skeleton {...photoSize} radius={radii.input} />
      ) : (
        <PlanPhoto photo={null} category={pin.category} {...photoSize} style={styles.cover} />
      )}
      <View style={styles.lines}>
        {isLoading ? (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width="45%" height={12} />
            <Skeleton width="85%" height={15} />
          </SkeletonGroup>
        ) : (
          <Text variant="label" weight="medium" color="textSecondary">
            {note}
          </Text>
        )}
        <View style={styles.facts}>
          <CategoryLabel category={pin.category} />
          <Text variant="bodyStrong" weight="extraBold">
            {formatPriceLabel(pin, language)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 10, paddingRight: 14 },
  cover: { borderRadius: radii.input },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  skeleton: { gap: 10 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
