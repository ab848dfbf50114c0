import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowedCreatorRow } from '@/components/creator/FollowedCreatorRow';
import { StateView } from '@/components/feedback/StateView';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useBrowsePlansAction } from '@/hooks/plan/useBrowsePlansAction';
import type { CreatorDto } from '@/store/api/api.generated';
import { useListFollowsQuery } from '@/store/api/creatorsApi';

import { PeopleListScreen } from './PeopleListScreen';

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  const browsePlansAction = useBrowsePlansAction();
  const currentUser = useCurrentUser();
  const followsQuery = useListFollowsQuery(currentUser ? undefined : skipToken);

  return (
    <PeopleListScreen
      title={t('profile.following')}
      signInReason="follow"
      query={followsQuery}
      renderPerson={(creator: CreatorDto) => <FollowedCreatorRow creator={creator} />}
      emptyState={
        <StateView
          icon="people-outline"
          title={t('creator.following.emptyTitle')}
          message={t('creator.following.emptyMessage')}
          action={browsePlansAction}
        />
      }
    />
  );
}
