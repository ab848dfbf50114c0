import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMonthSwipe } from '@/hooks/calendar/useMonthSwipe';
import type { CalendarDayDto } from '@/store/api/api.generated';
import { maxFontScales, spacing } from '@/theme';
import { buildMonthGrid } from '@/utils/calendar/monthGrid';

import { DayCell } from './DayCell';

interface MonthGridProps {
  month: string;
  today: string;
  selectedDay: string;
  calendarDays: CalendarDayDto[] | undefined;
  onSelectDay: (day: string) => void;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthGrid({
  month,
  today,
  selectedDay,
  calendarDays,
  onSelectDay,
  onShiftMonth,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { gesture, animatedStyle } = useMonthSwipe(onShiftMonth);

  function renderCell(day: string | null, columnIndex: number): ReactElement {
    if (day === null) {
      return <View key={columnIndex} style={styles.column} />;
    }
    const calendarDay = calendarDays?.find((candidate) => candidate.day === day);
    return (
      <DayCell
        key={day}
        day={day}
        today={today}
        isSelected={day === selectedDay}
        planCount={calendarDays && (calendarDay?.planCount ?? 0)}
        categories={calendarDay?.categories}
        onSelect={onSelectDay}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {t('calendar.weekdayInitials')
          .split(' ')
          .map((initial, columnIndex) => (
            <Text
              key={columnIndex}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={maxFontScales.title}
              style={styles.column}
            >
              {initial}
            </Text>
          ))}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View testID="month-grid" style={animatedStyle}>
          {buildMonthGrid(month).map((week, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {week.map(renderCell)}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
