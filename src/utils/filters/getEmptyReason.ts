import type { CountPlansApiArg, DatePreset } from '@/store/api/api.generated';

import { countFilterParams } from './planFilters';

type EmptyReason = DatePreset | 'noPlans' | 'search' | 'nearMe' | 'filters';

/** Returns the filter that best explains why a list with `params` has no plans. */
export function getEmptyReason(params: CountPlansApiArg): EmptyReason {
  const paramCount = countFilterParams(params);
  if (paramCount === 0) return 'noPlans';
  if (paramCount === 1 && params.searchQuery) return 'search';
  if (params.origin) return 'nearMe';
  return params.datePreset ?? 'filters';
}
