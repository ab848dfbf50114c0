import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSheet } from '@/components/forms/FormSheet';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { usePlanField } from '@/hooks/editor/usePlanField';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';
import { formatWeekday } from '@/utils/dates/formatDates';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';
import {
  applyDayHours,
  createDayHoursValues,
  type DayHoursForm,
} from '@/utils/editor/dayHoursForm';
import { getWeekdayRanges } from '@/utils/hours/weeklyHours';

import { DayHoursEditor } from './DayHoursEditor';
import { WeekdayRow } from './WeekdayRow';

export function OpeningHoursField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value: openingHours, error, setValue, anchorRef } = usePlanField('openingHours');
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  function saveDayHours(dayHours: DayHoursForm): void {
    setValue(applyDayHours(openingHours, dayHours));
    setEditedWeekday(null);
  }

  return (
    <View ref={anchorRef} style={styles.field}>
      <Text variant="label" weight="medium" color="textSecondary">
        {t('editor.hours.hint')}
      </Text>
      <FieldError message={error} />
      <Card>
        {WEEKDAYS_FROM_MONDAY.map((weekday, index) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            ranges={getWeekdayRanges(openingHours, weekday)}
            hasDivider={index > 0}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </Card>
      {editedWeekday !== null && (
        <FormSheet
          title={formatWeekday(editedWeekday, 'weekday', language)}
          onClose={() => setEditedWeekday(null)}
          renderForm={(onDirtyChange) => (
            <DayHoursEditor
              weekday={editedWeekday}
              defaultValues={createDayHoursValues(openingHours, editedWeekday)}
              onDirtyChange={onDirtyChange}
              onSubmit={saveDayHours}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
