import { refetchActiveQueries } from '@/store/api/baseApi';
import { appForegrounded } from '@/store/lifecycleActions';
import { selectIsOnline, serverConnectionFailed } from '@/store/slices/networkSlice';
import type { AppStartListening } from '@/store/storeTypes';

export const SERVER_RETRY_INTERVAL_MS = 15_000;

export function addNetworkListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState)),
    effect: (_action, { dispatch }) => {
      dispatch(refetchActiveQueries());
    },
  });

  // No system event announces that the server is back, so failed requests are repeated on a timer.
  startListening({
    actionCreator: serverConnectionFailed,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(SERVER_RETRY_INTERVAL_MS);
      dispatch(refetchActiveQueries());
    },
  });
}
