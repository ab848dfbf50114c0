import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { CodeRequest } from '@/hooks/account/useCodeRequest';
import { useSignInCodeForm } from '@/hooks/account/useSignInCodeForm';
import { showErrorToast } from '@/services/errorToast';
import { showToast } from '@/services/toast';
import type { SignInReason } from '@/store/slices/accountPromptSlice';
import { spacing } from '@/theme';
import { formatCountdown } from '@/utils/account/formatCountdown';

import { CodeInput } from './CodeInput';
import { SignInHeader } from './SignInHeader';

interface CodeStepProps {
  reason: SignInReason;
  codeRequest: CodeRequest;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({
  reason,
  codeRequest,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { requestedEmail: email, waitSeconds, isSending, sendCode } = codeRequest;
  const form = useSignInCodeForm(email, onSignedIn);

  async function resendCode(): Promise<void> {
    const { error } = await sendCode(email);
    if (error) {
      showErrorToast(error);
      return;
    }
    form.setValue('');
    showToast({ message: t('account.code.resent'), tone: 'success' });
  }

  return (
    <>
      <SignInHeader title={t('account.code.title')}>
        <Trans
          t={t}
          i18nKey={`account.reasons.${reason}.codeMessage`}
          values={{ email }}
          components={{ bold: <Text color="text" weight="bold" /> }}
        />
      </SignInHeader>
      <CodeInput
        code={form.value}
        errorMessage={form.errorMessage}
        onChangeText={form.setValue}
        onSubmit={form.submitForm}
      />
      <View style={styles.actions}>
        {waitSeconds > 0 ? (
          <Text variant="control" weight="medium" color="textSecondary" style={styles.countdown}>
            {t('account.code.resendCountdown', { countdown: formatCountdown(waitSeconds) })}
          </Text>
        ) : (
          <TextButton
            label={t('account.code.resend')}
            disabled={isSending}
            onPress={() => void resendCode()}
          />
        )}
        <TextButton label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
      <Button
        label={t('account.code.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
