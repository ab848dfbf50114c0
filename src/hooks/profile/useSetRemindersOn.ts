import { useTranslation } from 'react-i18next';

import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { showToast } from '@/services/toast';
import { useUpdateMeMutation } from '@/store/api/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/slices/sessionSlice';
import { getErrorMessage } from '@/utils/errors/errorMessages';

/** The returned function applies the setting optimistically and rolls it back on failure. */
export function useSetRemindersOn(userId: string): (remindersOn: boolean) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();
  const [updateMe] = useUpdateMeMutation();

  async function saveSetting(remindersOn: boolean): Promise<void> {
    dispatch(userUpdated({ id: userId, remindersOn }));
    const { error } = await updateMe({ updateUserDto: { remindersOn } });
    if (!error) return;

    dispatch(userUpdated({ id: userId, remindersOn: !remindersOn }));
    showToast({ message: getErrorMessage(error, t), tone: 'error' });
  }

  return (remindersOn) => requireOnline(() => void saveSetting(remindersOn));
}
