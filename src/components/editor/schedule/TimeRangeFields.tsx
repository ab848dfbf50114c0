import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow, fieldRowStyles } from '@/components/editor/FieldRow';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import type { TimeRangeDto } from '@/store/api/api.generated';
import { sizes, spacing } from '@/theme';
import {
  isOvernightRange,
  MAX_RANGES_PER_DAY,
  suggestNextRange,
} from '@/utils/editor/dayHoursForm';

interface TimeRangeFieldsProps {
  ranges: TimeRangeDto[];
  error: string | undefined;
  onChange: (ranges: TimeRangeDto[]) => void;
}

export function TimeRangeFields({ ranges, error, onChange }: TimeRangeFieldsProps): ReactElement {
  const { t } = useTranslation();

  function changeRange(changedIndex: number, changes: Partial<TimeRangeDto>): void {
    onChange(
      ranges.map((range, index) => (index === changedIndex ? { ...range, ...changes } : range)),
    );
  }

  return (
    <View style={styles.fields}>
      {ranges.map((range, index) => (
        <FieldRow key={index}>
          <DateField
            mode="time"
            label={t('editor.hours.opens')}
            value={range.opens}
            onChange={(opens) => changeRange(index, { opens })}
            style={fieldRowStyles.field}
          />
          <DateField
            mode="time"
            label={t('editor.hours.closes')}
            value={range.closes}
            hint={isOvernightRange(range) ? t('editor.dates.nextDay') : undefined}
            onChange={(closes) => changeRange(index, { closes })}
            style={fieldRowStyles.field}
          />
          {ranges.length > 1 && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              color="textSecondary"
              aria-label={t('common.removeItem', { label: `${range.opens}–${range.closes}` })}
              onPress={() => onChange(ranges.filter((_, otherIndex) => otherIndex !== index))}
              style={styles.removeButton}
            />
          )}
        </FieldRow>
      ))}
      <FieldError message={error} />
      {ranges.length < MAX_RANGES_PER_DAY && (
        <TextButton
          icon="add"
          label={t('editor.hours.addRange')}
          onPress={() => onChange([...ranges, suggestNextRange(ranges)])}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  removeButton: {
    marginTop: (sizes.field - sizes.touchTarget) / 2,
    marginHorizontal: -spacing.xs,
  },
  addButton: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
