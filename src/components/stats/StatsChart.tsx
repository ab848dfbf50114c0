import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';

import { Text } from '@/components/ui/Text';
import type { StatMetric } from '@/constants/statMetrics';
import { useLanguage } from '@/i18n/useLanguage';
import type { DayStatsDto } from '@/store/api/api.generated';
import { radii, spacing, type Theme, useStyles } from '@/theme';
import { formatDay } from '@/utils/dates/formatDates';
import { clampBarIndex, getPeakIndex, getTouchedBarIndex } from '@/utils/stats/barChart';

import { ChartBars } from './ChartBars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StatsChartProps {
  days: DayStatsDto[];
  metric: StatMetric;
}

/**
 * Daily bars with the value of one day, at first the busiest. A touch or drag selects another;
 * a screen reader hears a summary and steps through the days.
 */
export function StatsChart({ days, metric }: StatsChartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles(createStyles);
  const [chartWidth, setChartWidth] = useState<number | null>(null);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const values = days.map((dayStats) => dayStats[metric]);
  const peakIndex = getPeakIndex(values);
  const selectedIndex = touchedIndex ?? peakIndex;

  function describeDay(index: number): string {
    const day = formatDay(days[index].day, 'longDayMonth', language);
    return `${day}, ${t(`creator.stats.counts.${metric}`, { count: values[index] })}`;
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    if (!chartWidth) return;
    setTouchedIndex(getTouchedBarIndex(nativeEvent.locationX, chartWidth, days.length));
  }

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setTouchedIndex(clampBarIndex(selectedIndex + step, days.length));
  }

  return (
    <View
      accessible
      // `role="slider"` does not give iOS the trait that enables VoiceOver's swipe up and down.
      accessibilityRole="adjustable"
      aria-label={t('creator.stats.chartSummary', {
        metric: t(`creator.stats.metrics.${metric}`),
        peak: describeDay(peakIndex),
      })}
      aria-valuemin={0}
      aria-valuemax={days.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={describeDay(selectedIndex)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentDay}
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      style={styles.chart}
    >
      {/* The spacers keep the tooltip over its bar and inside the chart, whatever its width. */}
      <View style={styles.tooltipRow}>
        <View style={{ flex: selectedIndex }} />
        <View style={styles.tooltip}>
          <Text variant="caption" weight="bold" color="onInverse">
            {formatDay(days[selectedIndex].day, 'dayMonth', language)}
            {' · '}
            {t('creator.stats.figure', { value: values[selectedIndex] })}
          </Text>
        </View>
        <View style={{ flex: days.length - 1 - selectedIndex }} />
      </View>
      <ChartBars values={values} selectedIndex={selectedIndex} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // locationX is relative to the touched view, which must be the chart and not a child.
    chart: { gap: spacing.xs, pointerEvents: 'box-only' },
    tooltipRow: { flexDirection: 'row' },
    tooltip: {
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.inverse,
    },
  });
