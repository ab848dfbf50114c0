import { useLanguage } from '@/i18n/useLanguage';
import { useRequestSignInCodeMutation } from '@/store/api/accountApi';
import { getRetryAfterSeconds } from '@/utils/errors/apiError';

import { useCountdown } from './useCountdown';

export interface CodeRequest {
  /** The address of the latest request; empty before the first. */
  requestedEmail: string;
  /** The wait before `requestedEmail` can receive another code. */
  waitSeconds: number;
  isSending: boolean;
  sendCode: (email: string) => Promise<{ error?: unknown }>;
}

export function useCodeRequest(): CodeRequest {
  const locale = useLanguage();
  const [requestSignInCode, { isLoading, originalArgs }] = useRequestSignInCodeMutation();
  const { remainingSeconds, startCountdown } = useCountdown();

  async function sendCode(email: string): Promise<{ error?: unknown }> {
    const { data, error } = await requestSignInCode({ requestSignInCodeDto: { email, locale } });
    startCountdown(data?.resendAfterSeconds ?? getRetryAfterSeconds(error));
    return { error };
  }

  return {
    requestedEmail: originalArgs?.requestSignInCodeDto.email ?? '',
    waitSeconds: remainingSeconds,
    isSending: isLoading,
    sendCode,
  };
}
