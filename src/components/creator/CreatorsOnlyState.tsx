import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PostcardIllustration } from '@/components/account/PostcardIllustration';
import { StateView } from '@/components/feedback/StateView';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';

/** Shown to a visitor or any other role in place of a creator's screen. */
export function CreatorsOnlyState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requireAccount = useRequireAccount();

  if (!user) {
    return (
      <StateView
        illustration={<PostcardIllustration badgeIcon="create" />}
        title={t('editor.access.signInTitle')}
        message={t('editor.access.signInMessage')}
        action={{ label: t('account.signIn'), onPress: () => requireAccount('profile') }}
      />
    );
  }

  return (
    <StateView
      icon="lock-closed-outline"
      title={t('creator.edit.creatorsOnlyTitle')}
      message={message}
      action={{
        label: t('creator.edit.apply'),
        onPress: () => navigation.dispatch(StackActions.replace('Application')),
      }}
    />
  );
}
