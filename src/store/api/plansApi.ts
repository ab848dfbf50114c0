import type { RootState } from '@/store/storeTypes';
import { getErrorCode } from '@/utils/errors/apiError';

import {
  generatedApi,
  type ListPlansApiArg,
  type PlanPageDto,
  type PlanSummaryDto,
} from './api.generated';

export type PlanListFilters = Omit<ListPlansApiArg, 'cursor'>;

// Invalidating 'PlanList' refetches the lists, and invalidating 'Plan' the details as well.
const LIST_TAGS = ['PlanList', 'Plan'] as const;

export const plansApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      countPlans: { providesTags: LIST_TAGS },
      listPlanPins: { providesTags: LIST_TAGS },
      listAreas: { providesTags: LIST_TAGS },
      getPlanCalendar: { providesTags: LIST_TAGS },
      getPlan: {
        providesTags: (_plan, _error, { id }) => [{ type: 'Plan', id }],
        // A 404 means that the plan was archived, so its card, pin and reminder are outdated too.
        async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
          await queryFulfilled.catch(({ error }) => {
            if (getErrorCode(error) !== 'NOT_FOUND') return;
            dispatch(generatedApi.util.invalidateTags(['PlanList', 'SavedPlan']));
          });
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listPlanPages: build.infiniteQuery<PlanPageDto, PlanListFilters, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url: '/plans',
          params: { ...queryArg, cursor: pageParam ?? undefined },
        }),
        providesTags: LIST_TAGS,
      }),
    }),
  });

export const {
  useCountPlansQuery,
  useGetPlanCalendarQuery,
  useGetPlanQuery,
  useListAreasQuery,
  useListPlanPagesInfiniteQuery,
  useListPlanPinsQuery,
} = plansApi;

/** Finds planId in the loaded lists, preferring a card that shows occurrenceId. */
export function selectCachedPlanSummary(
  state: RootState,
  planId: string,
  occurrenceId?: string,
): PlanSummaryDto | undefined {
  const summaries = plansApi.util
    .selectCachedArgsForQuery(state, 'listPlanPages')
    .flatMap((filters) => plansApi.endpoints.listPlanPages.select(filters)(state).data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((plan) => plan.id === planId);
  return summaries.find((plan) => plan.occurrence?.id === occurrenceId) ?? summaries.at(0);
}
