import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanTextField } from '@/components/editor/PlanTextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { LIMITS } from '@/constants/contract.generated';
import { spacing } from '@/theme';

import { LocationFields } from './LocationFields';
import { PriceFields } from './PriceFields';

export function PlaceStep(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <LocationFields />
      <SectionHeader title={t('editor.fields.priceMin')} style={styles.sectionHeader} />
      <PriceFields />
      <SectionHeader title={t('editor.place.optional')} style={styles.sectionHeader} />
      <PlanTextField
        name="venueName"
        placeholder={t('editor.place.venuePlaceholder')}
        characterLimit={LIMITS.venueNameLength}
        autoCapitalize="words"
      />
      <PlanTextField
        name="websiteUrl"
        placeholder={t('editor.place.websitePlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.xs },
});
