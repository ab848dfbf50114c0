import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { useSingleFieldForm } from '@/hooks/forms/useSingleFieldForm';
import type { DecisionSubject } from '@/hooks/moderation/useDecision';
import { type MutationResult, showResultToast } from '@/services/resultToast';
import { getErrorMessage, getFieldErrorMessage } from '@/utils/errors/errorMessages';
import { ReasonForm } from '@/utils/forms/moderationForms';
import { isItemClosedError } from '@/utils/moderation/reviewQueue';

interface ReasonSheetProps {
  subject: DecisionSubject | 'archive';
  onSubmit: (reason: string) => Promise<MutationResult>;
  onClose: () => void;
}

interface ReasonEditorProps extends ReasonSheetProps {
  onDirtyChange: (isDirty: boolean) => void;
}

function ReasonEditor({
  subject,
  onSubmit,
  onClose,
  onDirtyChange,
}: ReasonEditorProps): ReactElement {
  const { t } = useTranslation();

  async function sendReason(reason: string): Promise<string | undefined> {
    const { error } = await onSubmit(reason);
    if (error && !isItemClosedError(error)) {
      return getFieldErrorMessage(error, 'reason', t) ?? getErrorMessage(error, t);
    }
    showResultToast({ error }, t(`moderation.reasonForms.${subject}.success`));
    onClose();
    return undefined;
  }

  const form = useSingleFieldForm({
    model: ReasonForm,
    name: 'reason',
    onSubmit: sendReason,
  });

  function changeReason(reason: string): void {
    form.setValue(reason);
    onDirtyChange(reason !== '');
  }

  return (
    <>
      <TextField
        label={t('moderation.reason')}
        placeholder={t(`moderation.reasonForms.${subject}.placeholder`)}
        value={form.value}
        error={form.errorMessage}
        characterLimit={LIMITS.reasonLength}
        onChangeText={changeReason}
        multiline
      />
      <Button
        label={t(`moderation.reasonForms.${subject}.submit`)}
        variant="destructive"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

/** Asks for the reason of a rejection or an archival. It is open while mounted. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormSheet
      title={t(`moderation.reasonForms.${props.subject}.title`)}
      onClose={props.onClose}
      renderForm={(onDirtyChange) => <ReasonEditor {...props} onDirtyChange={onDirtyChange} />}
    />
  );
}
