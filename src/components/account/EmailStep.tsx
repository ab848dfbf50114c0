import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { CodeRequest } from '@/hooks/account/useCodeRequest';
import { useSingleFieldForm } from '@/hooks/forms/useSingleFieldForm';
import type { SignInReason } from '@/store/slices/accountPromptSlice';
import { formatCountdown } from '@/utils/account/formatCountdown';
import { getRetryAfterSeconds } from '@/utils/errors/apiError';
import { getErrorMessage, getFieldErrorMessage } from '@/utils/errors/errorMessages';
import { EmailForm, normalizeEmail } from '@/utils/forms/accountForms';

import { SignInHeader } from './SignInHeader';
import { TermsLink } from './TermsLink';

interface EmailStepProps {
  reason: SignInReason;
  codeRequest: CodeRequest;
  onEnterCode: () => void;
}

export function EmailStep({ reason, codeRequest, onEnterCode }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { requestedEmail, waitSeconds, isSending, sendCode } = codeRequest;

  async function submitEmail(email: string): Promise<string | undefined> {
    const { error } = await sendCode(email);
    if (!error) onEnterCode();
    if (!error || getRetryAfterSeconds(error) > 0) return undefined;
    return getFieldErrorMessage(error, 'email', t) ?? getErrorMessage(error, t);
  }

  const form = useSingleFieldForm({
    model: EmailForm,
    name: 'email',
    defaultValue: requestedEmail,
    onSubmit: submitEmail,
  });
  const isRateLimited =
    waitSeconds > 0 && !isSending && normalizeEmail(form.value) === requestedEmail;

  return (
    <>
      <SignInHeader title={t(`account.reasons.${reason}.title`)}>
        {t(`account.reasons.${reason}.message`)}
      </SignInHeader>
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={isRateLimited ? undefined : t('account.email.hint')}
        value={form.value}
        error={form.errorMessage}
        onChangeText={form.setValue}
        onSubmitEditing={form.submitForm}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      {isRateLimited ? (
        <>
          <Banner
            tone="caution"
            icon="time-outline"
            aria-live="off"
            message={t('account.rateLimit', { countdown: formatCountdown(waitSeconds) })}
          />
          <Button variant="secondary" label={t('account.email.enterCode')} onPress={onEnterCode} />
        </>
      ) : (
        <Button
          label={t('account.email.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      )}
      <TermsLink />
    </>
  );
}
