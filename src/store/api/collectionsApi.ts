import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/storeTypes';

import { generatedApi, type SavedPlanListDto } from './api.generated';

/** Writes go through `collectionThunks` and `savedPlanThunks`, which keep both lists up to date. */
export const collectionsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCollections: { providesTags: ['Collection'] },
    // The list embeds plan details, so a change to any plan outdates it.
    listSavedPlans: { providesTags: ['SavedPlan', 'Plan'] },
  },
});

export const { useListCollectionsQuery, useListSavedPlansQuery } = collectionsApi;

const selectSavedPlansQuery = collectionsApi.endpoints.listSavedPlans.select();

export function selectSavedPlanList(state: RootState): SavedPlanListDto | undefined {
  return selectSavedPlansQuery(state).data;
}

export const selectSavedPlanIds = createSelector(
  selectSavedPlanList,
  (list) => new Set(list?.items.map(({ planId }) => planId)),
);
