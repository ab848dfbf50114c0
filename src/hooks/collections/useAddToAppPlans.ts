import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { showErrorToast } from '@/services/errorToast';
import { playLightHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import type { SaveTarget } from '@/store/slices/collectionPickerSlice';
import { saveToDefaultCollection } from '@/store/thunks/savedPlanThunks';

/** Saves an occurrence into the default collection, after sign-in if needed, and reports the result. */
export function useAddToAppPlans(): (target: SaveTarget) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();
  const requireAccount = useRequireAccount();

  async function addToAppPlans(target: SaveTarget): Promise<void> {
    await dispatch(saveToDefaultCollection(target));
    playLightHaptic();
    showToast({
      tone: 'success',
      message: t('collections.addedToAppPlans'),
      action: { label: t('collections.view'), onPress: () => navigation.navigate('Upcoming') },
    });
  }

  return (target) =>
    requireOnline(() =>
      requireAccount('appPlans', () => addToAppPlans(target).catch(showErrorToast)),
    );
}
