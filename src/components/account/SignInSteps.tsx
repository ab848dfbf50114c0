import { useState, type ReactElement } from 'react';

import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import type { SignInReason } from '@/store/slices/accountPromptSlice';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInStepsProps {
  reason: SignInReason;
  onSignedIn: () => void;
}

export function SignInSteps({ reason, onSignedIn }: SignInStepsProps): ReactElement {
  const codeRequest = useCodeRequest();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  if (!isEnteringCode) {
    return (
      <EmailStep
        reason={reason}
        codeRequest={codeRequest}
        onEnterCode={() => setIsEnteringCode(true)}
      />
    );
  }

  return (
    <CodeStep
      reason={reason}
      codeRequest={codeRequest}
      onChangeEmail={() => setIsEnteringCode(false)}
      onSignedIn={onSignedIn}
    />
  );
}
