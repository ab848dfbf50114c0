import { type ReactElement, useRef } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { PostcardIllustration } from '@/components/account/PostcardIllustration';
import { LinkFields } from '@/components/forms/LinkFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import {
  type ApplicationTextField,
  useApplicationForm,
} from '@/hooks/application/useApplicationForm';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { spacing } from '@/theme';
import type { ApplicationForm } from '@/utils/forms/moderationForms';

interface ApplicationEditorProps {
  initialValues: Partial<ApplicationForm>;
}

export function ApplicationEditor({ initialValues }: ApplicationEditorProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const scrollRef = useRef<ScrollView>(null);
  const { control, isSubmitting, submitForm } = useApplicationForm(initialValues);

  function renderTextField(
    name: ApplicationTextField,
    props: Partial<TextFieldProps>,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            {...props}
            ref={ref}
            label={t(`application.form.${name}`)}
            value={value}
            error={fieldState.error?.message}
            onChangeText={onChange}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('application.title')} />}
      footer={
        <Button
          label={t('application.form.submit')}
          isLoading={isSubmitting}
          onPress={() => submitForm(() => scrollRef.current?.scrollToEnd())}
          style={styles.submitButton}
        />
      }
      scrollRef={scrollRef}
      isScrollable
    >
      <View style={styles.introduction}>
        {!isShortWindow && <PostcardIllustration badgeIcon="create" isCompact />}
        <Text role="heading" variant="subtitle" align="center">
          {t('application.form.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('application.form.message')}
        </Text>
      </View>
      {renderTextField('name', {
        hint: t('application.form.nameHint'),
        characterLimit: LIMITS.displayNameLength,
        autoCapitalize: 'words',
        autoComplete: 'name',
      })}
      {renderTextField('areaFocus', {
        placeholder: t('application.form.areaFocusPlaceholder'),
        characterLimit: LIMITS.areaFocusLength,
      })}
      {renderTextField('pitch', {
        placeholder: t('application.form.pitchPlaceholder'),
        characterLimit: LIMITS.pitchLength,
        multiline: true,
      })}
      <Controller
        control={control}
        name="links"
        render={({ field, fieldState }) => (
          <LinkFields
            links={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    maxWidth: 310,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  submitButton: { flex: 1 },
});
