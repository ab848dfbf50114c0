import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePlanField } from '@/hooks/editor/usePlanField';
import { SCHEDULE_TYPES } from '@/utils/editor/planForm';

import { OccurrencesField } from './OccurrencesField';
import { OpeningHoursField } from './OpeningHoursField';

export function ScheduleStep(): ReactElement {
  const { t } = useTranslation();
  const { value: scheduleType, setValue: setScheduleType } = usePlanField('scheduleType');

  return (
    <>
      <SegmentedControl
        aria-label={t('editor.steps.schedule.title')}
        options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`editor.fields.${value}`) }))}
        value={scheduleType}
        onChange={setScheduleType}
      />
      {scheduleType === 'occurrences' ? <OccurrencesField /> : <OpeningHoursField />}
    </>
  );
}
