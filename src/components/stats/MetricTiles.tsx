import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STAT_METRICS, type StatMetric } from '@/constants/statMetrics';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import type { StatCountsDto } from '@/store/api/api.generated';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface MetricTilesProps {
  totals: StatCountsDto;
  selectedMetric: StatMetric;
  onSelect: (metric: StatMetric) => void;
}

/** The three totals, which also choose the metric that the chart shows. */
export function MetricTiles({ totals, selectedMetric, onSelect }: MetricTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View role="radiogroup" style={styles.tiles}>
      {STAT_METRICS.map((metric) => {
        const isSelected = metric === selectedMetric;
        return (
          <Touchable
            key={metric}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`creator.stats.counts.${metric}`, { count: totals[metric] })}
            onPress={() => onSelect(metric)}
            style={[
              styles.tile,
              !isNarrowWindow && styles.wideTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Text variant="subtitle" color={isSelected ? 'primary' : 'text'}>
              {t('creator.stats.figure', { value: totals[metric] })}
            </Text>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {t(`creator.stats.metrics.${metric}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
      flexGrow: 1,
      padding: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceMuted,
    },
    wideTile: { minWidth: '29%', paddingHorizontal: spacing.md },
    selectedTile: { backgroundColor: colors.primaryTint },
  });
