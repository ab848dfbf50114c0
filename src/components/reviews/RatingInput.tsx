import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RATINGS } from '@/constants/ratings';
import { sizes } from '@/theme';

interface RatingInputProps {
  /** 0 until a star is chosen. */
  rating: number;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingInput({ rating, onChange, error }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  const chosenRating = RATINGS.find((value) => value === rating);

  return (
    <View style={styles.input}>
      <View role="radiogroup" aria-label={t('reviews.form.rating')} style={styles.stars}>
        {RATINGS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === rating}
            aria-label={t('reviews.form.starCount', { count: value })}
            onPress={() => onChange(value)}
            style={styles.star}
          >
            <Icon
              name={value <= rating ? 'star' : 'star-outline'}
              size={34}
              color={value <= rating ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="label" color={chosenRating ? 'text' : 'textSecondary'}>
          {chosenRating
            ? t(`reviews.form.ratingNames.${chosenRating}`)
            : t('reviews.form.ratingHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
  stars: { flexDirection: 'row' },
  star: { width: 50, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
