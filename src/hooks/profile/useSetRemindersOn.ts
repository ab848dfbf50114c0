import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { showErrorToast } from '@/services/errorToast';
import { useUpdateMeMutation } from '@/store/api/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/slices/sessionSlice';

/** The returned function applies the setting optimistically and rolls it back on failure. */
export function useSetRemindersOn(userId: string): (remindersOn: boolean) => void {
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();
  const [updateMe] = useUpdateMeMutation();

  async function saveSetting(remindersOn: boolean): Promise<void> {
    dispatch(userUpdated({ id: userId, remindersOn }));
    const { error } = await updateMe({ updateUserDto: { remindersOn } });
    if (!error) return;

    dispatch(userUpdated({ id: userId, remindersOn: !remindersOn }));
    showErrorToast(error);
  }

  return (remindersOn) => requireOnline(() => void saveSetting(remindersOn));
}
