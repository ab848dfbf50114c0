import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceMap } from '@/components/map/PlaceMap';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getAreaName } from '@/constants/areas';
import { usePlanLinks } from '@/hooks/plan/usePlanLinks';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';

export function PlaceSection({ plan }: { plan: PlanDetailDto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openDirections } = usePlanLinks();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('plan.detail.where')} />
      <View style={styles.card}>
        <PlaceMap position={plan} category={plan.category} price={plan} />
        <View style={styles.footer}>
          <View style={styles.address}>
            <Text selectable variant="control">
              {plan.address}
            </Text>
            <Text variant="caption" color="textSecondary">
              {getAreaName(plan.area)}
            </Text>
          </View>
          <Button
            label={t('plan.detail.directions')}
            icon="navigate"
            iconColor="primary"
            variant="secondary"
            size="small"
            onPress={() => openDirections(plan)}
          />
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.md },
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    address: { flexGrow: 1, flexBasis: 110 },
  });
