import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import type { AuthorDto } from '@/store/api/api.generated';
import { useBlockUserMutation, useUnblockUserMutation } from '@/store/api/reviewsApi';

interface BlockActions {
  blockAuthor: () => void;
  unblockAuthor: () => void;
  isUnblocking: boolean;
}

/** Each action confirms with a toast that offers the opposite action as Undo. */
export function useBlockActions({ id: userId, displayName: name }: AuthorDto): BlockActions {
  const { t } = useTranslation();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser, { isLoading: isUnblocking }] = useUnblockUserMutation();

  function writeBlock(isBlocked: boolean): Promise<unknown> {
    return (isBlocked ? blockUser({ userId }) : unblockUser({ userId })).unwrap();
  }

  function setBlocked(isBlocked: boolean): void {
    const message = t(isBlocked ? 'reviews.block.blocked' : 'reviews.block.unblocked', { name });
    const action = {
      label: t('common.undo'),
      onPress: () => void writeBlock(!isBlocked).catch(showErrorToast),
    };
    writeBlock(isBlocked).then(() => showToast({ message, action }), showErrorToast);
  }

  return {
    blockAuthor: () => setBlocked(true),
    unblockAuthor: () => setBlocked(false),
    isUnblocking,
  };
}
