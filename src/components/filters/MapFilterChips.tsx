import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useActiveFilters } from '@/hooks/filters/useActiveFilters';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';

import { ActiveFilterChips } from './ActiveFilterChips';
import { QuickFilterChips } from './QuickFilterChips';

const PRICE_PRESETS = ['free', 'under15'] as const;

/** The single row of filter chips that floats over the map. */
export function MapFilterChips(): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters } = useAppliedFilters();
  const hasCustomPrice = typeof filters.price === 'number';
  const activeFilters = useActiveFilters(hasCustomPrice ? ['area'] : ['area', 'price']);

  return (
    <ChipRow>
      <ActiveFilterChips activeFilters={activeFilters} />
      <QuickFilterChips isFloating />
      {PRICE_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`filters.priceOptions.${preset}`)}
          isSelected={filters.price === preset}
          isFloating
          onPress={() => changeFilters({ price: filters.price === preset ? null : preset })}
        />
      ))}
    </ChipRow>
  );
}
