import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderRestrictionBanner } from '@/components/collections/ReminderRestrictionBanner';
import { SavedPlanRow } from '@/components/collections/SavedPlanRow';
import { SavedPlanSections } from '@/components/collections/SavedPlanSections';
import { SavedPlansPlaceholder } from '@/components/collections/SavedPlansPlaceholder';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { StateView } from '@/components/feedback/StateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSavedPlans } from '@/hooks/collections/useSavedPlans';
import { useBrowsePlansAction } from '@/hooks/plan/useBrowsePlansAction';
import { useReminderTime } from '@/hooks/reminders/useReminderTime';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';
import { formatDayHeading, formatUpcomingTime } from '@/utils/collections/formatSavedLabels';
import type { DatedEntry } from '@/utils/collections/savedEntries';
import { groupUpcomingByDay } from '@/utils/collections/upcomingDays';

export function UpcomingScreen(): ReactElement {
  const { t } = useTranslation();
  const browsePlansAction = useBrowsePlansAction();
  const language = useLanguage();
  const now = useNow();
  const { entries, error, refetch } = useSavedPlans();
  const header = <ScreenHeader title={t('collections.upcoming.title')} />;

  if (!entries) {
    return (
      <Screen header={header} isScrollable>
        <SavedPlansPlaceholder signInReason="upcoming" error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const days = groupUpcomingByDay(entries, now);
  if (days.length === 0) {
    return (
      <Screen header={header} isScrollable>
        <StateView
          icon="time-outline"
          title={t('collections.upcoming.emptyTitle')}
          message={t('collections.upcoming.emptyMessage')}
          action={browsePlansAction}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <SavedPlanSections
        header={
          <View style={styles.banners}>
            <OfflineBanner />
            <ReminderRestrictionBanner />
          </View>
        }
        sections={days.map((day) => ({
          key: day.day,
          data: day.entries,
          ...formatDayHeading(day.day, now, language),
        }))}
        renderEntry={(entry) => <UpcomingRow entry={entry} />}
        onRefresh={refetch}
      />
    </Screen>
  );
}

function UpcomingRow({ entry }: { entry: DatedEntry }): ReactElement {
  const scheduleLabel = formatUpcomingTime(entry, useNow(), useLanguage());
  const reminderTime = useReminderTime(entry.occurrence);

  return (
    <SavedPlanRow
      entry={entry}
      scheduleLabel={scheduleLabel}
      reminderTime={reminderTime}
      action={null}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
