import { userDraftsRemoved } from '@/store/slices/draftsSlice';
import { selectCurrentUserId, signedOut } from '@/store/slices/sessionSlice';
import type { AppStartListening } from '@/store/storeTypes';

export function addDraftListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: signedOut,
    effect: ({ payload: reason }, { dispatch, getOriginalState }) => {
      const userId = selectCurrentUserId(getOriginalState());
      if (reason === 'accountDeleted' && userId) dispatch(userDraftsRemoved(userId));
    },
  });
}
