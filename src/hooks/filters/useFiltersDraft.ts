import { useState } from 'react';

import { useCountPlansQuery } from '@/store/api/plansApi';
import { useAppSelector } from '@/store/hooks';
import { selectUserPosition } from '@/store/slices/locationSlice';
import { buildFilterParams, mergeFilters, type PlanFilters } from '@/utils/filters/planFilters';

import { useAppliedFilters } from './useAppliedFilters';

interface FiltersDraft {
  draft: PlanFilters;
  /** The number of plans that match `draft`. The previous count stays while the next one loads. */
  planCount: number | undefined;
  changeDraft: (changes: Partial<PlanFilters>) => void;
  applyDraft: () => void;
}

/** Holds the Filters sheet's edits, which affect Home and the Map only after `applyDraft`. */
export function useFiltersDraft(): FiltersDraft {
  const { filters, changeFilters } = useAppliedFilters();
  const position = useAppSelector(selectUserPosition);
  const [editedFilters, setEditedFilters] = useState(filters);
  // A debounced search or a location request can finish after the sheet has opened.
  const draft = { ...editedFilters, searchQuery: filters.searchQuery, isNearMe: filters.isNearMe };
  const { data, isError } = useCountPlansQuery(buildFilterParams(draft, position));

  return {
    draft,
    planCount: isError ? undefined : data?.planCount,
    changeDraft: (changes) => setEditedFilters((current) => mergeFilters(current, changes)),
    applyDraft: () => changeFilters(draft),
  };
}
