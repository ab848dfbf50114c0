import type { PlanEventDto } from '@/store/api/api.generated';
import { plansApi } from '@/store/api/plansApi';
import { planViewReported, selectIsViewReported } from '@/store/slices/planViewsSlice';
import { selectCurrentUserId } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/storeTypes';

/** Counts `event` in the creator's statistics. A failure is ignored. */
export function reportPlanEvent(planId: string, event: PlanEventDto['event']): AppThunk {
  return (dispatch) => {
    const request = { id: planId, planEventDto: { event } };
    void dispatch(plansApi.endpoints.recordPlanEvent.initiate(request, { track: false }));
  };
}

/** Reports one view per plan per launch, and none for the creator's own plan. */
export function reportPlanView(planId: string, creatorId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsViewReported(state, planId) || selectCurrentUserId(state) === creatorId) return;

    dispatch(planViewReported(planId));
    dispatch(reportPlanEvent(planId, 'view'));
  };
}
