import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreatorsOnlyState } from '@/components/creator/CreatorsOnlyState';
import { PersonRowSkeleton } from '@/components/creator/PersonRowSkeleton';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useGetCreatorQuery } from '@/store/api/creatorsApi';
import { radii, sizes, spacing } from '@/theme';

import { CreatorProfileEditor } from './CreatorProfileEditor';

export function EditCreatorScreen(): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const isCreator = currentUser?.role === 'creator';
  const {
    currentData: creator,
    error,
    refetch,
  } = useGetCreatorQuery(isCreator ? { id: currentUser.id } : skipToken);
  if (creator) return <CreatorProfileEditor creator={creator} />;

  function renderPlaceholder(): ReactElement {
    if (!isCreator) {
      return <CreatorsOnlyState message={t('creator.edit.creatorsOnlyMessage')} />;
    }
    if (error) return <QueryErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup style={styles.skeletons}>
        <PersonRowSkeleton />
        <Skeleton height={2 * sizes.field} radius={radii.input} />
        <Skeleton height={sizes.field} radius={radii.input} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('creator.edit.title')} />} isScrollable>
      {renderPlaceholder()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
