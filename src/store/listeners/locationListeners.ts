import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, appStarted } from '@/store/lifecycleActions';
import type { AppStartListening } from '@/store/storeTypes';
import { locateUser } from '@/store/thunks/locationThunks';

export function addLocationListeners(startListening: AppStartListening): void {
  // The user can move, or change the permission in the system settings, while the app is away.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: async (_action, { dispatch }) => {
      await dispatch(locateUser({ canPrompt: false }));
    },
  });
}
