import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { accountPromptClosed, selectAccountPrompt } from '@/store/slices/accountPromptSlice';

import { DisplayNameSheet } from './DisplayNameSheet';
import { SignInSteps } from './SignInSteps';

/** The sheets that `useRequireAccount` and `useRequireDisplayName` open. Mounted once. */
export function AccountSheets(): ReactElement {
  const dispatch = useAppDispatch();
  const prompt = useAppSelector(selectAccountPrompt);

  function closePrompt(): void {
    dispatch(accountPromptClosed());
  }

  return (
    <>
      {prompt?.type === 'signIn' && (
        <Sheet isOpen onClose={closePrompt}>
          <SignInSteps reason={prompt.reason} onSignedIn={closePrompt} />
        </Sheet>
      )}
      <DisplayNameSheet isOpen={prompt?.type === 'displayName'} onClose={closePrompt} />
    </>
  );
}
