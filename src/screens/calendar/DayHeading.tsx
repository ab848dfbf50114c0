import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import type { CalendarDayDto } from '@/store/api/api.generated';
import { sizes, spacing } from '@/theme';
import { formatDay } from '@/utils/dates/formatDates';

interface DayHeadingProps {
  day: string;
  calendarDays: CalendarDayDto[] | undefined;
  /** Undefined while the grid shows the current month. */
  onTodayPress: (() => void) | undefined;
}

export function DayHeading({ day, calendarDays, onTodayPress }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const count = calendarDays?.find((calendarDay) => calendarDay.day === day)?.planCount;

  return (
    <SectionHeader
      title={formatDay(day, 'weekdayDay', language)}
      trailing={
        <View style={styles.trailing}>
          {count !== undefined && (
            <Text variant="caption" color="textSecondary">
              {t('calendar.planCount', { count })}
            </Text>
          )}
          {onTodayPress && (
            <Button
              label={t('calendar.today')}
              icon="arrow-undo"
              iconColor="primary"
              variant="secondary"
              size="small"
              onPress={onTodayPress}
            />
          )}
        </View>
      }
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  // The row is always as high as its button, so the list does not move when the button appears.
  heading: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  trailing: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
