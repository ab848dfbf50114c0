import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PlanViewsState {
  reportedPlanIds: string[];
}

const initialState: PlanViewsState = { reportedPlanIds: [] };

/** Not persisted, so each plan is reported once per launch. */
export const planViewsSlice = createSlice({
  name: 'planViews',
  initialState,
  reducers: {
    planViewReported(state, action: PayloadAction<string>) {
      state.reportedPlanIds.push(action.payload);
    },
  },
  selectors: {
    selectIsViewReported: (state, planId: string): boolean =>
      state.reportedPlanIds.includes(planId),
  },
});

export const { planViewReported } = planViewsSlice.actions;
export const { selectIsViewReported } = planViewsSlice.selectors;
