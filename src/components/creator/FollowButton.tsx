import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useFollowToggle } from '@/hooks/creator/useFollowToggle';
import type { PlanCreatorDto } from '@/store/api/api.generated';

interface FollowButtonProps {
  creator: PlanCreatorDto;
  /** The large button is the main action of its screen. */
  size?: 'small' | 'large';
}

export function FollowButton({ creator, size = 'small' }: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { canFollow, isFollowing, toggleFollow } = useFollowToggle(creator);
  if (!canFollow) return null;

  const state = isFollowing ? 'following' : 'notFollowing';
  return (
    <Button
      size={size}
      variant={size === 'large' && !isFollowing ? 'primary' : 'secondary'}
      icon={isFollowing ? 'checkmark' : undefined}
      iconColor="primary"
      label={t(`creator.follow.${state}.label`)}
      aria-label={t(`creator.follow.${state}.description`, { name: creator.displayName })}
      onPress={toggleFollow}
    />
  );
}
