import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow, fieldRowStyles } from '@/components/editor/FieldRow';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSheetForm } from '@/hooks/editor/useSheetForm';
import { useToday } from '@/hooks/time/useNow';
import type { OccurrenceInputDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { addDays, DAYS_PER_WEEK } from '@/utils/dates/madridTime';
import {
  buildOccurrences,
  getEndDayOffset,
  getLatestDay,
  OccurrenceForm,
} from '@/utils/editor/occurrenceForm';
import { createFormResolver } from '@/utils/forms/createFormResolver';

type DateFieldName = 'startDay' | 'startTime' | 'endTime' | 'endDay' | 'repeatUntil';
type DateFieldBinding = Omit<ComponentProps<typeof DateField>, 'mode'>;

interface OccurrenceEditorProps {
  defaultValues: OccurrenceForm;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (occurrences: OccurrenceInputDto[]) => void;
}

export function OccurrenceEditor({
  defaultValues,
  onDirtyChange,
  onSubmit,
}: OccurrenceEditorProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { values, errors, setValue, submitForm } = useSheetForm<OccurrenceForm>({
    resolver: createFormResolver(OccurrenceForm),
    defaultValues,
    onDirtyChange,
    onSubmit: (validValues) => onSubmit(buildOccurrences(validValues)),
  });
  const { isMultiDay, isWeekly } = values;
  const firstDay = values.startDay ?? today;
  const maxDay = getLatestDay(today);
  const isNew = defaultValues.startDay === null;
  const count = Math.max(buildOccurrences(values).length, 1);

  const getFieldProps = (name: DateFieldName): DateFieldBinding => ({
    label: t(`editor.dates.${name}`),
    value: values[name],
    error: errors[name]?.message,
    onChange: (value) => setValue(name, value),
  });

  return (
    <>
      <DateField
        {...getFieldProps('startDay')}
        mode="date"
        // A run of several days may already have begun.
        minDay={isMultiDay ? undefined : today}
        maxDay={maxDay}
      />
      <FieldRow>
        <DateField {...getFieldProps('startTime')} mode="time" style={fieldRowStyles.field} />
        <DateField
          {...getFieldProps('endTime')}
          mode="time"
          placeholder={isMultiDay ? undefined : t('editor.dates.optional')}
          hint={
            !isMultiDay && getEndDayOffset(values) === 1 ? t('editor.dates.nextDay') : undefined
          }
          onClear={() => setValue('endTime', null)}
          style={fieldRowStyles.field}
        />
      </FieldRow>
      <View>
        <SwitchRow
          icon="calendar-outline"
          title={t('editor.dates.isMultiDay')}
          isOn={isMultiDay}
          onChange={(isOn) => setValue('isMultiDay', isOn)}
        />
        {isMultiDay && (
          <DateField
            {...getFieldProps('endDay')}
            mode="date"
            minDay={firstDay}
            maxDay={maxDay}
            style={styles.optionField}
          />
        )}
        <SwitchRow
          icon="repeat"
          title={t('editor.dates.isWeekly')}
          isOn={isWeekly}
          onChange={(isOn) => setValue('isWeekly', isOn)}
        />
        {isWeekly && (
          <DateField
            {...getFieldProps('repeatUntil')}
            mode="date"
            minDay={addDays(firstDay, DAYS_PER_WEEK)}
            maxDay={maxDay}
            style={styles.optionField}
          />
        )}
      </View>
      <Button
        label={isNew ? t('editor.dates.addCount', { count }) : t('common.done')}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  optionField: { marginVertical: spacing.xs },
});
