import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionMenu } from '@/components/collections/CollectionMenu';
import { CollectionPlans } from '@/components/collections/CollectionPlans';
import { SavedPlansPlaceholder } from '@/components/collections/SavedPlansPlaceholder';
import { StateView } from '@/components/feedback/StateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCollections } from '@/hooks/collections/useCollections';
import { useBrowsePlansAction } from '@/hooks/plan/useBrowsePlansAction';
import type { RootScreenProps } from '@/navigators/routeTypes';

export function CollectionScreen({
  route,
  navigation,
}: RootScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation();
  const browsePlansAction = useBrowsePlansAction();
  const { collections, error, refetch } = useCollections();

  if (!collections) {
    return (
      <Screen header={<ScreenHeader />} isScrollable>
        <SavedPlansPlaceholder signInReason="collections" error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const contents = collections.find(
    ({ collection }) => collection.id === route.params.collectionId,
  );
  if (!contents) {
    return (
      <Screen header={<ScreenHeader />} isScrollable>
        <StateView
          icon="bookmarks-outline"
          title={t('collections.missing.title')}
          message={t('collections.missing.message')}
          action={{
            label: t('collections.missing.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Collections' }),
          }}
        />
      </Screen>
    );
  }

  const isEmpty = contents.plans.length === 0;
  return (
    <Screen
      header={
        <ScreenHeader
          title={contents.collection.name}
          trailing={<CollectionMenu contents={contents} />}
        />
      }
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <StateView
          icon="bookmark-outline"
          title={t('collections.noPlans.title')}
          message={t('collections.noPlans.message')}
          action={browsePlansAction}
        />
      ) : (
        <CollectionPlans contents={contents} onRefresh={refetch} />
      )}
    </Screen>
  );
}
