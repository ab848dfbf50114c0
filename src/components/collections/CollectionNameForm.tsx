import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { useSingleFieldForm } from '@/hooks/forms/useSingleFieldForm';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errors/errorMessages';
import { CollectionForm } from '@/utils/forms/collectionForms';

interface CollectionNameFormProps {
  initialName?: string;
  hint?: string;
  submitLabel: string;
  /** A rejection is shown beside the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onCancel: () => void;
}

export function CollectionNameForm({
  initialName = '',
  hint,
  submitLabel,
  onSubmit,
  onCancel,
}: CollectionNameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSingleFieldForm({
    model: CollectionForm,
    name: 'name',
    defaultValue: initialName,
    onSubmit: (name) =>
      onSubmit(name).then(
        () => undefined,
        (error: unknown) => getErrorMessage(error, t),
      ),
  });

  return (
    <>
      <TextField
        label={t('collections.form.name')}
        placeholder={t('collections.form.placeholder')}
        value={form.value}
        onChangeText={form.setValue}
        error={form.errorMessage}
        hint={hint}
        characterLimit={LIMITS.collectionNameLength}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cancel: { flexGrow: 1 },
  submit: { flexGrow: 8 },
});
