import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The action of a stack screen that has nothing to show: it returns to Home. */
export function useBrowsePlansAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    label: t('common.browsePlans'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
  };
}
