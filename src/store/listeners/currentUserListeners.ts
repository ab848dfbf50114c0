import { isAnyOf } from '@reduxjs/toolkit';

import { accountApi } from '@/store/api/accountApi';
import { requestForbidden } from '@/store/api/baseQuery';
import { appStarted } from '@/store/lifecycleActions';
import { selectCurrentUser, signedIn, userUpdated } from '@/store/slices/sessionSlice';
import { languageSelected, selectLanguage } from '@/store/slices/settingsSlice';
import type { AppStartListening } from '@/store/storeTypes';

const { getMe, updateMe } = accountApi.endpoints;

/** Keeps the persisted user, and its role above all, in sync with the API. */
export function addCurrentUserListeners(startListening: AppStartListening): void {
  // The subscription lasts until sign-out resets the API, so it is refetched with every other query.
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: (_action, { dispatch, getState }) => {
      if (selectCurrentUser(getState())) void dispatch(getMe.initiate());
    },
  });

  startListening({
    actionCreator: requestForbidden,
    effect: (_action, { dispatch }) => {
      dispatch(accountApi.util.invalidateTags(['CurrentUser']));
    },
  });

  // A response is discarded if a local update overtook its request, because it may predate it.
  startListening({
    matcher: getMe.matchPending,
    effect: async (_action, { cancelActiveListeners, dispatch, take }) => {
      cancelActiveListeners();
      const [action] = await take(isAnyOf(getMe.matchFulfilled, userUpdated));
      if (getMe.matchFulfilled(action)) dispatch(userUpdated(action.payload));
    },
  });

  startListening({
    matcher: isAnyOf(languageSelected, userUpdated),
    effect: (_action, { dispatch, getState }) => {
      const user = selectCurrentUser(getState());
      const locale = selectLanguage(getState());
      if (user && user.locale !== locale) {
        void dispatch(updateMe.initiate({ updateUserDto: { locale } }, { track: false }));
      }
    },
  });
}
