import type { CachePartition } from '@/services/responseCache';
import { baseApi } from '@/store/api/baseApi';
import { selectCurrentUserId } from '@/store/slices/sessionSlice';
import type { AppThunk, RootState } from '@/store/storeTypes';
import { getErrorCode } from '@/utils/errors/apiError';

interface CachedQuery {
  endpointName: string;
  args: unknown;
  /** RTK Query's key for the endpoint and its arguments. */
  cacheKey: string;
  /** The response's key in `partition`. */
  entryKey: string;
  partition: CachePartition;
}

/** `baseApi`'s type knows none of the injected endpoints, so their names are widened to string. */
const patchQueryData = baseApi.util.patchQueryData as (
  endpointName: string,
  args: unknown,
  patches: Parameters<typeof baseApi.util.patchQueryData>[2],
  shouldUpdateTags: boolean,
) => AppThunk;

function isAwaitingData(state: RootState, { cacheKey, partition }: CachedQuery): boolean {
  const queryState = state.api.queries[cacheKey];
  return (
    queryState !== undefined &&
    queryState.data === undefined &&
    getErrorCode(queryState.error) !== 'NOT_FOUND' &&
    (partition.userId === null || partition.userId === selectCurrentUserId(state))
  );
}

/** Gives a query its cached data without affecting its request, whose response then replaces it. */
export function restoreQuery(query: CachedQuery): AppThunk<Promise<void>> {
  return async (dispatch, getState, { responseCache }) => {
    const value = await responseCache.readResponse(query.partition, query.entryKey);

    if (value !== undefined && isAwaitingData(getState(), query)) {
      const patch = { op: 'replace' as const, path: [], value };
      dispatch(patchQueryData(query.endpointName, query.args, [patch], true));
    }
  };
}
