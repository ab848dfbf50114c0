import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSingleFieldForm } from '@/hooks/forms/useSingleFieldForm';
import { useUpdateMeMutation } from '@/store/api/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/slices/sessionSlice';
import { getErrorMessage, getFieldErrorMessage } from '@/utils/errors/errorMessages';
import { DisplayNameForm } from '@/utils/forms/accountForms';

interface DisplayNameSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DisplayNameSheet({ isOpen, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const currentName = useCurrentUser()?.displayName ?? '';
  const title = t(currentName ? 'account.displayName.editTitle' : 'account.displayName.addTitle');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DisplayNameEditor currentName={currentName} onSaved={onClose} />
    </Sheet>
  );
}

interface DisplayNameEditorProps {
  currentName: string;
  onSaved: () => void;
}

function DisplayNameEditor({ currentName, onSaved }: DisplayNameEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateMe] = useUpdateMeMutation();

  async function saveName(displayName: string): Promise<string | undefined> {
    const { data: user, error } = await updateMe({ updateUserDto: { displayName } });
    if (!user) return getFieldErrorMessage(error, 'displayName', t) ?? getErrorMessage(error, t);

    dispatch(userUpdated(user));
    onSaved();
    return undefined;
  }

  const form = useSingleFieldForm({
    model: DisplayNameForm,
    name: 'displayName',
    defaultValue: currentName,
    onSubmit: saveName,
  });

  return (
    <>
      <Text color="textSecondary">{t('account.displayName.message')}</Text>
      <TextField
        label={t('account.displayName.label')}
        value={form.value}
        error={form.errorMessage}
        characterLimit={LIMITS.displayNameLength}
        onChangeText={form.setValue}
        onSubmitEditing={form.submitForm}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        submitBehavior="submit"
      />
      <Button
        label={t('account.displayName.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
