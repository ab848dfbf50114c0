import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/theme';

import { PriceSlider, type PriceSliderProps } from './PriceSlider';

const PRICE_OPTIONS = ['any', 'free', 'under15', 'custom'] as const;
const DEFAULT_CUSTOM_PRICE = 40;
const OPTION_PRICES = {
  any: null,
  free: 'free',
  under15: 'under15',
  custom: DEFAULT_CUSTOM_PRICE,
} as const;

export function PriceFilter({ price, onChange }: PriceSliderProps): ReactElement {
  const { t } = useTranslation();
  const selectedOption = typeof price === 'number' ? 'custom' : (price ?? 'any');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('filters.price')} />
      <SegmentedControl
        aria-label={t('filters.price')}
        options={PRICE_OPTIONS.map((value) => ({
          value,
          label: t(`filters.priceOptions.${value}`),
        }))}
        value={selectedOption}
        onChange={(option) => onChange(OPTION_PRICES[option])}
      />
      <PriceSlider price={price} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
