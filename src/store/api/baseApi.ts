import { createApi } from '@reduxjs/toolkit/query/react';

import { runBaseQuery } from './baseQuery';

/** The app's only API. `api.generated.ts` injects the endpoints, and each feature enhances its own. */
export const baseApi = createApi({
  baseQuery: runBaseQuery,
  refetchOnReconnect: true,
  tagTypes: [
    'CurrentUser',
    'Plan',
    'PlanList',
    'Collection',
    'SavedPlan',
    'Creator',
    'Follow',
    'Review',
    'Block',
    'Stats',
    'Application',
    'OwnPlan',
    'ReviewQueue',
  ],
  endpoints: () => ({}),
});

/** Refetches every query that a mounted component uses. */
export const refetchActiveQueries = baseApi.internalActions.onOnline;
