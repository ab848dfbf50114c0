import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errors/errorMessages';
import { CollectionNameModel } from '@/utils/forms/collectionForms';

interface CollectionNameFormProps {
  initialName?: string;
  submitLabel: string;
  /** A rejection is shown beside the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onCancel: () => void;
}

export function CollectionNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
  onCancel,
}: CollectionNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm<CollectionNameModel>({
    resolver: classValidatorResolver(CollectionNameModel),
    defaultValues: { name: initialName },
  });
  const { field, fieldState, formState } = useController({ control, name: 'name' });
  const submitName = handleSubmit(({ name }) =>
    onSubmit(name).catch((error: unknown) =>
      setError('name', { message: getErrorMessage(error, t) }),
    ),
  );

  return (
    <>
      <TextField
        label={t('collections.form.name')}
        placeholder={t('collections.form.placeholder')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        characterLimit={LIMITS.collectionNameLength}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <View style={styles.actions}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting}
          onPress={submitName}
          style={styles.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  submit: { flex: 1 },
});
