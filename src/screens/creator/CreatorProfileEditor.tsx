import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkFields } from '@/components/forms/LinkFields';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { useCreatorProfileForm } from '@/hooks/creator/useCreatorProfileForm';
import type { CreatorDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

export function CreatorProfileEditor({ creator }: { creator: CreatorDto }): ReactElement {
  const { t } = useTranslation();
  const { control, isSaving, submitForm } = useCreatorProfileForm(creator);
  const bio = useController({ control, name: 'bio' });
  const links = useController({ control, name: 'socialLinks' });

  return (
    <Screen
      header={<ScreenHeader title={t('creator.edit.title')} />}
      footer={
        <Button
          label={t('creator.edit.submit')}
          isLoading={isSaving}
          onPress={submitForm}
          style={styles.submitButton}
        />
      }
      isScrollable
    >
      <ListRow
        leading={<Avatar name={creator.displayName} size={52} />}
        title={creator.displayName}
        subtitle={t('creator.edit.nameHint')}
      />
      <TextField
        label={t('creator.edit.bio')}
        placeholder={t('creator.edit.bioPlaceholder')}
        value={bio.field.value}
        error={bio.fieldState.error?.message}
        characterLimit={LIMITS.bioLength}
        onChangeText={bio.field.onChange}
        multiline
      />
      <View style={styles.linksHeading}>
        <SectionHeader title={t('creator.links.title')} />
        <Text variant="label" weight="medium" color="textSecondary">
          {t('creator.links.hint', { limit: LIMITS.linksPerCreator })}
        </Text>
      </View>
      <LinkFields
        links={links.field.value}
        isInvalid={links.fieldState.invalid}
        onChange={links.field.onChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  linksHeading: { gap: spacing.xxs, marginTop: spacing.sm },
  submitButton: { flex: 1 },
});
