import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import { useDeleteMeMutation } from '@/store/api/accountApi';
import type { UserRole } from '@/store/api/api.generated';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/slices/sessionSlice';

interface DeleteAccountButtonProps {
  userRole: UserRole;
}

export function DeleteAccountButton({ userRole }: DeleteAccountButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();
  const [deleteMe, { isLoading }] = useDeleteMeMutation();

  async function confirmDeletion(): Promise<void> {
    const paragraphs = [t('profile.deleteAccount.message')];
    if (userRole === 'creator') paragraphs.push(t('profile.deleteAccount.creatorMessage'));
    const isConfirmed = await confirm({
      title: t('profile.deleteAccount.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('profile.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await deleteMe();
    if (error) {
      showErrorToast(error);
      return;
    }
    dispatch(signedOut('accountDeleted'));
    showToast({ message: t('profile.deleteAccount.success'), tone: 'success' });
  }

  return (
    <TextButton
      color="critical"
      label={t('profile.deleteAccount.label')}
      disabled={isLoading}
      onPress={() => requireOnline(() => void confirmDeletion())}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
