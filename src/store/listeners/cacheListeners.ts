import { isAnyOf } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { compactResponse, getCachePartition, getEntryKey } from '@/store/cache/cachePolicy';
import { restoreQuery } from '@/store/cache/restoreQuery';
import { appStarted } from '@/store/lifecycleActions';
import { selectCurrentUserId, signedOut } from '@/store/slices/sessionSlice';
import type { AppListenerApi, AppStartListening, RootState } from '@/store/storeTypes';
import { getErrorCode } from '@/utils/errors/apiError';

function hasPendingMutation(state: RootState): boolean {
  return Object.values(state.api.mutations).some(
    (mutation) => mutation?.status === QueryStatus.pending,
  );
}

/** Restores a new query from the disk cache, and writes a query's later changes back to it. */
async function syncQuery(
  cacheKey: string,
  previousState: RootState,
  { condition, dispatch, extra: { responseCache }, getState }: AppListenerApi,
): Promise<void> {
  const query = getState().api.queries[cacheKey];
  const previousQuery = previousState.api.queries[cacheKey];
  if (!query?.endpointName || query === previousQuery) return;

  const { endpointName, originalArgs: args, data } = query;
  const partition = getCachePartition(endpointName, args, selectCurrentUserId(getState()));
  if (!partition) return;

  const entryKey = getEntryKey(cacheKey, args, Date.now());
  const hasResponse = query.fulfilledTimeStamp !== undefined;
  if (getErrorCode(query.error) === 'NOT_FOUND') {
    await responseCache.deleteResponse(partition, entryKey);
  } else if (hasResponse && data !== previousQuery?.data) {
    const isPatch = query.fulfilledTimeStamp === previousQuery?.fulfilledTimeStamp;
    if (isPatch && hasPendingMutation(getState())) {
      // Serializing a long list now would delay the frame that shows the optimistic update.
      await condition((_action, state) => !hasPendingMutation(state));
      if (getState().api.queries[cacheKey]?.data !== data) return;
    }
    const response = compactResponse(endpointName, data, partition.maxBytes);
    await responseCache.writeResponse(partition, entryKey, response);
  } else if (!previousQuery) {
    await dispatch(restoreQuery({ endpointName, args, cacheKey, entryKey, partition }));
  }
}

export function addCacheListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, signedOut),
    // Public responses hold the name, plans and reviews of a deleted account.
    effect: (action, { extra: { responseCache }, getState }) =>
      signedOut.match(action) && action.payload === 'accountDeleted'
        ? responseCache.deleteAllPartitions()
        : responseCache.deleteObsoletePartitions(selectCurrentUserId(getState())),
  });

  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: async (_action, listenerApi) => {
      const previousState = listenerApi.getOriginalState();
      const cacheKeys = Object.keys(listenerApi.getState().api.queries);
      await Promise.all(cacheKeys.map((key) => syncQuery(key, previousState, listenerApi)));
    },
  });
}
