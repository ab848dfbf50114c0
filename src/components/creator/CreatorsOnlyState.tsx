import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/feedback/StateView';

/** Shown to any other role in place of a creator's screen. */
export function CreatorsOnlyState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
