import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useBlockActions } from '@/hooks/reviews/useBlockActions';
import { useDeleteReview } from '@/hooks/reviews/useDeleteReview';
import type { ReviewDto } from '@/store/api/api.generated';

export interface ReviewMenuProps {
  review: ReviewDto;
  isOwn: boolean;
  onEdit: () => void;
  onReport: (reviewId: string) => void;
}

/** The "…" button of a review: edit and delete for its author, report and block for others. */
export function ReviewMenu({ review, isOwn, onEdit, onReport }: ReviewMenuProps): ReactElement {
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const requireAccount = useRequireAccount();
  const deleteReview = useDeleteReview(review.planId);
  const { blockAuthor } = useBlockActions(review.author);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = review.author.displayName;
  const title = isOwn ? t('reviews.ownReview') : t('reviews.menu.title', { name });

  function runAsMember(action: () => void): void {
    requireOnline(() => requireAccount('report', action));
  }

  const authorActions: SheetAction[] = [
    { label: t('reviews.edit'), icon: 'create-outline', onPress: onEdit },
    {
      label: t('reviews.delete.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => requireOnline(deleteReview),
    },
  ];
  const readerActions: SheetAction[] = [
    {
      label: t('reviews.report.title'),
      description: t('reviews.report.description'),
      icon: 'flag-outline',
      onPress: () => runAsMember(() => onReport(review.id)),
    },
    {
      label: t('reviews.block.blockAuthor', { name }),
      description: t('reviews.block.description'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => runAsMember(blockAuthor),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        color="textSecondary"
        aria-label={t('reviews.menu.open', { title })}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={isOwn ? authorActions : readerActions}
      />
    </>
  );
}
