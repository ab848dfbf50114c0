import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/storeTypes';
import { getErrorCode } from '@/utils/errors/apiError';

import { generatedApi, type SavedPlanListDto } from './api.generated';

/** A 404 means that the lists still show a collection or a plan that was deleted or archived. */
function getOutdatedTags(_result: unknown, error: unknown): ('Collection' | 'SavedPlan')[] {
  return getErrorCode(error) === 'NOT_FOUND' ? ['Collection', 'SavedPlan'] : [];
}

/** Writes go through `collectionThunks` and `savedPlanThunks`, which keep both lists up to date. */
export const collectionsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCollections: { providesTags: ['Collection'] },
    // The list embeds plan details, so a change to any plan outdates it.
    listSavedPlans: { providesTags: ['SavedPlan', 'Plan'] },
    renameCollection: { invalidatesTags: getOutdatedTags },
    deleteCollection: { invalidatesTags: getOutdatedTags },
    savePlan: { invalidatesTags: getOutdatedTags },
    removeSavedPlan: { invalidatesTags: getOutdatedTags },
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
