import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import type { PlanCreatorDto, UserDto } from '@/store/api/api.generated';
import { useListFollowsQuery } from '@/store/api/creatorsApi';
import { useAppDispatch } from '@/store/hooks';
import { setFollowing } from '@/store/thunks/followThunks';

interface FollowToggle {
  canFollow: boolean;
  isFollowing: boolean;
  toggleFollow: () => void;
}

export function useFollowToggle(creator: PlanCreatorDto): FollowToggle {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentUser = useCurrentUser();
  const requireAccount = useRequireAccount();
  const requireOnline = useRequireOnline();
  const { currentData: follows } = useListFollowsQuery(currentUser ? undefined : skipToken);
  const isFollowing = follows?.items.some(({ id }) => id === creator.id) ?? false;
  // A follow and an unfollow in flight together could reach the server in either order.
  const runExclusively = useExclusiveTask();

  function offerUndo(): void {
    showToast({
      message: t('creator.follow.unfollowed', { name: creator.displayName }),
      action: {
        label: t('common.undo'),
        onPress: () => void dispatch(setFollowing(creator, true)).catch(showErrorToast),
      },
    });
  }

  function writeFollow(user: UserDto): void {
    // A visitor who pressed Follow may have signed in as this creator.
    if (user.id === creator.id) return;

    void runExclusively(() =>
      dispatch(setFollowing(creator, !isFollowing)).then(
        isFollowing ? offerUndo : undefined,
        showErrorToast,
      ),
    );
  }

  return {
    canFollow: currentUser?.id !== creator.id,
    isFollowing,
    toggleFollow: () => requireOnline(() => requireAccount('follow', writeFollow)),
  };
}
