import { useAppDispatch } from '@/store/hooks';
import type { SignInReason } from '@/store/slices/accountPromptSlice';
import { runAfterPrompt, type PendingAction } from '@/store/thunks/accountPromptThunks';

type RequireAccount = (reason: SignInReason, pendingAction?: PendingAction) => void;

/** The returned function runs an action at once for a member, and after sign-in for a visitor. */
export function useRequireAccount(): RequireAccount {
  const dispatch = useAppDispatch();
  return (reason, pendingAction) =>
    dispatch(runAfterPrompt({ type: 'signIn', reason }, (user) => pendingAction?.(user)));
}
