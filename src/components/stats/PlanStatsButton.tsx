import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import type { PlanStatsDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { MetricLabels } from './MetricLabels';
import { PlanStatsRow } from './PlanStatsRow';

/** Opens a sheet with the three figures of each plan. */
export function PlanStatsButton({ plans }: { plans: PlanStatsDto[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.footer}>
      <Divider />
      <ListRow title={t('creator.stats.byPlan')} onPress={() => setIsOpen(true)} />
      <ListSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('creator.stats.title')}
        data={plans}
        keyExtractor={({ planId }) => planId}
        renderItem={({ item }) => <PlanStatsRow planStats={item} />}
        ListHeaderComponent={
          <MetricLabels formatLabel={(metric) => t(`creator.stats.metrics.${metric}`)} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The row's own padding replaces the card's.
  footer: { marginBottom: -spacing.lg },
});
