import { isAnyOf } from '@reduxjs/toolkit';

import { collectionsApi } from '@/store/api/collectionsApi';
import { appStarted } from '@/store/lifecycleActions';
import { selectCurrentUserId, signedIn } from '@/store/slices/sessionSlice';
import type { AppStartListening } from '@/store/storeTypes';

export function addCollectionListeners(startListening: AppStartListening): void {
  // Saved marks, reminders and the offline cache need both lists on every screen. The subscriptions
  // last until sign-out resets the API state.
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: (_action, { dispatch, getState }) => {
      if (selectCurrentUserId(getState()) === null) return;
      void dispatch(collectionsApi.endpoints.listCollections.initiate());
      void dispatch(collectionsApi.endpoints.listSavedPlans.initiate());
    },
  });
}
