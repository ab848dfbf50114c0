import type { ReactElement } from 'react';
import { Line, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/theme';
import { getBarHeights } from '@/utils/stats/barChart';

const CHART_HEIGHT = 96;
const BAR_WIDTH_RATIO = 0.72;
const BAR_RADIUS = 3;

interface ChartBarsProps {
  values: number[];
  selectedIndex: number | null;
}

export function ChartBars({ values, selectedIndex }: ChartBarsProps): ReactElement {
  const { colors } = useTheme();

  function formatPercentage(slotCount: number): string {
    return `${(100 * slotCount) / values.length}%`;
  }

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {selectedIndex !== null && (
        <Line
          x1={formatPercentage(selectedIndex + 0.5)}
          x2={formatPercentage(selectedIndex + 0.5)}
          y1={0}
          y2={CHART_HEIGHT}
          stroke={colors.controlBorder}
          strokeDasharray="3 3"
        />
      )}
      {getBarHeights(values, CHART_HEIGHT).map((barHeight, index) => (
        <Rect
          key={index}
          x={formatPercentage(index + (1 - BAR_WIDTH_RATIO) / 2)}
          y={CHART_HEIGHT - barHeight}
          width={formatPercentage(BAR_WIDTH_RATIO)}
          height={barHeight}
          rx={Math.min(BAR_RADIUS, barHeight / 2)}
          fill={colors.primary}
          fillOpacity={index === selectedIndex ? 1 : 0.38}
        />
      ))}
    </Svg>
  );
}
