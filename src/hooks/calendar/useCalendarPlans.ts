import { skipToken } from '@reduxjs/toolkit/query';

import { useSavedPlans } from '@/hooks/collections/useSavedPlans';
import { usePlanList } from '@/hooks/plan/usePlanList';
import type { CalendarDayDto, PlanSummaryDto } from '@/store/api/api.generated';
import { useGetPlanCalendarQuery } from '@/store/api/plansApi';
import { addMonths, getMonth } from '@/utils/calendar/monthGrid';
import { getSavedCalendarDays, getSavedDayPlans } from '@/utils/calendar/savedCalendar';

import type { CalendarScope } from './useCalendarScope';

export interface CalendarPlans {
  /** The days of the selected month that have a dated plan. */
  calendarDays: CalendarDayDto[] | undefined;
  /** The dated plans of the selected day, then its venues. */
  dayPlans: PlanSummaryDto[] | undefined;
  monthError?: unknown;
  dayError: unknown;
  hasNextPage?: boolean;
  loadNextPage?: () => void;
  refetch: () => Promise<unknown>;
}

function usePublishedCalendar(selectedDay: string, isEnabled: boolean): CalendarPlans {
  const month = getMonth(selectedDay);
  const monthQuery = useGetPlanCalendarQuery(isEnabled ? { month } : skipToken);
  // Prefetches the next month. Unlike a one-off prefetch, a subscription keeps it cached.
  useGetPlanCalendarQuery(isEnabled ? { month: addMonths(month, 1) } : skipToken);
  const dayList = usePlanList(
    isEnabled ? { startDate: selectedDay, endDate: selectedDay, sort: 'datedFirst' } : skipToken,
  );

  return {
    calendarDays: monthQuery.currentData?.items,
    dayPlans: dayList.plans,
    monthError: monthQuery.isFetching ? undefined : monthQuery.error,
    dayError: dayList.isFetching ? undefined : dayList.error,
    hasNextPage: dayList.hasNextPage,
    loadNextPage: dayList.loadNextPage,
    refetch: () => Promise.all([monthQuery.refetch(), dayList.refetch()]),
  };
}

function useSavedCalendar(selectedDay: string, isEnabled: boolean): CalendarPlans {
  const savedPlans = useSavedPlans();
  const entries = isEnabled ? savedPlans.entries : undefined;
  const month = getMonth(selectedDay);

  return {
    calendarDays: entries && getSavedCalendarDays(entries, month),
    dayPlans: entries && getSavedDayPlans(entries, selectedDay),
    dayError: savedPlans.error,
    refetch: savedPlans.refetch,
  };
}

export function useCalendarPlans(scope: CalendarScope, selectedDay: string): CalendarPlans {
  const publishedCalendar = usePublishedCalendar(selectedDay, scope === 'all');
  const savedCalendar = useSavedCalendar(selectedDay, scope === 'saved');
  return scope === 'all' ? publishedCalendar : savedCalendar;
}
