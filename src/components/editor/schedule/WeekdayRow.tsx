import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useLanguage } from '@/i18n/useLanguage';
import type { TimeRangeDto } from '@/store/api/api.generated';
import { sizes, spacing, useStyles, type Theme } from '@/theme';
import { formatWeekday } from '@/utils/dates/formatDates';
import { formatHourRanges } from '@/utils/hours/weeklyHours';

interface WeekdayRowProps {
  weekday: number;
  ranges: TimeRangeDto[];
  hasDivider: boolean;
  onPress: () => void;
}

export function WeekdayRow({
  weekday,
  ranges,
  hasDivider,
  onPress,
}: WeekdayRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const weekdayLabel = formatWeekday(weekday, 'weekday', language);
  const hoursLabel = formatHourRanges(ranges, language);

  return (
    <Touchable
      aria-label={`${weekdayLabel}, ${hoursLabel}`}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.wrapped, hasDivider && styles.divider]}
    >
      <Text variant="bodyStrong" style={isLargeText && styles.fullWidth}>
        {weekdayLabel}
      </Text>
      <View style={styles.ranges}>
        {ranges.map((range) => (
          <Badge key={range.opens} tone="primary" label={formatHourRanges([range], language)} />
        ))}
        {ranges.length === 0 && (
          <Text variant="control" weight="medium" color="textSecondary">
            {hoursLabel}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    wrapped: { flexWrap: 'wrap' },
    fullWidth: { width: '100%' },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
    ranges: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: spacing.xs,
    },
  });
