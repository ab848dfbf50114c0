import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSheetForm } from '@/hooks/editor/useSheetForm';
import { DAY_MODES, DayHoursForm } from '@/utils/editor/dayHoursForm';
import { createFormResolver } from '@/utils/forms/createFormResolver';

import { TimeRangeFields } from './TimeRangeFields';
import { WeekdayPicker } from './WeekdayPicker';

interface DayHoursEditorProps {
  weekday: number;
  defaultValues: DayHoursForm;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (dayHours: DayHoursForm) => void;
}

export function DayHoursEditor({ weekday, ...formOptions }: DayHoursEditorProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, setValue, submitForm } = useSheetForm<DayHoursForm>({
    resolver: createFormResolver(DayHoursForm),
    ...formOptions,
  });

  return (
    <>
      <SegmentedControl
        aria-label={t('editor.fields.openingHours')}
        options={DAY_MODES.map((value) => ({ value, label: t(`editor.hours.modes.${value}`) }))}
        value={values.mode}
        onChange={(mode) => setValue('mode', mode)}
      />
      {values.mode === 'ranges' && (
        <TimeRangeFields
          ranges={values.ranges}
          error={errors.ranges?.message}
          onChange={(ranges) => setValue('ranges', ranges)}
        />
      )}
      <WeekdayPicker
        sourceWeekday={weekday}
        weekdays={values.weekdays}
        onChange={(weekdays) => setValue('weekdays', weekdays)}
      />
      <Button label={t('common.done')} onPress={submitForm} />
    </>
  );
}
