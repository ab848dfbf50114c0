import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCalendarPlans } from '@/hooks/calendar/useCalendarPlans';
import { useCalendarScope, type CalendarScope } from '@/hooks/calendar/useCalendarScope';
import { useCalendarSelection } from '@/hooks/calendar/useCalendarSelection';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { getMonth } from '@/utils/calendar/monthGrid';

import { DayHeading } from './DayHeading';
import { DayListFooter } from './DayListFooter';
import { DayPlanItem } from './DayPlanItem';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

const SCOPES: CalendarScope[] = ['all', 'saved'];

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scope, selectScope } = useCalendarScope();
  const { today, selectedDay, month, selectDay, selectToday, shiftMonth } = useCalendarSelection();
  const calendarPlans = useCalendarPlans(scope, selectedDay);
  const { calendarDays, dayPlans, monthError, loadNextPage, refetch } = calendarPlans;
  const refreshControlProps = usePullToRefresh(refetch);
  const contentStyle = useListContentStyle({ isTab: true });
  const listRef = useRef<FlatList<PlanSummaryDto>>(null);
  useScrollToTop(listRef);

  const firstVenueIndex = dayPlans?.findIndex((plan) => plan.occurrence === null);
  // When the day's list has failed too, its own error state already offers the retry.
  const isMonthErrorVisible = Boolean(monthError) && !calendarDays && dayPlans !== undefined;

  function handleMonthShift(monthCount: number): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    shiftMonth(monthCount);
  }

  function browsePlans(): void {
    if (scope === 'saved') {
      selectScope('all');
    } else {
      navigation.navigate('Tabs', { screen: 'Home' });
    }
  }

  return (
    <Screen isTab header={<MonthHeader month={month} onShiftMonth={handleMonthShift} />}>
      <FlatList
        ref={listRef}
        data={dayPlans ?? []}
        keyExtractor={(plan) => plan.occurrence?.id ?? plan.id}
        renderItem={({ item, index }) => (
          <DayPlanItem
            plan={item}
            day={selectedDay}
            isFirstItem={index === 0}
            isFirstVenue={index === firstVenueIndex}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {(calendarDays ?? dayPlans) && <OfflineBanner />}
            <SegmentedControl
              aria-label={t('calendar.scopeLabel')}
              options={SCOPES.map((value) => ({ value, label: t(`calendar.scopes.${value}`) }))}
              value={scope}
              onChange={selectScope}
            />
            <MonthGrid
              month={month}
              today={today}
              selectedDay={selectedDay}
              calendarDays={calendarDays}
              onSelectDay={selectDay}
              onShiftMonth={shiftMonth}
            />
            {isMonthErrorVisible && (
              <Banner
                icon="alert-circle-outline"
                tone="critical"
                message={t('calendar.monthFailed')}
                action={{ label: t('common.retry'), onPress: () => void refetch() }}
              />
            )}
            <DayHeading
              day={selectedDay}
              calendarDays={calendarDays}
              onTodayPress={month === getMonth(today) ? undefined : selectToday}
            />
          </View>
        }
        ListFooterComponent={
          <DayListFooter calendarPlans={calendarPlans} scope={scope} onBrowse={browsePlans} />
        }
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md },
});
