import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing, type IconName } from '@/theme';
import { listInvalidFields, type PlanFieldName } from '@/utils/editor/planFields';
import type { PlanForm } from '@/utils/editor/planForm';

const FIELD_ICONS: Record<PlanFieldName, IconName> = {
  photos: 'images-outline',
  title: 'text-outline',
  category: 'grid-outline',
  body: 'document-text-outline',
  recommendation: 'chatbubble-outline',
  address: 'trail-sign-outline',
  position: 'location-outline',
  area: 'map-outline',
  priceMin: 'pricetag-outline',
  priceMax: 'pricetags-outline',
  venueName: 'storefront-outline',
  websiteUrl: 'link-outline',
  occurrences: 'calendar-outline',
  openingHours: 'time-outline',
};

interface ErrorSummaryProps {
  errors: FieldErrors<PlanForm>;
  onFocusField: (name: PlanFieldName) => void;
}

/** Lists what prevents the submission. Each row leads to its field. */
export function ErrorSummary({ errors, onFocusField }: ErrorSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const invalidFields = listInvalidFields(errors);
  if (invalidFields.length === 0) return null;

  return (
    <Card isPadded>
      <SectionHeader title={t('editor.preview.incompleteTitle')} />
      <Text variant="label" weight="medium" color="textSecondary" style={styles.message}>
        {t('editor.preview.incompleteMessage')}
      </Text>
      {invalidFields.map((name) => (
        <ListRow
          key={name}
          icon={FIELD_ICONS[name]}
          tone="caution"
          title={t(`editor.fields.${name}`)}
          subtitle={errors[name]?.message}
          onPress={() => onFocusField(name)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
