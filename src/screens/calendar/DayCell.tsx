import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanCategory } from '@/store/api/api.generated';
import {
  maxFontScales,
  radii,
  spacing,
  useStyles,
  useTheme,
  type ColorName,
  type Theme,
} from '@/theme';
import { formatDay } from '@/utils/dates/formatDates';

interface DayCellProps {
  day: string;
  today: string;
  isSelected: boolean;
  /** Undefined until the month has loaded. */
  planCount: number | undefined;
  categories: PlanCategory[] | undefined;
  onSelect: (day: string) => void;
}

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;
const DISC_SIZE = 34;

function getNumberColor(day: string, today: string, isSelected: boolean): ColorName {
  if (isSelected) return 'onPrimary';
  if (day === today) return 'primary';
  return day < today ? 'textSecondary' : 'text';
}

export const DayCell = memo(function DayCell({
  day,
  today,
  isSelected,
  planCount,
  categories,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { categoryColors } = useTheme();
  const language = useLanguage();

  const isToday = day === today;
  const labelParts = [
    formatDay(day, 'long', language),
    isToday && t('dates.today'),
    planCount !== undefined && t('calendar.planCount', { count: planCount }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View style={[styles.disc, isToday && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <Text
          variant="bodyStrong"
          weight={day < today && !isSelected ? 'medium' : 'bold'}
          color={getNumberColor(day, today, isSelected)}
          maxFontSizeMultiplier={maxFontScales.title}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
      <View style={styles.dots}>
        {categories?.slice(0, MAX_DOT_COUNT).map((category) => (
          <View
            key={category}
            testID="calendar-dot"
            style={[styles.dot, { backgroundColor: categoryColors[category] }]}
          />
        ))}
      </View>
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingBottom: 5 },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    todayDisc: { backgroundColor: colors.primaryTint },
    selectedDisc: { backgroundColor: colors.primary },
    dots: { height: DOT_SIZE, flexDirection: 'row', gap: spacing.xxs },
    dot: { width: DOT_SIZE, borderRadius: radii.pill },
  });
