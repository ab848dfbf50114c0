import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';
import { formatRating } from '@/utils/numbers/formatNumbers';

interface RatingLabelProps {
  ratingAverage: number | null;
  reviewCount?: number;
}

export function RatingLabel({ ratingAverage, reviewCount }: RatingLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (ratingAverage === null) {
    return null;
  }

  const rating = formatRating(ratingAverage, language);
  return (
    <View accessible role="img" aria-label={t('plan.rating', { rating })} style={styles.label}>
      <Icon name="star" size={13} />
      <Text variant="label">{rating}</Text>
      {reviewCount !== undefined && (
        <Text variant="label" weight="medium" color="textSecondary">
          ({reviewCount})
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
