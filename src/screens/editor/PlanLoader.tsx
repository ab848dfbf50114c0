import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { EditorSource } from '@/hooks/editor/useLocalDraft';
import type { RootScreenProps } from '@/navigators/routeTypes';
import { useGetMyPlanQuery } from '@/store/api/editorApi';
import { useAppSelector } from '@/store/hooks';
import { selectLocalDrafts } from '@/store/slices/draftsSlice';
import { getErrorCode } from '@/utils/errors/apiError';

import { PlanEditor } from './PlanEditor';

type PlanLoaderProps = Pick<EditorSource, 'planId' | 'isBlank' | 'creator'> &
  Pick<RootScreenProps<'Editor'>, 'navigation'>;

/** Opens the editor at once for a blank plan or a local draft, and otherwise once the plan loads. */
export function PlanLoader({
  planId,
  isBlank,
  creator,
  navigation,
}: PlanLoaderProps): ReactElement {
  const { t } = useTranslation();
  const localDraft = useAppSelector(selectLocalDrafts).find((draft) => draft.planId === planId);
  const {
    currentData: serverPlan,
    error,
    refetch,
  } = useGetMyPlanQuery(isBlank ? skipToken : { id: planId });
  const [isNew] = useState(isBlank);
  const title = t(isNew ? 'editor.newTitle' : 'editor.editTitle');

  // Stays true, because a first save removes the local draft before the query has the plan.
  const [isLoaded, setIsLoaded] = useState(isBlank);
  if (!isLoaded && (localDraft || serverPlan)) setIsLoaded(true);

  // With the id in the route, the draft reopens after a new sign-in.
  const hasFirstChange = isBlank && localDraft !== undefined;
  useEffect(() => {
    if (hasFirstChange) navigation.setParams({ planId });
  }, [hasFirstChange, navigation, planId]);

  function openPlanList(): void {
    navigation.popTo('ManagePlans');
  }

  function renderPlaceholder(): ReactElement {
    if (!error) return <EditorSkeleton />;
    if (getErrorCode(error) !== 'NOT_FOUND')
      return <QueryErrorState error={error} onRetry={refetch} />;
    return (
      <StateView
        icon="document-outline"
        title={t('editor.access.notFoundTitle')}
        message={t('editor.access.notFoundMessage')}
        action={{ label: t('editor.submitted.action'), onPress: openPlanList }}
      />
    );
  }

  return isLoaded ? (
    <PlanEditor
      source={{ planId, isBlank, creator, serverPlan, localDraft }}
      title={title}
      onOpenPlanList={openPlanList}
    />
  ) : (
    <Screen header={<ScreenHeader title={title} />} isScrollable>
      {renderPlaceholder()}
    </Screen>
  );
}
