import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RATINGS } from '@/constants/ratings';

export function RatingStars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('plan.rating', { rating })} style={styles.stars}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={13}
          color="primary"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
