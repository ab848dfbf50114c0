import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';
import {
  capitalizeLabel,
  formatDay,
  formatInlineWeekday,
  formatTimeRange,
  isYearRequired,
} from '@/utils/dates/formatDates';
import { getMadridTime } from '@/utils/dates/madridTime';
import { getOccurrencePhase, isMultiDayOccurrence } from '@/utils/plans/occurrences';

interface DateTileProps {
  occurrence: OccurrenceDetailDto;
  isSelected: boolean;
  width: number;
  onSelect: (occurrenceId: string) => void;
}

export const DateTile = memo(function DateTile({
  occurrence,
  isSelected,
  width,
  onSelect,
}: DateTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const now = useNow();

  const day = occurrence.firstDay;
  const weekdayLabel = capitalizeLabel(formatInlineWeekday(day, now, language));
  const yearSuffix = isYearRequired(day, now) ? ` · ${formatDay(day, 'year', language)}` : '';
  const timeLabel = {
    upcoming: isMultiDayOccurrence(occurrence)
      ? getMadridTime(occurrence.startsAt)
      : formatTimeRange(occurrence),
    running: t('plan.schedule.onNow'),
    ended: t('plan.schedule.ended'),
  }[getOccurrencePhase(occurrence, now)];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(day, 'long', language)}${yearSuffix}, ${timeLabel}`}
      onPress={() => onSelect(occurrence.id)}
      style={[styles.tile, isSelected && styles.selectedTile, { width }]}
    >
      <Text variant="caption" color="textSecondary">
        {weekdayLabel + yearSuffix}
      </Text>
      <Text variant="bodyStrong">{formatDay(day, 'dayMonth', language)}</Text>
      <Text variant="caption" color="textSecondary">
        {timeLabel}
      </Text>
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
    },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
