import { addListener, isAnyOf } from '@reduxjs/toolkit';

import type { UserDto } from '@/store/api/api.generated';
import {
  accountPromptClosed,
  accountPromptOpened,
  type AccountPrompt,
} from '@/store/slices/accountPromptSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/storeTypes';

export type PendingAction = (user: UserDto) => void;

function isPromptSatisfied(prompt: AccountPrompt, user: UserDto | null): user is UserDto {
  return prompt.type === 'signIn' ? user !== null : Boolean(user?.displayName);
}

/**
 * Runs `pendingAction` at once if the account satisfies `prompt`. Otherwise opens the prompt's
 * sheet, and runs the action once if the account satisfies the prompt when that sheet has closed.
 */
export function runAfterPrompt(prompt: AccountPrompt, pendingAction: PendingAction): AppThunk {
  return (dispatch, getState) => {
    function runIfSatisfied(): boolean {
      const user = selectCurrentUser(getState());
      if (!isPromptSatisfied(prompt, user)) return false;
      pendingAction(user);
      return true;
    }

    if (runIfSatisfied()) return;

    dispatch(accountPromptOpened(prompt));
    dispatch(
      addListener({
        matcher: isAnyOf(accountPromptOpened, accountPromptClosed),
        effect: (action, { unsubscribe }) => {
          unsubscribe();
          if (accountPromptClosed.match(action)) runIfSatisfied();
        },
      }),
    );
  };
}
