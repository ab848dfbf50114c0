import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/slices/sessionSlice';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.label'),
    });
    if (isConfirmed) dispatch(signedOut('requested'));
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('profile.signOut.label')}
      hasChevron={false}
      onPress={() => void confirmSignOut()}
    />
  );
}
