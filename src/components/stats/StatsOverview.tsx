import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { StatMetric } from '@/constants/statMetrics';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { CreatorStatsDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { formatDay, formatRelativeDay } from '@/utils/dates/formatDates';
import { getMadridDay } from '@/utils/dates/madridTime';

import { ChartBars } from './ChartBars';
import { MetricTiles } from './MetricTiles';
import { StatsChart } from './StatsChart';

export function StatsOverview({ stats }: { stats: CreatorStatsDto }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const [metric, setMetric] = useState<StatMetric>('views');
  const { totals, days } = stats;
  // Cached statistics can end before today.
  const lastDay = days[days.length - 1].day;

  return (
    <View style={styles.overview}>
      <MetricTiles totals={totals} selectedMetric={metric} onSelect={setMetric} />
      <View>
        {totals[metric] > 0 ? (
          <StatsChart key={metric} days={days} metric={metric} />
        ) : (
          <View>
            <ChartBars values={days.map(() => 0)} selectedIndex={null} />
            <View style={[StyleSheet.absoluteFill, styles.emptyMessage]}>
              <Text variant="label" weight="medium" color="textSecondary" align="center">
                {t(`creator.stats.empty.${metric}`)}
              </Text>
            </View>
          </View>
        )}
        <View aria-hidden style={styles.axis}>
          {[days[0].day, lastDay].map((day) => (
            <Text key={day} variant="caption" color="textSecondary">
              {day === getMadridDay(now)
                ? formatRelativeDay(day, now, language)
                : formatDay(day, 'dayMonth', language)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  emptyMessage: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 6 },
});
