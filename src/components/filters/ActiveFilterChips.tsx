import type { ReactElement } from 'react';

import { RemovableChip } from '@/components/ui/RemovableChip';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';
import type { ActiveFilter } from '@/utils/filters/activeFilters';

interface ActiveFilterChipsProps {
  activeFilters: ActiveFilter[];
}

/** A removable chip for each of `activeFilters`, for a `ChipRow`. */
export function ActiveFilterChips({ activeFilters }: ActiveFilterChipsProps): ReactElement[] {
  const { changeFilters } = useAppliedFilters();

  return activeFilters.map(({ label, removal }) => (
    <RemovableChip key={label} label={label} onRemove={() => changeFilters(removal)} />
  ));
}
