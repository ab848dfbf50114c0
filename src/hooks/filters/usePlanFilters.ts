import type { CountPlansApiArg } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectFilters } from '@/store/slices/filtersSlice';
import { selectUserPosition } from '@/store/slices/locationSlice';
import { buildFilterParams } from '@/utils/filters/planFilters';

/** Returns the applied filters as query parameters of the plan routes. */
export function usePlanFilters(): CountPlansApiArg {
  const filters = useAppSelector(selectFilters);
  const position = useAppSelector(selectUserPosition);
  return buildFilterParams(filters, position);
}
