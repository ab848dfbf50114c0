import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreatorPage } from '@/components/creator/CreatorPage';
import { CreatorSkeleton } from '@/components/creator/CreatorSkeleton';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useBrowsePlansAction } from '@/hooks/plan/useBrowsePlansAction';
import { usePlanList } from '@/hooks/plan/usePlanList';
import type { RootScreenProps } from '@/navigators/routeTypes';
import { useGetCreatorQuery } from '@/store/api/creatorsApi';
import { getErrorCode } from '@/utils/errors/apiError';

export function CreatorScreen({ navigation, route }: RootScreenProps<'Creator'>): ReactElement {
  const { t } = useTranslation();
  const browsePlansAction = useBrowsePlansAction();
  const { creatorId } = route.params;
  const currentUser = useCurrentUser();
  const {
    currentData: creator,
    error,
    isFetching,
    refetch,
  } = useGetCreatorQuery({ id: creatorId });
  const planList = usePlanList({ creatorId });
  const isOwnPage = currentUser?.id === creatorId && currentUser.role === 'creator';

  if (getErrorCode(error) === 'NOT_FOUND') {
    return (
      <Screen header={<ScreenHeader />} isScrollable>
        <StateView
          icon="person-outline"
          title={t('creator.unavailable.title')}
          message={t('creator.unavailable.message')}
          action={browsePlansAction}
        />
      </Screen>
    );
  }

  if (!creator) {
    return (
      <Screen header={<ScreenHeader />} isScrollable>
        {error && !isFetching ? (
          <QueryErrorState
            error={error}
            onRetry={() => Promise.all([refetch(), planList.refetch()])}
          />
        ) : (
          <CreatorSkeleton />
        )}
      </Screen>
    );
  }

  const editButton = isOwnPage && (
    <IconButton
      icon="create-outline"
      aria-label={t('creator.edit.title')}
      onPress={() => navigation.navigate('EditCreator')}
    />
  );
  return (
    <Screen header={<ScreenHeader trailing={editButton} />}>
      <CreatorPage creator={creator} planList={planList} isOwnPage={isOwnPage} />
    </Screen>
  );
}
