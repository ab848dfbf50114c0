import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { deleteCollection } from '@/store/thunks/collectionThunks';
import type { CollectionContents } from '@/utils/collections/collectionContents';

/** Asks for confirmation, leaves the collection's screen and deletes the collection. */
export function useDeleteCollection(): (contents: CollectionContents) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();
  const confirm = useConfirm();

  async function confirmAndDelete({ collection, plans }: CollectionContents): Promise<void> {
    const isConfirmed = await confirm({
      title: t('collections.deletion.title', { name: collection.name }),
      message: t('collections.deletion.message', { count: plans.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    navigation.goBack();
    await dispatch(deleteCollection(collection.id));
    showToast({ message: t('collections.deletion.done') });
  }

  return (contents) => requireOnline(() => confirmAndDelete(contents).catch(showErrorToast));
}
