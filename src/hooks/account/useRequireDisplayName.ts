import { useAppDispatch } from '@/store/hooks';
import { runAfterPrompt, type PendingAction } from '@/store/thunks/accountPromptThunks';

/** The returned function runs a member's action, first asking for a display name if there is none. */
export function useRequireDisplayName(): (pendingAction: PendingAction) => void {
  const dispatch = useAppDispatch();
  return (pendingAction) => dispatch(runAfterPrompt({ type: 'displayName' }, pendingAction));
}
