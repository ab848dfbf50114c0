import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserDto } from '@/store/api/api.generated';

type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted';

interface SessionState {
  user: UserDto | null;
}

const initialState: SessionState = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<UserDto>) {
      state.user = action.payload;
    },
    signedOut(state, _action: PayloadAction<SignOutReason>) {
      state.user = null;
    },
    userUpdated(state, action: PayloadAction<Partial<UserDto> & Pick<UserDto, 'id'>>) {
      if (state.user?.id === action.payload.id) Object.assign(state.user, action.payload);
    },
  },
  selectors: {
    selectCurrentUser: (state): UserDto | null => state.user,
    selectCurrentUserId: (state): string | null => state.user?.id ?? null,
    selectAreRemindersOn: (state): boolean => state.user?.remindersOn ?? false,
  },
});

export const { signedIn, signedOut, userUpdated } = sessionSlice.actions;
export const { selectCurrentUser, selectCurrentUserId, selectAreRemindersOn } =
  sessionSlice.selectors;
