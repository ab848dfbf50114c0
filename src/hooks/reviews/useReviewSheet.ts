import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useRequireDisplayName } from '@/hooks/account/useRequireDisplayName';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { showToast } from '@/services/toast';
import type { UserDto } from '@/store/api/api.generated';

interface ReviewSheetState {
  isOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

/** Opening the review form takes a connection, an account and a display name, in that order. */
export function useReviewSheet(planCreatorId: string | undefined): ReviewSheetState {
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const requireAccount = useRequireAccount();
  const requireDisplayName = useRequireDisplayName();
  const [isOpen, setIsOpen] = useState(false);

  function openAsUser(user: UserDto): void {
    // A visitor may have signed in as the plan's creator.
    if (user.id === planCreatorId) showToast({ message: t('errors.codes.CANNOT_REVIEW_OWN_PLAN') });
    else requireDisplayName(() => setIsOpen(true));
  }

  return {
    isOpen,
    openSheet: () => requireOnline(() => requireAccount('review', openAsUser)),
    closeSheet: () => setIsOpen(false),
  };
}
