import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filtersChanged, filtersCleared, selectFilters } from '@/store/slices/filtersSlice';
import type { PlanFilters } from '@/utils/filters/planFilters';

interface AppliedFilters {
  filters: PlanFilters;
  changeFilters: (changes: Partial<PlanFilters>) => void;
  clearFilters: () => void;
}

export function useAppliedFilters(): AppliedFilters {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);

  return {
    filters,
    changeFilters: (changes) => dispatch(filtersChanged(changes)),
    clearFilters: () => dispatch(filtersCleared()),
  };
}
