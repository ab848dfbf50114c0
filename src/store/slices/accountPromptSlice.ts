import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

export type SignInReason =
  | 'save'
  | 'collections'
  | 'upcoming'
  | 'myPlans'
  | 'appPlans'
  | 'follow'
  | 'review'
  | 'report'
  | 'apply'
  | 'profile';

export type AccountPrompt = { type: 'signIn'; reason: SignInReason } | { type: 'displayName' };

interface AccountPromptState {
  prompt: AccountPrompt | null;
}

const initialState: AccountPromptState = { prompt: null };

export const accountPromptSlice = createSlice({
  name: 'accountPrompt',
  initialState,
  reducers: {
    accountPromptOpened(state, action: PayloadAction<AccountPrompt>) {
      state.prompt = action.payload;
    },
    accountPromptClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectAccountPrompt: (state): AccountPrompt | null => state.prompt,
  },
});

export const { accountPromptOpened, accountPromptClosed } = accountPromptSlice.actions;
export const { selectAccountPrompt } = accountPromptSlice.selectors;
