import { plansApi } from '@/store/api/plansApi';
import { planViewReported, selectIsViewReported } from '@/store/slices/planViewsSlice';
import { selectCurrentUserId } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/storeTypes';

/** Reports one view per plan per launch, and none for the creator's own plan. */
export function reportPlanView(planId: string, creatorId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsViewReported(state, planId) || selectCurrentUserId(state) === creatorId) return;

    dispatch(planViewReported(planId));
    void dispatch(
      plansApi.endpoints.recordPlanEvent.initiate(
        { id: planId, planEventDto: { event: 'view' } },
        { track: false },
      ),
    );
  };
}
