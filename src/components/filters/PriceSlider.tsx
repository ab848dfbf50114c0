import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import { maxFontScales, sizes, spacing, useTheme } from '@/theme';
import { formatPriceFilter } from '@/utils/filters/activeFilters';
import type { PlanFilters } from '@/utils/filters/planFilters';
import { formatEuros } from '@/utils/price/formatPriceLabel';

const MAX_AMOUNT = 200;
const PRESET_AMOUNTS = { free: 0, under15: 15 };
// Without a label for each step, screen readers announce percentages.
const STEP_LABELS = Array.from({ length: MAX_AMOUNT + 1 }, (_, amount) => String(amount));

export interface PriceSliderProps {
  price: PlanFilters['price'];
  onChange: (price: PlanFilters['price']) => void;
}

/** Shows any price filter on a 0–200 € scale. Moving the thumb sets a custom maximum. */
export function PriceSlider({ price, onChange }: PriceSliderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const [draggedAmount, setDraggedAmount] = useState<number | null>(null);

  function handleValueChange(amount: number): void {
    // A screen reader changes the value without starting or completing a drag.
    if (draggedAmount === null) onChange(amount);
    else setDraggedAmount(amount);
  }

  function handleSlidingComplete(amount: number): void {
    setDraggedAmount(null);
    onChange(amount);
  }

  return (
    <View>
      <View style={styles.labels}>
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.boundLabel}>
          {formatEuros(0, language)}
        </Text>
        <Text
          variant="heading"
          align="center"
          maxFontSizeMultiplier={maxFontScales.title}
          style={styles.valueLabel}
        >
          {formatPriceFilter(draggedAmount ?? price, language)}
        </Text>
        <Text
          aria-hidden
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.boundLabel}
        >
          {formatEuros(MAX_AMOUNT, language)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('filters.maxPrice')}
        accessibilityUnits={t('filters.priceUnit')}
        accessibilityIncrements={STEP_LABELS}
        minimumValue={0}
        maximumValue={MAX_AMOUNT}
        step={1}
        value={typeof price === 'string' ? PRESET_AMOUNTS[price] : (price ?? MAX_AMOUNT)}
        tapToSeek
        thumbSize={28}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        onSlidingStart={setDraggedAmount}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  boundLabel: { minWidth: 40 },
  valueLabel: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
