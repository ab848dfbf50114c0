import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { STAT_METRICS } from '@/constants/statMetrics';
import type { PlanStatsDto } from '@/store/api/api.generated';
import { radii, spacing } from '@/theme';

import { MetricLabels } from './MetricLabels';

const PHOTO_SIZE = 56;

export function PlanStatsRow({ planStats }: { planStats: PlanStatsDto }): ReactElement {
  const { t } = useTranslation();
  const { title, category, coverPhoto, isAvailable } = planStats;
  const statusLabels = isAvailable ? [] : [t('creator.stats.archived')];
  const countLabels = STAT_METRICS.map((metric) =>
    t(`creator.stats.counts.${metric}`, { count: planStats[metric] }),
  );

  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...statusLabels, ...countLabels].join(', ')}
      style={styles.row}
    >
      <PlanPhoto
        photo={coverPhoto}
        category={category}
        width={PHOTO_SIZE}
        height={PHOTO_SIZE}
        style={styles.photo}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {!isAvailable && <Badge label={t('creator.stats.archived')} style={styles.badge} />}
        <MetricLabels
          formatLabel={(metric) => t('creator.stats.figure', { value: planStats[metric] })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  photo: { borderRadius: radii.tile },
  texts: { flex: 1, gap: spacing.xxs },
  badge: { alignSelf: 'flex-start' },
});
