import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text, type TextProps } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { getMadridDay, getWeekday } from '@/utils/dates/madridTime';
import { formatDetailedOpenStatus, getCurrentOpenStatus } from '@/utils/hours/openStatus';
import { groupWeeklyHours } from '@/utils/hours/weeklyHours';

const TODAY_TEXT_PROPS: TextProps = { variant: 'control', weight: 'bold' };
const OTHER_DAY_TEXT_PROPS: TextProps = {
  variant: 'control',
  weight: 'medium',
  color: 'textSecondary',
};

export function WeeklyHoursSection({ plan }: { plan: PlanDetailDto }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const openStatus = getCurrentOpenStatus(plan.openStatus, now);
  const currentWeekday = getWeekday(getMadridDay(now));

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('plan.hours.title')}
        trailing={
          openStatus && (
            <Badge
              label={formatDetailedOpenStatus(openStatus, now, language)}
              tone={openStatus.isOpen ? 'positive' : 'neutral'}
            />
          )
        }
        style={styles.header}
      />
      {groupWeeklyHours(plan.openingHours, language).map((row) => {
        const isToday = row.weekdays.includes(currentWeekday);
        const textProps = isToday ? TODAY_TEXT_PROPS : OTHER_DAY_TEXT_PROPS;
        return (
          <View key={row.weekdaysLabel} accessible style={!isLargeText && styles.row}>
            <Text {...textProps} style={!isLargeText && styles.weekdays}>
              {row.weekdaysLabel}
            </Text>
            <View style={[styles.ranges, !isLargeText && styles.trailingRanges]}>
              {row.hoursLabel.split(/(?<=,) /).map((rangeLabel, index) => (
                <Text key={index} {...textProps}>
                  {rangeLabel}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 9 },
  header: { marginBottom: spacing.xs, rowGap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  weekdays: { maxWidth: '60%' },
  // Each range is its own item, so that a line breaks between ranges and never at a dash.
  ranges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  trailingRanges: { flex: 1, justifyContent: 'flex-end' },
});
