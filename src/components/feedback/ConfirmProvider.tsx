import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext, type ConfirmOptions } from '@/hooks/ui/useConfirm';

import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }

  function handleAnswer(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
