import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { PlanRowSkeleton } from '@/components/plan/PlanRowSkeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { CalendarPlans } from '@/hooks/calendar/useCalendarPlans';
import type { CalendarScope } from '@/hooks/calendar/useCalendarScope';
import { spacing } from '@/theme';

interface DayListFooterProps {
  calendarPlans: CalendarPlans;
  scope: CalendarScope;
  onBrowse: () => void;
}

/** The loading, error and empty states of a day's list and of its next page. */
export function DayListFooter({
  calendarPlans,
  scope,
  onBrowse,
}: DayListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { dayPlans, dayError, hasNextPage, loadNextPage, refetch } = calendarPlans;

  if (!dayPlans || hasNextPage) {
    const retryLoad = dayPlans && loadNextPage ? loadNextPage : refetch;
    return dayError ? (
      <QueryErrorState error={dayError} onRetry={retryLoad} isCompact />
    ) : (
      <SkeletonGroup style={styles.skeletons}>
        <PlanRowSkeleton />
        <PlanRowSkeleton />
        <PlanRowSkeleton />
      </SkeletonGroup>
    );
  }

  return dayPlans.length === 0 ? (
    <StateView
      icon={scope === 'all' ? 'cafe-outline' : 'bookmark-outline'}
      title={t(`calendar.empty.${scope}.title`)}
      message={t(`calendar.empty.${scope}.message`)}
      action={{ label: t(`calendar.empty.${scope}.action`), onPress: onBrowse }}
      isCompact
    />
  ) : null;
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, paddingTop: spacing.md },
});
