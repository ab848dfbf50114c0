import type { SerializedError } from '@reduxjs/toolkit';
import type { SkipToken } from '@reduxjs/toolkit/query';

import type { PlanSummaryDto } from '@/store/api/api.generated';
import { useListPlanPagesInfiniteQuery, type PlanListFilters } from '@/store/api/plansApi';
import type { ApiError } from '@/utils/errors/apiError';

import { useRefetchWhenStale } from './useRefetchWhenStale';

export interface PlanList {
  /** Undefined until the current filters have a response. */
  plans: PlanSummaryDto[] | undefined;
  error: ApiError | SerializedError | undefined;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fulfilledTimeStamp: number | undefined;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

export function usePlanList(filters: PlanListFilters | SkipToken): PlanList {
  const query = useListPlanPagesInfiniteQuery(filters);
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const plans = currentData?.pages.flatMap((page) => page.items);
  useRefetchWhenStale(query, plans);

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) {
      void fetchNextPage();
    }
  }

  return {
    plans,
    error: query.error,
    isFetching,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPage,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    loadNextPage,
    refetch,
  };
}
