import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useCalendarExport } from '@/hooks/calendar/useCalendarExport';
import { useAddToAppPlans } from '@/hooks/collections/useAddToAppPlans';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { OccurrenceDto, PlanDetailDto } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';
import { formatOccurrenceSpan } from '@/utils/plans/formatOccurrenceSpan';

import { EventSummary } from './EventSummary';
import { ExportFailureNotice } from './ExportFailureNotice';

interface OccurrenceTargetsProps {
  plan: PlanDetailDto;
  occurrence: OccurrenceDto;
  onDone: () => void;
}

export function OccurrenceTargets({
  plan,
  occurrence,
  onDone,
}: OccurrenceTargetsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const addToAppPlans = useAddToAppPlans();
  const { failure, isExporting, exportEvent } = useCalendarExport(plan, onDone);
  const now = useNow();
  const addIcon = <Icon name="add" size={22} color="primary" />;

  function handleAppPlansPress(): void {
    onDone();
    addToAppPlans({ planId: plan.id, occurrenceId: occurrence.id });
  }

  function handleDeviceCalendarPress(): void {
    void exportEvent(occurrence);
  }

  return (
    <>
      <EventSummary plan={plan} subtitle={formatOccurrenceSpan(occurrence, now, language)} />
      {failure ? (
        <ExportFailureNotice
          failure={failure}
          isRetrying={isExporting}
          onRetry={handleDeviceCalendarPress}
          onOpenSettings={onDone}
          alternative={
            <Button
              label={t('calendar.add.appPlansOnly')}
              icon="bookmark-outline"
              onPress={handleAppPlansPress}
            />
          }
        />
      ) : (
        <>
          <ListRow
            icon="bookmark-outline"
            title={t('calendar.add.appPlans')}
            subtitle={t('calendar.add.appPlansHint')}
            trailing={addIcon}
            onPress={handleAppPlansPress}
            style={styles.target}
          />
          <ListRow
            icon="calendar-outline"
            title={t('calendar.add.deviceCalendar')}
            subtitle={t('calendar.add.deviceCalendarHint')}
            trailing={isExporting ? <Spinner /> : addIcon}
            disabled={isExporting}
            onPress={handleDeviceCalendarPress}
            style={styles.target}
          />
        </>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.button,
    },
  });
