import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STAT_METRIC_ICONS, STAT_METRICS, type StatMetric } from '@/constants/statMetrics';
import { spacing } from '@/theme';

interface MetricLabelsProps {
  formatLabel: (metric: StatMetric) => string;
}

/** A line with each metric's icon and a text: its figure, or its name in a legend. */
export function MetricLabels({ formatLabel }: MetricLabelsProps): ReactElement {
  return (
    <View style={styles.labels}>
      {STAT_METRICS.map((metric) => (
        <View key={metric} style={styles.label}>
          <Icon name={STAT_METRIC_ICONS[metric]} size={15} color="primary" />
          <Text variant="label" color="textSecondary">
            {formatLabel(metric)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { minWidth: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
