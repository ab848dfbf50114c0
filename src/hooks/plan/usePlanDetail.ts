import { useSavedPlans } from '@/hooks/collections/useSavedPlans';
import type { PlanDetailDto, PlanSummaryDto } from '@/store/api/api.generated';
import { selectCachedPlanSummary, useGetPlanQuery } from '@/store/api/plansApi';
import { useAppSelector } from '@/store/hooks';
import { getErrorCode } from '@/utils/errors/apiError';

import { useRefetchWhenStale } from './useRefetchWhenStale';

export interface PlanDetailState {
  /** The detail, or until it loads the plan's card from any list. */
  summary: PlanSummaryDto | undefined;
  /** The loaded detail, or until it loads the copy among the saved plans. */
  detail: PlanDetailDto | undefined;
  isUnavailable: boolean;
  isInitialOccurrenceCancelled: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function usePlanDetail(planId: string, initialOccurrenceId?: string): PlanDetailState {
  const query = useGetPlanQuery({ id: planId }, { refetchOnMountOrArgChange: true });
  const { currentData: loadedDetail, isFetching, error, refetch } = query;
  const savedDetail = useSavedPlans().entries?.find(({ plan }) => plan.id === planId)?.plan;
  // A detail restored from disk has no fulfilledTimeStamp, and is older than the saved copy.
  const isFromServer = query.fulfilledTimeStamp !== undefined;
  const detail = isFromServer ? loadedDetail : (savedDetail ?? loadedDetail);
  const summary = useAppSelector(
    (state) => detail ?? selectCachedPlanSummary(state, planId, initialOccurrenceId),
  );
  useRefetchWhenStale(query, loadedDetail && [loadedDetail]);

  const isUnavailable = getErrorCode(error) === 'NOT_FOUND' || detail?.isAvailable === false;

  // GET /plans/:id omits a cancelled occurrence, whereas the saved copy marks it.
  const initialOccurrence = detail?.occurrences.find(({ id }) => id === initialOccurrenceId);
  const isOmittedByServer = initialOccurrenceId !== undefined && isFromServer;

  return {
    summary: isUnavailable ? undefined : summary,
    detail: isUnavailable ? undefined : detail,
    isUnavailable,
    isInitialOccurrenceCancelled: initialOccurrence?.isCancelled ?? isOmittedByServer,
    error: isFetching ? undefined : error,
    refetch,
  };
}
