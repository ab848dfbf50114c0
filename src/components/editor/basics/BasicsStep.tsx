import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanTextField } from '@/components/editor/PlanTextField';
import { CategoryGrid } from '@/components/filters/CategoryGrid';
import { FieldError } from '@/components/ui/FieldError';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LIMITS } from '@/constants/contract.generated';
import type { PhotoUploads } from '@/hooks/editor/usePhotoUploads';
import { usePlanField } from '@/hooks/editor/usePlanField';
import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { spacing } from '@/theme';

import { PhotosField } from './PhotosField';

export function BasicsStep({ photoUploads }: { photoUploads: PhotoUploads }): ReactElement {
  const { t } = useTranslation();
  const { anchorRef: categoryRef, ...category } = usePlanField('category');
  const language = usePlanField('language');

  return (
    <>
      <PhotosField photoUploads={photoUploads} />
      <PlanTextField
        name="title"
        placeholder={t('editor.basics.titlePlaceholder')}
        characterLimit={LIMITS.titleLength}
        isWrapping
      />
      <View ref={categoryRef} style={styles.category}>
        <SectionHeader title={t('editor.fields.category')} />
        <CategoryGrid
          role="radio"
          selectedCategories={category.value ? [category.value] : []}
          onPress={category.setValue}
        />
        <FieldError message={category.error} />
      </View>
      <PlanTextField
        name="body"
        placeholder={t('editor.basics.bodyPlaceholder')}
        characterLimit={LIMITS.bodyLength}
        multiline
      />
      <PlanTextField
        name="recommendation"
        placeholder={t('editor.basics.recommendationPlaceholder')}
        hint={t('editor.basics.recommendationHint')}
        characterLimit={LIMITS.recommendationLength}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        multiline
      />
      <SectionHeader title={t('editor.fields.language')} />
      <SegmentedControl
        aria-label={t('editor.fields.language')}
        options={LANGUAGE_OPTIONS}
        value={language.value}
        onChange={language.setValue}
      />
    </>
  );
}

const styles = StyleSheet.create({
  category: { gap: spacing.sm, marginVertical: spacing.xs },
});
