import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { useCalendarExport } from '@/hooks/calendar/useCalendarExport';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { getDefaultVisit, getVisitSpan, validateVisit } from '@/utils/calendar/venueVisit';
import { formatDay } from '@/utils/dates/formatDates';
import { getMadridDay } from '@/utils/dates/madridTime';
import { formatHourRanges, getDayRanges } from '@/utils/hours/weeklyHours';

import { EventSummary } from './EventSummary';
import { ExportFailureNotice } from './ExportFailureNotice';

interface VenueVisitFormProps {
  plan: PlanDetailDto;
  onDone: () => void;
}

export function VenueVisitForm({ plan, onDone }: VenueVisitFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { failure, isExporting, exportEvent } = useCalendarExport(plan, onDone);
  const [visit, setVisit] = useState(() => getDefaultVisit(plan, now));

  const visitError = validateVisit(visit, now);
  const dayRanges = getDayRanges(plan.openingHours, visit.day);

  function submitVisit(): void {
    if (!visitError) {
      void exportEvent(getVisitSpan(visit));
    }
  }

  return (
    <>
      <EventSummary plan={plan} subtitle={t('calendar.add.visitPrompt')} />
      <View style={styles.fields}>
        <DateField
          label={t('calendar.add.day')}
          mode="date"
          value={visit.day}
          minDay={getMadridDay(now)}
          onChange={(day) => setVisit({ ...visit, day })}
          style={styles.field}
        />
        <DateField
          label={t('calendar.add.time')}
          mode="time"
          value={visit.time}
          onChange={(time) => setVisit({ ...visit, time })}
          style={styles.field}
        />
      </View>
      <FieldError message={visitError && t(`calendar.add.${visitError}`)} />
      <Banner
        icon="time-outline"
        tone={dayRanges.length > 0 ? 'neutral' : 'caution'}
        title={formatDay(visit.day, 'weekday', language)}
        message={formatHourRanges(dayRanges, language)}
      />
      {failure ? (
        <ExportFailureNotice
          failure={failure}
          isRetrying={isExporting}
          onRetry={submitVisit}
          onOpenSettings={onDone}
        />
      ) : (
        <Button
          label={t('calendar.add.addVisit')}
          isLoading={isExporting}
          disabled={visitError !== undefined}
          onPress={submitVisit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
