import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreatorsOnlyState } from '@/components/creator/CreatorsOnlyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { RootScreenProps } from '@/navigators/routeTypes';
import { createId } from '@/utils/ids/createId';

import { PlanLoader } from './PlanLoader';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [newPlanId] = useState(createId);
  const planId = route.params?.planId ?? newPlanId;

  if (user?.role === 'creator') {
    return (
      <PlanLoader
        key={planId}
        planId={planId}
        isBlank={route.params?.planId === undefined}
        creator={user}
        navigation={navigation}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader />} isScrollable>
      <CreatorsOnlyState message={t('managePlans.creatorsOnly')} />
    </Screen>
  );
}
