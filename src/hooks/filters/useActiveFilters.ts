import { useLanguage } from '@/i18n/useLanguage';
import { useAppSelector } from '@/store/hooks';
import { selectFilters } from '@/store/slices/filtersSlice';
import { type ActiveFilter, listActiveFilters } from '@/utils/filters/activeFilters';

/** Lists the applied filters, without the kinds that the caller shows in another control. */
export function useActiveFilters(excludedKinds: ActiveFilter['kind'][]): ActiveFilter[] {
  const language = useLanguage();
  const filters = useAppSelector(selectFilters);
  return listActiveFilters(filters, language).filter(({ kind }) => !excludedKinds.includes(kind));
}
