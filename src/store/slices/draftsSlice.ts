import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { editorApi } from '@/store/api/editorApi';
import type { PlanForm } from '@/utils/editor/planForm';

import { selectCurrentUserId } from './sessionSlice';

/** Stored with the drafts. A release that changes their shape raises it and adds a migration. */
export const DRAFTS_VERSION = 1;

/** The editor's values, for as long as they hold changes that the server lacks. */
export interface LocalDraft {
  planId: string;
  userId: string;
  values: PlanForm;
  /** The `updatedAt` of the server's version that was edited, or null if there was none. */
  baseUpdatedAt: string | null;
  updatedAt: string;
}

interface DraftsState {
  /** Newest first. Drafts outlive a session, so this list can hold those of several users. */
  drafts: LocalDraft[];
}

const initialState: DraftsState = { drafts: [] };

const { deleteMyPlan, discardMyPlanRevision } = editorApi.endpoints;

function removeDraft({ drafts }: DraftsState, planId: string): void {
  const index = drafts.findIndex((draft) => draft.planId === planId);
  if (index !== -1) drafts.splice(index, 1);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    localDraftStored(state, { payload: draft }: PayloadAction<LocalDraft>) {
      removeDraft(state, draft.planId);
      state.drafts.unshift(draft);
    },
    localDraftRemoved(state, { payload: planId }: PayloadAction<string>) {
      removeDraft(state, planId);
    },
    userDraftsRemoved(state, { payload: userId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter((draft) => draft.userId !== userId);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(deleteMyPlan.matchFulfilled, discardMyPlanRevision.matchFulfilled),
      (state, { meta }) => removeDraft(state, meta.arg.originalArgs.id),
    );
  },
  selectors: {
    selectAllDrafts: (state): LocalDraft[] => state.drafts,
  },
});

export const { localDraftStored, localDraftRemoved, userDraftsRemoved } = draftsSlice.actions;

/** Selects the drafts of the signed-in user, newest first. */
export const selectLocalDrafts = createSelector(
  [draftsSlice.selectors.selectAllDrafts, selectCurrentUserId],
  (drafts, userId): LocalDraft[] => drafts.filter((draft) => draft.userId === userId),
);
