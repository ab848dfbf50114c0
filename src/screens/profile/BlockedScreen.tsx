import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/feedback/StateView';
import { BlockedAuthorRow } from '@/components/reviews/BlockedAuthorRow';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { RootScreenProps } from '@/navigators/routeTypes';
import type { AuthorDto } from '@/store/api/api.generated';
import { useListBlocksQuery } from '@/store/api/reviewsApi';

import { PeopleListScreen } from './PeopleListScreen';

export function BlockedScreen({ navigation }: RootScreenProps<'Blocked'>): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const blocksQuery = useListBlocksQuery(currentUser ? undefined : skipToken);

  return (
    <PeopleListScreen
      title={t('profile.blocked')}
      signInReason="report"
      query={blocksQuery}
      renderPerson={(author: AuthorDto) => <BlockedAuthorRow author={author} />}
      emptyState={
        <StateView
          icon="shield-checkmark-outline"
          title={t('reviews.block.emptyTitle')}
          message={t('reviews.block.emptyMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
