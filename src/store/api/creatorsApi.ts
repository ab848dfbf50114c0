import { generatedApi } from './api.generated';

/** Follows are written through `followThunks`, which updates the cache optimistically. */
export const creatorsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // A creator's plan count and statistics change with the plan lists.
    getCreator: { providesTags: ['Creator', 'PlanList', 'Plan'] },
    getMyStats: { providesTags: ['Stats', 'PlanList', 'Plan'] },
    updateMyCreator: { invalidatesTags: ['Creator'] },
    listFollows: { providesTags: ['Follow'] },
    followCreator: { invalidatesTags: ['Follow', 'Creator'] },
    unfollowCreator: { invalidatesTags: ['Follow', 'Creator'] },
  },
});

export const {
  useGetCreatorQuery,
  useGetMyStatsQuery,
  useListFollowsQuery,
  useUpdateMyCreatorMutation,
} = creatorsApi;
