import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PostcardIllustration } from '@/components/account/PostcardIllustration';
import { CreatorsOnlyState } from '@/components/creator/CreatorsOnlyState';
import { StateView } from '@/components/feedback/StateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import type { RootScreenProps } from '@/navigators/routeTypes';
import { createId } from '@/utils/ids/createId';

import { PlanLoader } from './PlanLoader';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requireAccount = useRequireAccount();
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
      {user ? (
        <CreatorsOnlyState message={t('managePlans.creatorsOnly')} />
      ) : (
        <StateView
          illustration={<PostcardIllustration badgeIcon="create" />}
          title={t('editor.access.signInTitle')}
          message={t('editor.access.signInMessage')}
          action={{ label: t('account.signIn'), onPress: () => requireAccount('profile') }}
        />
      )}
    </Screen>
  );
}
