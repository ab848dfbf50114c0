import type { PlanCreatorDto } from '@/store/api/api.generated';
import { creatorsApi } from '@/store/api/creatorsApi';
import { selectCurrentUserId } from '@/store/slices/sessionSlice';
import type { AppThunk, RootState } from '@/store/storeTypes';

const { endpoints, util } = creatorsApi;

/** Completes an optimistic entry of the follow list until the list is refetched. */
const PENDING_PROFILE = { bio: '', socialLinks: [], areaFocus: '', followerCount: 1, planCount: 0 };

/** Shows the change at once, and rolls it back and rejects if the server refuses it. */
export function setFollowing(
  creator: PlanCreatorDto,
  isFollowing: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    const endpoint = isFollowing ? endpoints.followCreator : endpoints.unfollowCreator;
    const isCacheChanged = dispatch(updateCachedFollow(creator, isFollowing));
    try {
      await dispatch(endpoint.initiate({ id: creator.id })).unwrap();
    } catch (error) {
      if (isCacheChanged && selectCurrentUserId(getState()) === userId) {
        dispatch(updateCachedFollow(creator, !isFollowing));
      }
      throw error;
    }

    const planIds = selectCachedPlanIds(getState(), creator.id);
    dispatch(util.invalidateTags(planIds.map((id) => ({ type: 'Plan', id }))));
  };
}

/** Returns false if the follow list is not loaded or already has that state. */
function updateCachedFollow(creator: PlanCreatorDto, isFollowing: boolean): AppThunk<boolean> {
  return (dispatch, getState) => {
    const follows = endpoints.listFollows.select()(getState()).data?.items;
    if (!follows || follows.some(({ id }) => id === creator.id) === isFollowing) return false;

    const items = isFollowing
      ? [{ ...PENDING_PROFILE, ...creator }, ...follows]
      : follows.filter(({ id }) => id !== creator.id);
    dispatch(util.updateQueryData('listFollows', undefined, () => ({ items })));
    dispatch(addToFollowerCounts(creator.id, isFollowing ? 1 : -1));
    return true;
  };
}

function addToFollowerCounts(creatorId: string, increment: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      util.updateQueryData('getCreator', { id: creatorId }, (creator) => {
        creator.followerCount += increment;
      }),
    );
    for (const id of selectCachedPlanIds(getState(), creatorId)) {
      dispatch(
        util.updateQueryData('getPlan', { id }, (plan) => {
          plan.creatorFollowerCount += increment;
        }),
      );
    }
  };
}

function selectCachedPlanIds(state: RootState, creatorId: string): string[] {
  return util
    .selectCachedArgsForQuery(state, 'getPlan')
    .filter((args) => endpoints.getPlan.select(args)(state).data?.creator?.id === creatorId)
    .map(({ id }) => id);
}
