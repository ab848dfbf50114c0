import { createAction } from '@reduxjs/toolkit';

import type { SavedPlanDto, SavedPlanListDto } from '@/store/api/api.generated';
import { collectionsApi, selectSavedPlanList } from '@/store/api/collectionsApi';
import type { SaveTarget } from '@/store/slices/collectionPickerSlice';
import { selectCurrentUserId } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/storeTypes';
import {
  addToSavedList,
  hasSavedPlanDetail,
  removeFromSavedList,
  serializeSavedPlanKey,
  type SavedPlanKey,
} from '@/utils/collections/savedPlanList';
import { getReminderId } from '@/utils/reminders/deriveReminders';

import { reportPlanEvent } from './planEventThunks';

const { endpoints, util } = collectionsApi;

/** The server has stored the saved plan. */
export const planSaved = createAction<SavedPlanDto>('savedPlans/planSaved');

/** Shows the save at once, and rolls it back and rejects if the server refuses it. */
export function savePlan({
  collectionId,
  planId,
  occurrenceId,
}: SavedPlanKey): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const savePlanDto = createSaveBody(occurrenceId);
    const savedPlan = { collectionId, planId, ...savePlanDto, savedAt: new Date().toISOString() };
    const request = dispatch(
      endpoints.savePlan.initiate({ id: collectionId, planId, savePlanDto }),
    );
    await dispatch(
      writeOptimistically(request.unwrap(), addToCache(savedPlan), removeFromCache(savedPlan)),
    );
    await dispatch(completeSave(savedPlan));
  };
}

/** Shows the removal at once, and rolls it back and rejects if the server refuses it. */
export function removeSavedPlan(savedPlan: SavedPlanDto): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { collectionId: id, planId, occurrenceId } = savedPlan;
    const request = dispatch(
      endpoints.removeSavedPlan.initiate({ id, planId, occurrenceId: occurrenceId ?? undefined }),
    );
    await dispatch(
      writeOptimistically(request.unwrap(), removeFromCache(savedPlan), addToCache(savedPlan)),
    );
  };
}

/** Not optimistic, because the server chooses or creates the default collection. */
export function saveToDefaultCollection({
  planId,
  occurrenceId,
}: SaveTarget): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousKeys = selectSavedPlanList(getState())?.items.map(serializeSavedPlanKey);
    const savedPlan = await dispatch(
      endpoints.savePlanToDefaultCollection.initiate({
        planId,
        savePlanDto: createSaveBody(occurrenceId),
      }),
    ).unwrap();
    if (!previousKeys?.includes(serializeSavedPlanKey(savedPlan))) {
      dispatch(reportPlanEvent(planId, 'calendarAdd'));
    }
    dispatch(util.invalidateTags(['Collection']));
    await dispatch(applyConfirmedChange(addToCache(savedPlan)));
    await dispatch(completeSave(savedPlan));
  };
}

export function updateSavedPlanList(
  updateList: (list: SavedPlanListDto) => SavedPlanListDto,
): AppThunk {
  return (dispatch, getState) => {
    const list = selectSavedPlanList(getState());
    if (list) dispatch(util.updateQueryData('listSavedPlans', undefined, () => updateList(list)));
  };
}

function createSaveBody(
  occurrenceId: string | null,
): Pick<SavedPlanDto, 'occurrenceId' | 'reminderId'> {
  return { occurrenceId, reminderId: occurrenceId && getReminderId(occurrenceId) };
}

function addToCache(savedPlan: SavedPlanDto): AppThunk {
  return (dispatch, getState) => {
    const plan = endpoints.getPlan.select({ id: savedPlan.planId })(getState()).data;
    dispatch(updateSavedPlanList((list) => addToSavedList(list, savedPlan, plan)));
  };
}

function removeFromCache(key: SavedPlanKey): AppThunk {
  return updateSavedPlanList((list) => removeFromSavedList(list, key));
}

function writeOptimistically(
  response: Promise<unknown>,
  change: AppThunk,
  rollback: AppThunk,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    dispatch(change);
    try {
      await response;
    } catch (error) {
      if (selectCurrentUserId(getState()) === userId) dispatch(rollback);
      throw error;
    }
    await dispatch(applyConfirmedChange(change));
  };
}

/** A list request that overlaps a write can return the older list, so `change` is applied after it. */
export function applyConfirmedChange(change: AppThunk): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(util.getRunningQueryThunk('listSavedPlans', undefined));
    dispatch(change);
  };
}

/** Refetches the list only if the phone lacks the saved plan's detail, as the list can be large. */
function completeSave(savedPlan: SavedPlanDto): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const list = selectSavedPlanList(getState());
    if (!list || !hasSavedPlanDetail(list, savedPlan)) {
      await dispatch(
        endpoints.listSavedPlans.initiate(undefined, { subscribe: false, forceRefetch: true }),
      );
    }
    dispatch(planSaved(savedPlan));
  };
}
